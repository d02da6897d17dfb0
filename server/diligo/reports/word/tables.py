"""Tables as WordprocessingML, parsed once each: python-docx's cell API is slow for 800 rows."""

import re
from xml.sax.saxutils import escape

from docx.oxml import parse_xml
from docx.oxml.ns import nsdecls
from docx.oxml.xmlchemy import BaseOxmlElement

from diligo.reports.document import FactList, ItemList, Table, Text
from diligo.reports.pdf import theme
from diligo.reports.pdf.blocks import compute_column_widths
from diligo.reports.word.styles import TABLE_TEXT_STYLE, format_color

TWIPS_PER_POINT = 20
MARKER_WIDTH = 34
TAG_WIDTH = 66
# Characters that XML 1.0 forbids, and the other controls except tab and line feed.
CONTROL_PATTERN = re.compile("[\x00-\x08\x0b-\x1f\x7f-\x9f\ud800-\udfff\ufffe\uffff]")
TONE_COLORS = {tone: format_color(color) for tone, color in theme.TEXT_COLORS.items()}
BORDERS = "".join(
    f'<w:{edge} w:val="single" w:sz="4" w:color="{format_color(theme.RULE)}"/>'
    for edge in ("top", "bottom", "insideH")
)


def remove_controls(text: str) -> str:
    """Return text with line feeds as its line breaks, and without control characters."""
    return CONTROL_PATTERN.sub("", "\n".join(text.splitlines()))


def build_table(table: Table) -> BaseOxmlElement:
    labels = [
        _write_cell([Text(column.label, is_bold=True)], column.is_numeric, is_header=True)
        for column in table.columns
    ]
    rows = [_write_row(labels, "<w:cantSplit/><w:tblHeader/>")]
    for row in table.rows:
        cells = zip(row.cells, table.columns, strict=True)
        open_edge = "bottom" if row.details else None
        values = [_write_cell([text], item.is_numeric, open_edge=open_edge) for text, item in cells]
        rows.append(_write_row(values, "<w:cantSplit/>"))
        if row.details:
            details = [Text(detail, "muted") for detail in row.details]
            cell = _write_cell(details, column_span=len(table.columns) - 1, open_edge="top")
            rows.append(_write_row([_write_cell([], open_edge="top"), cell]))
    return _parse_table(compute_column_widths(table), rows)


def build_fact_table(fact_list: FactList) -> BaseOxmlElement:
    column_count = fact_list.column_count
    column_width = theme.CONTENT_WIDTH / column_count
    label_width = column_width * fact_list.label_ratio
    cells = [
        _write_cell([text])
        for fact in fact_list.facts
        for text in (Text(fact.label, "muted"), fact.value)
    ]
    row_length = 2 * column_count
    cells += [_write_cell([])] * (-len(cells) % row_length)
    rows = [
        _write_row(cells[start : start + row_length]) for start in range(0, len(cells), row_length)
    ]
    return _parse_table([label_width, column_width - label_width] * column_count, rows)


def build_item_table(item_list: ItemList) -> BaseOxmlElement:
    widths: list[float] = [MARKER_WIDTH]
    has_tags = any(item.tag for item in item_list.items)
    if has_tags:
        widths.append(TAG_WIDTH)
    rows = []
    for item in item_list.items:
        cells = [_write_cell([Text(item.marker, "muted")])]
        if has_tags:
            cells.append(_write_cell([item.tag] if item.tag else []))
        rows.append(_write_row([*cells, _write_cell([item.text, *item.notes])], "<w:cantSplit/>"))
    return _parse_table([*widths, theme.CONTENT_WIDTH - sum(widths)], rows)


def _parse_table(widths: list[float], rows: list[str]) -> BaseOxmlElement:
    grid = "".join(f'<w:gridCol w:w="{round(width * TWIPS_PER_POINT)}"/>' for width in widths)
    return parse_xml(
        f'<w:tbl {nsdecls("w")}><w:tblPr><w:tblW w:w="5000" w:type="pct"/>'
        f'<w:tblBorders>{BORDERS}</w:tblBorders><w:tblLayout w:type="fixed"/>'
        '<w:tblCellMar><w:left w:w="50" w:type="dxa"/><w:right w:w="50" w:type="dxa"/>'
        f"</w:tblCellMar></w:tblPr><w:tblGrid>{grid}</w:tblGrid>{''.join(rows)}</w:tbl>"
    )


def _write_row(cells: list[str], properties: str = "") -> str:
    return f"<w:tr><w:trPr>{properties}</w:trPr>{''.join(cells)}</w:tr>"


def _write_cell(
    texts: list[Text],
    is_right_aligned: bool = False,
    *,
    is_header: bool = False,
    open_edge: str | None = None,
    column_span: int = 1,
) -> str:
    cell_properties = f'<w:gridSpan w:val="{column_span}"/>' if column_span > 1 else ""
    paragraph_properties = f'<w:pStyle w:val="{TABLE_TEXT_STYLE}"/>'
    if open_edge:
        cell_properties += f'<w:tcBorders><w:{open_edge} w:val="nil"/></w:tcBorders>'
    if is_header:
        cell_properties += f'<w:shd w:val="clear" w:fill="{format_color(theme.INSET)}"/>'
        paragraph_properties += "<w:keepNext/>"
    if is_right_aligned:
        paragraph_properties += '<w:jc w:val="right"/>'
    paragraphs = "".join(
        f"<w:p><w:pPr>{paragraph_properties}</w:pPr>{_write_run(text)}</w:p>"
        for text in texts or [Text("")]
    )
    return f"<w:tc><w:tcPr>{cell_properties}</w:tcPr>{paragraphs}</w:tc>"


def _write_run(text: Text) -> str:
    properties = "<w:b/>" if text.is_bold else ""
    if text.tone != "default":
        properties += f'<w:color w:val="{TONE_COLORS[text.tone]}"/>'
    lines = "<w:br/>".join(
        f'<w:t xml:space="preserve">{escape(line)}</w:t>'
        for line in remove_controls(text.value).split("\n")
    )
    return f"<w:r><w:rPr>{properties}</w:rPr>{lines}</w:r>"
