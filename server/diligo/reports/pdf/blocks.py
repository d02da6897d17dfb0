"""Lays out the document's text blocks as grids."""

from itertools import accumulate

from diligo.reports.document import FactList, Heading, ItemList, Paragraph, Table, Text
from diligo.reports.pdf.grid import Cell, GridRow, Line, TextGrid, TextRun, lay_out_cells
from diligo.reports.pdf.theme import CONTENT_WIDTH, GREY, LIGHT_NAVY, TEXT_COLORS, WHITE
from diligo.reports.pdf.typography import TextStyle, measure_text, wrap_text

CELL_PADDING = 5
TABLE_FONT_SIZE = 8
TABLE_LEADING = 11.5
FACT_FONT_SIZE = 8.5
GUTTER = 14
MARKER_WIDTH = 20
TAG_WIDTH = 56

HEADER_STYLE = TextStyle(TABLE_FONT_SIZE, WHITE, is_bold=True)
LABEL_STYLE = TextStyle(8.5)
NOTE_STYLE = TextStyle(7.5, GREY)


def get_text_style(text: Text, size: float) -> TextStyle:
    return TextStyle(size, TEXT_COLORS[text.tone], text.is_bold)


def lay_out_heading(heading: Heading) -> TextGrid:
    title_width = CONTENT_WIDTH * 0.55
    cells = [
        Cell(heading.text, TextStyle(11.5, is_bold=True), 0, title_width),
        Cell(heading.caption, TextStyle(8.5, GREY), title_width, CONTENT_WIDTH - title_width, True),
    ]
    return TextGrid([GridRow(lay_out_cells(cells), leading=16, padding=1)])


def lay_out_paragraph(paragraph: Paragraph) -> TextGrid:
    size = 8 if paragraph.is_small else 9
    cell = Cell(paragraph.text.value, get_text_style(paragraph.text, size), 0, CONTENT_WIDTH)
    return TextGrid([GridRow(lay_out_cells([cell]), leading=size * 1.55, padding=3)])


def lay_out_facts(fact_list: FactList) -> TextGrid:
    column_width = CONTENT_WIDTH / fact_list.column_count
    label_width = column_width * fact_list.label_ratio
    value_width = column_width - label_width - GUTTER
    label_style = TextStyle(FACT_FONT_SIZE, GREY)
    rows = [GridRow([], leading=1, padding=1, has_rule=True)]
    for start in range(0, len(fact_list.facts), fact_list.column_count):
        cells = []
        for index, fact in enumerate(fact_list.facts[start : start + fact_list.column_count]):
            x = index * column_width
            value_style = get_text_style(fact.value, FACT_FONT_SIZE)
            cells += [
                Cell(fact.label, label_style, x, label_width - CELL_PADDING),
                Cell(fact.value.value, value_style, x + label_width, value_width),
            ]
        rows.append(GridRow(lay_out_cells(cells), leading=12.5, padding=3.5, has_rule=True))
    return TextGrid(rows)


def lay_out_items(item_list: ItemList) -> TextGrid:
    text_x = MARKER_WIDTH + (TAG_WIDTH if any(item.tag for item in item_list.items) else 0)
    text_width = CONTENT_WIDTH - text_x
    rows = [GridRow([], leading=1, padding=1, has_rule=True)]
    for item in item_list.items:
        cells = [
            Cell(item.marker, TextStyle(FACT_FONT_SIZE, GREY), 0, MARKER_WIDTH),
            Cell(item.text.value, get_text_style(item.text, 9), text_x, text_width),
        ]
        if tag := item.tag:
            style = get_text_style(tag, FACT_FONT_SIZE)
            cells.append(Cell(tag.value, style, MARKER_WIDTH, TAG_WIDTH))
        lines = lay_out_cells(cells)
        for note in item.notes:
            style = get_text_style(note, 7.5 if note.tone == "muted" else 9)
            lines += lay_out_cells([Cell(note.value, style, text_x, text_width)])
        rows.append(GridRow(lines, leading=13, padding=4, has_rule=True))
    return TextGrid(rows)


def compute_column_widths(table: Table) -> list[float]:
    return _fit_columns(_measure_columns(table))


def lay_out_table(table: Table) -> TextGrid:
    content_widths = _measure_columns(table)
    widths = _fit_columns(content_widths)
    offsets = list(accumulate(widths, initial=CELL_PADDING))

    def create_cell(index: int, text: str, style: TextStyle) -> Cell:
        # Before a left-aligned column, spare width follows the content and keeps the two apart.
        is_full_width = index == len(widths) - 1 or table.columns[index + 1].is_numeric
        width = widths[index] if is_full_width else min(widths[index], content_widths[index])
        width -= 2 * CELL_PADDING
        return Cell(text, style, offsets[index], width, table.columns[index].is_numeric)

    header_lines = lay_out_cells(
        [create_cell(index, item.label, HEADER_STYLE) for index, item in enumerate(table.columns)]
    )
    rows = []
    for row in table.rows:
        cells = [
            create_cell(index, text.value, get_text_style(text, TABLE_FONT_SIZE))
            for index, text in enumerate(row.cells)
        ]
        lines = lay_out_cells(cells) + _lay_out_details(row.details, offsets[1])
        rows.append(GridRow(lines, TABLE_LEADING, padding=4, has_rule=True))
    return TextGrid(rows, GridRow(header_lines, TABLE_LEADING, padding=4, fill_color=LIGHT_NAVY))


def _lay_out_details(details: tuple[str, ...], left: float) -> list[Line]:
    """Put details side by side; one that does not fit starts a new line."""
    lines: list[Line] = []
    x = CONTENT_WIDTH
    for detail in details:
        for index, text in enumerate(wrap_text(detail, NOTE_STYLE, CONTENT_WIDTH - left)):
            width = measure_text(text, NOTE_STYLE)
            if index > 0 or x + width > CONTENT_WIDTH:
                lines.append([])
                x = left
            lines[-1].append(TextRun(x, text, NOTE_STYLE))
            x += width + GUTTER
    return lines


def _measure_columns(table: Table) -> list[float]:
    """Return each column's content width. Labels wrap if the table would otherwise be too wide."""
    full_widths, narrow_widths = [], []
    padding = 2 * CELL_PADDING + 1
    for index, column in enumerate(table.columns):
        cell_width = max(
            measure_text(text.value, get_text_style(text, TABLE_FONT_SIZE))
            for text in {row.cells[index] for row in table.rows}
        )
        word_width = max(measure_text(word, HEADER_STYLE) for word in column.label.split())
        full_widths.append(max(cell_width, measure_text(column.label, HEADER_STYLE)) + padding)
        narrow_widths.append(max(cell_width, word_width) + padding)
    return full_widths if sum(full_widths) <= CONTENT_WIDTH else narrow_widths


def _fit_columns(content_widths: list[float]) -> list[float]:
    """Stretch the columns in proportion, or narrow the widest ones, to fill CONTENT_WIDTH."""
    scale = CONTENT_WIDTH / sum(content_widths)
    if scale >= 1:
        return [width * scale for width in content_widths]

    remaining_width = CONTENT_WIDTH
    width_limit = remaining_width
    for index, width in enumerate(sorted(content_widths)):
        width_limit = remaining_width / (len(content_widths) - index)
        if width > width_limit:
            break
        remaining_width -= width
    return [min(width, width_limit) for width in content_widths]
