"""Reads a file as an import does, without a database."""

from diligo.parsing.errors import InvalidValueError
from diligo.registry.inputs import open_tables
from diligo.registry.options import ImportOptions
from diligo.registry.rows import parse_row


def read_values(path, **options):
    """Return each row's parsed values, or the reason for its rejection."""
    tables, _ = open_tables(path, ImportOptions(**options))
    return [parse_values(row) for table in tables for row in table.read_rows()]


def read_cells(path, **options):
    """Return each row's text by key, the company's identifiers included."""
    tables, _ = open_tables(path, ImportOptions(**options))
    return [row.error or row.cells for table in tables for row in table.read_rows()]


def parse_values(row):
    try:
        return row.error or parse_row(row).get_values()
    except InvalidValueError as error:
        return str(error)


def write_text(directory, text, name="input.csv"):
    path = directory / name
    path.write_text(text, "utf-8")
    return path
