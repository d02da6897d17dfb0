"""Renders a document as a PDF."""

from collections.abc import Iterator
from io import BytesIO
from typing import assert_never

from reportlab import rl_config
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import (
    BaseDocTemplate,
    CondPageBreak,
    Flowable,
    Frame,
    KeepInFrame,
    PageBreak,
    PageTemplate,
    Spacer,
)

from diligo.reports.document import (
    PRODUCT_NAME,
    Block,
    ChainChart,
    Chart,
    Document,
    FactList,
    Heading,
    ItemList,
    Paragraph,
    QuartileChart,
    RingChart,
    RiskPanel,
    Table,
    TimelineChart,
)
from diligo.reports.pdf import blocks, theme
from diligo.reports.pdf.chain_chart import ChainFlowable
from diligo.reports.pdf.navigation import (
    Bookmark,
    ChapterTitle,
    Destination,
    define_number_form,
    lay_out_contents,
)
from diligo.reports.pdf.pages import (
    FOOTER_FORM,
    draw_cover,
    draw_header_and_footer,
)
from diligo.reports.pdf.quartile_chart import QuartileFlowable
from diligo.reports.pdf.ring_chart import RingFlowable
from diligo.reports.pdf.risk_panel import RiskPanelFlowable
from diligo.reports.pdf.timeline_chart import TimelineFlowable
from diligo.reports.pdf.typography import REGULAR_FONT, register_fonts

# With less height left on the page, a chapter or a heading starts on the next one.
MIN_CHAPTER_HEIGHT = 260
MIN_HEADING_HEIGHT = 150
MAX_UNSPLIT_SECTION_HEIGHT = 220
# Shorter contents share their page with the first chapter.
MIN_CONTENTS_PAGE_HEIGHT = 240
CHAPTER_SPACING = 30
HEADING_SPACING = 16
SUMMARY_HEADING_SPACING = 12

# ASCII85 encoding makes the file larger and is slow in pure Python.
rl_config.useA85 = 0


def render_pdf(document: Document) -> bytes:
    register_fonts()
    page_numbers: dict[str, int] = {}

    class NumberedCanvas(Canvas):
        def save(self) -> None:
            page_count = self.getPageNumber() - 1
            for name, number in page_numbers.items():
                define_number_form(self, name, str(number))
            for number in range(2, page_count + 1):
                define_number_form(self, FOOTER_FORM.format(number), f"{number} / {page_count}")
            super().save()

    def decorate_page(canvas: Canvas, _template: BaseDocTemplate) -> None:
        canvas.saveState()
        draw_page = draw_cover if canvas.getPageNumber() == 1 else draw_header_and_footer
        draw_page(canvas, document)
        canvas.restoreState()

    bounds = (theme.SIDE_MARGIN, theme.BOTTOM_MARGIN, theme.CONTENT_WIDTH, theme.CONTENT_HEIGHT)
    frame = Frame(*bounds, leftPadding=0, bottomPadding=0, rightPadding=0, topPadding=0)
    output = BytesIO()
    template = BaseDocTemplate(
        output,
        pagesize=(theme.PAGE_WIDTH, theme.PAGE_HEIGHT),
        pageTemplates=[PageTemplate(frames=[frame], onPage=decorate_page)],
        title=f"{document.company_name} {document.title}",
        author=PRODUCT_NAME,
        creator=PRODUCT_NAME,
        subject=document.title,
        initialFontName=REGULAR_FONT,
    )
    template.build(_build_story(document, page_numbers), canvasmaker=NumberedCanvas)
    return output.getvalue()


def _build_story(document: Document, page_numbers: dict[str, int]) -> list[Flowable]:
    destinations: list[Destination] = []

    def create_bookmark(title: str, level: int, number: str = "") -> Bookmark:
        destinations.append(Destination(f"destination_{len(destinations)}", title, level, number))
        return Bookmark(destinations[-1], page_numbers)

    summary_bookmark = create_bookmark(document.summary.title, 0)
    summary: list[Flowable] = [ChapterTitle(document.summary.title)]
    for block in document.summary.blocks:
        if isinstance(block, Heading):
            summary.append(Spacer(0, SUMMARY_HEADING_SPACING))
        summary.append(_lay_out_block(block))

    body: list[Flowable] = []
    for number, chapter in enumerate(document.chapters, start=1):
        title = ChapterTitle(chapter.title, str(number))
        flowables = [_lay_out_block(block) for block in chapter.blocks]
        if body:
            opening_height = max(MIN_CHAPTER_HEIGHT, title.height + flowables[0].height)
            body += _reserve_height(opening_height, CHAPTER_SPACING)
        body += [create_bookmark(chapter.title, 0, str(number)), title]
        for index, block in enumerate(chapter.blocks):
            if isinstance(block, Heading):
                height = _measure_opening(chapter.blocks[index:], flowables[index:])
                body += _reserve_height(height, HEADING_SPACING if index else 0)
                if block.is_in_contents:
                    body.append(create_bookmark(block.text, 1))
            body.append(flowables[index])

    contents = [ChapterTitle(document.contents_title), *lay_out_contents(destinations)]
    is_contents_page = sum(item.height for item in contents) >= MIN_CONTENTS_PAGE_HEIGHT
    return [
        PageBreak(),
        summary_bookmark,
        _fit_to_page(summary),
        PageBreak(),
        _fit_to_page(contents),
        PageBreak() if is_contents_page else Spacer(0, CHAPTER_SPACING),
        *body,
    ]


def _fit_to_page(flowables: list[Flowable]) -> Flowable:
    return KeepInFrame(theme.CONTENT_WIDTH, theme.CONTENT_HEIGHT, flowables, mode="shrink")


def _measure_opening(section_blocks: list[Block], flowables: list[Flowable]) -> float:
    """Return the height that the heading in section_blocks[0] needs on its page."""
    height = flowables[0].height
    for block, flowable in zip(section_blocks[1:], flowables[1:], strict=True):
        if isinstance(block, Heading):
            break
        height += flowable.height
        # A chart cannot be split.
        if isinstance(block, Chart):
            return height
        if height > MAX_UNSPLIT_SECTION_HEIGHT:
            return MIN_HEADING_HEIGHT
    return height


def _reserve_height(height: float, spacing: float) -> Iterator[Flowable]:
    """Break the page unless height is left; otherwise add spacing."""
    yield CondPageBreak(height + spacing)
    # Unlike a Spacer, spaceBefore is dropped at the top of a page.
    gap = Spacer(0, 0)
    gap.spaceBefore = spacing
    yield gap


def _lay_out_block(block: Block) -> Flowable:
    match block:
        case Heading():
            return blocks.lay_out_heading(block)
        case Paragraph():
            return blocks.lay_out_paragraph(block)
        case Table():
            return blocks.lay_out_table(block)
        case FactList():
            return blocks.lay_out_facts(block)
        case RiskPanel():
            return RiskPanelFlowable(block)
        case ItemList():
            return blocks.lay_out_items(block)
        case RingChart():
            return RingFlowable(block)
        case ChainChart():
            return ChainFlowable(block)
        case TimelineChart():
            return TimelineFlowable(block)
        case QuartileChart():
            return QuartileFlowable(block)
        case _:
            assert_never(block)
