"""Cuts a table into blocks that each have one title and one label column."""

from collections.abc import Iterator
from dataclasses import dataclass
from itertools import pairwise, zip_longest

from diligo.statements.recognition.cells import fold_text, is_label_text, read_amount
from diligo.statements.recognition.headers import is_header_cell, is_label_header, list_header_cells
from diligo.statements.recognition.labels import match_label
from diligo.statements.recognition.tables import Cell, CellTable
from diligo.statements.recognition.titles import Title, parse_title

Row = list[Cell]

MIN_TRANSPOSED_ACCOUNTS = 3


@dataclass(frozen=True)
class Block:
    title: Title | None
    rows: list[Row]
    # The further side of a two-sided form.
    is_right_side: bool = False


def split_blocks(table: CellTable) -> Iterator[Block]:
    rows = _orient_rows(table.rows) if table.reader == "spreadsheet" else table.rows
    for stacked_rows in _split_at_titles(rows):
        for index, side_rows in enumerate(_split_sides(stacked_rows)):
            title = next(filter(None, map(_find_title, side_rows)), None)
            yield Block(title, side_rows, index > 0)


def _count_accounts(cells: Row) -> int:
    return len({cell.text for cell in cells if is_label_text(cell.text) and match_label(cell.text)})


def _list_columns(rows: list[Row]) -> list[Row]:
    return [list(column) for column in zip_longest(*rows, fillvalue=Cell(""))]


def _orient_rows(rows: list[Row]) -> list[Row]:
    """Return rows with one account each, transposing a table that has one account a column."""
    counts = [_count_accounts(row) for row in rows]
    row_count = sum(count > 0 for count in counts)
    if max(counts, default=0) < max(MIN_TRANSPOSED_ACCOUNTS, row_count + 1):
        return rows
    header_index = counts.index(max(counts))
    headings = [[cell] for row in rows[:header_index] for cell in row if cell.text]
    columns = _list_columns(rows[header_index:])
    # The column of dates becomes the header row, wherever it stands.
    return headings + sorted(columns, key=lambda column: not is_label_header(column[0].text))


def _find_title(row: Row) -> Title | None:
    texts = [cell.text for cell in row if fold_text(cell.text)]
    # A number after a title is a page number in a table of contents, or a year in a header.
    if any(read_amount(text) and not is_header_cell(text) for text in texts):
        return None
    titles = list(filter(None, map(parse_title, texts)))
    # Wide letter spacing can put a title's characters in separate cells.
    joined_title = parse_title("".join(texts)) if len(titles) < 2 else None
    return joined_title or next(iter(titles), None)


def _split_at_titles(rows: list[Row]) -> Iterator[list[Row]]:
    starts = [index for index, row in enumerate(rows) if _find_title(row)]
    # Lines such as the unit may stand above the first title.
    if starts and not any(read_amount(cell.text) for row in rows[: starts[0]] for cell in row):
        starts[0] = 0
    for start, end in pairwise(sorted({0, *starts, len(rows)})):
        yield rows[start:end]


def _split_sides(rows: list[Row]) -> Iterator[list[Row]]:
    boundaries = [0, *_find_side_boundaries(rows), None]
    heading_count = next(
        (
            index
            for index, row in enumerate(rows)
            if _count_accounts(row) or len(list_header_cells([cell.text for cell in row])) >= 2
        ),
        0,
    )
    for start, end in pairwise(boundaries):
        # Headings span both sides, unless each side has its own title.
        headings = [
            row[start:end] if sum(bool(parse_title(cell.text)) for cell in row) > 1 else row
            for row in rows[:heading_count]
        ]
        yield headings + [row[start:end] for row in rows[heading_count:]]


def _find_side_boundaries(rows: list[Row]) -> Iterator[int]:
    """Yield the index of each label column that follows another side's amounts."""
    has_labels = has_amounts = False
    text_start = None
    for index, column in enumerate(_list_columns(rows)):
        amount_count = sum(read_amount(cell.text) is not None for cell in column)
        texts = [cell.text for cell in column if is_label_text(cell.text)]
        label_count = sum(not is_header_cell(text) for text in texts)
        if label_count > max(amount_count, 1) and text_start is None:
            text_start = index
        if label_count > amount_count and _count_accounts(column):
            if has_amounts:
                yield text_start or index
            has_labels, has_amounts = True, False
        elif amount_count:
            has_amounts, text_start = has_labels, None
