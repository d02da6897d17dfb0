"""Lays out the document's text blocks as grids."""

from itertools import accumulate

from diligo.reports.document import FactList, Heading, Paragraph, Table, Text
from diligo.reports.pdf.grid import Cell, GridRow, TextGrid, lay_out_cells
from diligo.reports.pdf.theme import CONTENT_WIDTH, GREY, LIGHT_NAVY, TEXT_COLORS, WHITE
from diligo.reports.pdf.typography import TextStyle, measure_text

CELL_PADDING = 5
TABLE_FONT_SIZE = 8
TABLE_LEADING = 11.5
FACT_FONT_SIZE = 8.5
FACT_GUTTER = 14

HEADER_STYLE = TextStyle(TABLE_FONT_SIZE, WHITE, is_bold=True)
DETAIL_STYLE = TextStyle(7.5, GREY)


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
    value_width = column_width - label_width - FACT_GUTTER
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


def lay_out_table(table: Table) -> TextGrid:
    widths = _compute_column_widths(table)
    offsets = list(accumulate(widths, initial=CELL_PADDING))

    def create_cell(index: int, text: str, style: TextStyle) -> Cell:
        width = widths[index] - 2 * CELL_PADDING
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
        detail = Cell(row.detail, DETAIL_STYLE, offsets[1], CONTENT_WIDTH - offsets[1])
        lines = lay_out_cells(cells) + lay_out_cells([detail])
        rows.append(GridRow(lines, TABLE_LEADING, padding=4, has_rule=True))
    return TextGrid(rows, GridRow(header_lines, TABLE_LEADING, padding=4, fill_color=LIGHT_NAVY))


def _compute_column_widths(table: Table) -> list[float]:
    """Give narrow columns the width of their content, and share the rest among the others."""
    content_widths = []
    for index, column in enumerate(table.columns):
        cell_widths = [
            measure_text(text.value, get_text_style(text, TABLE_FONT_SIZE))
            for text in {row.cells[index] for row in table.rows}
        ]
        widest = max([measure_text(column.label, HEADER_STYLE), *cell_widths])
        content_widths.append(widest + 2 * CELL_PADDING + 1)

    spare_width = CONTENT_WIDTH - sum(content_widths)
    if spare_width >= 0:
        # The first column, which numbers or names the rows, stays as narrow as its content.
        share = spare_width / (len(content_widths) - 1)
        return [content_widths[0], *(width + share for width in content_widths[1:])]

    remaining_width = CONTENT_WIDTH
    width_limit = remaining_width
    for index, width in enumerate(sorted(content_widths)):
        width_limit = remaining_width / (len(content_widths) - index)
        if width > width_limit:
            break
        remaining_width -= width
    return [min(width, width_limit) for width in content_widths]
