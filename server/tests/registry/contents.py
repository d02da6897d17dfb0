"""The registry's contents in a form that does not depend on surrogate ids."""

import sqlalchemy as sa
from sqlmodel import SQLModel

from diligo.companies.models import Company, DimensionRecord, Source

FEATURE_MODULES = ("diligo.companies.models", "diligo.registry.models", "diligo.search.models")
# The digests and overviews are caches whose values include surrogate ids.
EXCLUDED_TABLES = {"import_runs", "row_digests", "stored_overviews"}
EXCLUDED_COLUMNS = {"id", "run_id", "first_run_id", "digest"}


def get_tables():
    mappers = SQLModel._sa_registry.mappers
    return [item.local_table for item in mappers if item.class_.__module__ in FEATURE_MODULES]


def read_contents(engine):
    """Return each table's sorted rows, with natural keys in place of ids."""
    with engine.connect() as connection:
        keys_by_column = {
            column: dict(connection.execute(sa.select(table.id, key)).all())
            for column, table, key in [
                ("company_id", Company, Company.credit_code),
                ("record_id", DimensionRecord, DimensionRecord.item_id),
                ("source_id", Source, Source.name),
            ]
        }

        def format_row(row):
            values = {
                column: keys_by_column[column][value] if column in keys_by_column else value
                for column, value in row.items()
                if column not in EXCLUDED_COLUMNS
            }
            return repr(values)

        return {
            table.name: sorted(map(format_row, connection.execute(table.select()).mappings()))
            for table in get_tables()
            if table.name not in EXCLUDED_TABLES
        }


def delete_contents(engine):
    with engine.begin() as connection:
        for table in get_tables():
            connection.execute(table.delete())
