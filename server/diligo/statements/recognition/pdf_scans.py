"""Reads the statements on PDF pages that have no text layer."""

from collections.abc import Sequence
from contextlib import closing
from time import monotonic

import pypdfium2

from diligo.statements.recognition.errors import RecognitionError
from diligo.statements.recognition.image_reader import recognize_page
from diligo.statements.recognition.pdf_pages import (
    MIN_AMOUNT_COUNT,
    STATEMENT_PATTERNS,
    PageSummary,
    continues_statement,
    summarize_page,
)
from diligo.statements.recognition.tables import CellTable

# No page is started after this time, which leaves room within recognition's 60 s timeout.
OCR_TIME_BUDGET_SECONDS = 42
# Up to this many pages are read whole; a longer scan is searched by its pages' headings.
SHORT_SCAN_PAGES = 6
HEADING_HEIGHT_SHARE = 0.25
PAGE_LONG_SIDE_PIXELS = 2200
HEADING_PAGE_LONG_SIDE_PIXELS = 1200


def read_scanned_pages(document: pypdfium2.PdfDocument, indexes: Sequence[int]) -> list[CellTable]:
    """Raises RecognitionError if the time budget ends before the statements have been read."""
    deadline = monotonic() + OCR_TIME_BUDGET_SECONDS
    is_short = len(indexes) <= SHORT_SCAN_PAGES
    tables: list[CellTable] = []
    missing_kinds = set(STATEMENT_PATTERNS)
    previous: PageSummary | None = None
    for read_count, index in enumerate(indexes):
        if monotonic() > deadline:
            if not missing_kinds:
                break
            raise RecognitionError(
                "too_many_scanned_pages",
                f"OCR read {read_count} of {len(indexes)} scanned pages "
                f"within its budget of {OCR_TIME_BUDGET_SECONDS} s",
            )
        if not (is_short or previous):
            heading = _summarize_tables(_recognize_heading(document, index))
            if heading.ends_statements and tables:
                break
            if not heading.statement_kinds:
                continue
        page_tables = _recognize_whole_page(document, index)
        page = _summarize_tables(page_tables)
        is_statement = page.amount_count >= MIN_AMOUNT_COUNT and bool(
            page.statement_kinds or (previous and continues_statement(previous, page))
        )
        if is_short or is_statement:
            tables += page_tables
            missing_kinds -= page.statement_kinds
        elif not missing_kinds:
            break
        previous = page if is_statement else None
    return tables


def _recognize_heading(document: pypdfium2.PdfDocument, index: int) -> list[CellTable]:
    return _recognize_top(document, index, HEADING_HEIGHT_SHARE, HEADING_PAGE_LONG_SIDE_PIXELS)


def _recognize_whole_page(document: pypdfium2.PdfDocument, index: int) -> list[CellTable]:
    return _recognize_top(document, index, 1, PAGE_LONG_SIDE_PIXELS)


def _recognize_top(
    document: pypdfium2.PdfDocument, index: int, height_share: float, long_side_pixels: int
) -> list[CellTable]:
    with closing(document[index]) as page:
        width, height = page.get_size()
        bitmap = page.render(
            scale=long_side_pixels / max(width, height),
            crop=(0, height * (1 - height_share), 0, 0),
        )
        return recognize_page(bitmap.to_pil(), index + 1)


def _summarize_tables(tables: Sequence[CellTable]) -> PageSummary:
    rows = [row for table in tables for row in table.rows]
    return summarize_page("\n".join(" ".join(cell.text for cell in row).strip() for row in rows))
