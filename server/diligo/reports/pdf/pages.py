"""The cover, and the header and footer of the other pages."""

from reportlab.pdfgen.canvas import Canvas

from diligo.reports.document import PRODUCT_NAME, Document, FactList, Paragraph, Text
from diligo.reports.pdf.blocks import lay_out_facts, lay_out_paragraph
from diligo.reports.pdf.navigation import draw_form
from diligo.reports.pdf.theme import (
    BOTTOM_MARGIN,
    CONTENT_WIDTH,
    GOLD,
    GREY,
    LIGHT_GOLD,
    LIGHT_NAVY,
    NAVY,
    PAGE_HEIGHT,
    PAGE_WIDTH,
    RULE,
    SIDE_MARGIN,
    WHITE,
)
from diligo.reports.pdf.typography import TextStyle, truncate_text, wrap_text

FOOTER_FORM = "footer_{}"
COVER_BAND_BOTTOM = 360
RIGHT_EDGE = PAGE_WIDTH - SIDE_MARGIN


def draw_cover(canvas: Canvas, document: Document) -> None:
    canvas.setFillColor(NAVY)
    canvas.rect(0, COVER_BAND_BOTTOM, PAGE_WIDTH, PAGE_HEIGHT, stroke=0, fill=1)
    canvas.setStrokeColor(LIGHT_NAVY)
    for radius in (80, 135, 190, 245):
        canvas.circle(PAGE_WIDTH - 50, PAGE_HEIGHT - 60, radius)
    canvas.setFillColor(GOLD)
    canvas.rect(0, COVER_BAND_BOTTOM - 5, PAGE_WIDTH, 5, stroke=0, fill=1)

    _draw_logo(canvas, SIDE_MARGIN, PAGE_HEIGHT - 100, 36)
    TextStyle(21, WHITE, is_bold=True).apply_to(canvas)
    canvas.drawString(SIDE_MARGIN + 46, PAGE_HEIGHT - 89, PRODUCT_NAME)

    name_style = TextStyle(28 if len(document.company_name) <= 50 else 16, WHITE, is_bold=True)
    name_style.apply_to(canvas)
    baseline: float = COVER_BAND_BOTTOM + 60
    for line in reversed(wrap_text(document.company_name, name_style, CONTENT_WIDTH)):
        canvas.drawString(SIDE_MARGIN, baseline, line)
        baseline += name_style.size * 1.4
    TextStyle(16, LIGHT_GOLD).apply_to(canvas)
    canvas.drawString(SIDE_MARGIN, baseline + 6, document.title)

    facts = lay_out_facts(FactList(document.cover_facts))
    facts.drawOn(canvas, SIDE_MARGIN, COVER_BAND_BOTTOM - 50 - facts.height)
    note = lay_out_paragraph(Paragraph(Text(document.cover_note, "muted"), is_small=True))
    note.drawOn(canvas, SIDE_MARGIN, BOTTOM_MARGIN)


def draw_header_and_footer(canvas: Canvas, document: Document) -> None:
    header_y, footer_y = PAGE_HEIGHT - 40, 32
    _draw_logo(canvas, SIDE_MARGIN, header_y - 4, 14)
    TextStyle(8.5, is_bold=True).apply_to(canvas)
    canvas.drawString(SIDE_MARGIN + 20, header_y, f"{PRODUCT_NAME}  |  {document.title}")
    style = TextStyle(8.5, GREY)
    style.apply_to(canvas)
    canvas.drawRightString(RIGHT_EDGE, header_y, truncate_text(document.company_name, style, 320))
    canvas.setStrokeColor(RULE)
    canvas.setLineWidth(0.5)
    canvas.line(SIDE_MARGIN, header_y - 10, RIGHT_EDGE, header_y - 10)

    TextStyle(7.5, GREY).apply_to(canvas)
    canvas.drawString(SIDE_MARGIN, footer_y, document.footer)
    draw_form(canvas, FOOTER_FORM.format(canvas.getPageNumber()), RIGHT_EDGE, footer_y)


def _draw_logo(canvas: Canvas, x: float, y: float, size: float) -> None:
    canvas.saveState()
    canvas.translate(x, y)
    canvas.scale(size / 100, size / 100)
    canvas.setFillColor(GOLD)
    canvas.roundRect(0, 0, 100, 100, 28, stroke=0, fill=1)
    canvas.setStrokeColor(NAVY)
    canvas.setLineCap(1)
    canvas.setLineJoin(1)
    canvas.setLineWidth(7)
    canvas.arc(22, 26, 70, 74, -90, 180)
    letter_lines = [(46, 74, 29, 74), (29, 74, 29, 26), (29, 26, 46, 26), (64, 33, 77, 20)]
    canvas.lines([*letter_lines, (40, 50, 47, 43), (47, 43, 58, 56)])
    canvas.restoreState()
