"""Reads the statement pages of a PDF as tables."""

from contextlib import closing
from pathlib import Path

import pypdfium2
import pypdfium2.raw

from diligo.statements.recognition.errors import RecognitionError
from diligo.statements.recognition.layout import lay_out_words
from diligo.statements.recognition.layout_lines import remove_skew
from diligo.statements.recognition.pdf_pages import (
    PageSummary,
    select_statement_pages,
    summarize_page,
)
from diligo.statements.recognition.pdf_scans import read_scanned_pages
from diligo.statements.recognition.pdf_words import extract_words, is_text_invisible
from diligo.statements.recognition.tables import CellTable

MAX_PAGE_COUNT = 400
TRAILER_SEARCH_BYTES = 4096
# A scanned page may still have a running header and a page number as text.
MAX_SCAN_TEXT_LENGTH = 100
# Text that was converted to outlines takes at least this many objects.
MIN_OUTLINE_OBJECT_COUNT = 100
PASSWORD_ERRORS = (pypdfium2.raw.FPDF_ERR_PASSWORD, pypdfium2.raw.FPDF_ERR_SECURITY)


def read_pdf(path: Path) -> list[CellTable]:
    """Return the tables of the statement pages in page order, or raises RecognitionError."""
    _check_trailer(path)
    try:
        with closing(pypdfium2.PdfDocument(path)) as document:
            return _read_document(document)
    except pypdfium2.PdfiumError as error:
        if error.err_code in PASSWORD_ERRORS:
            raise RecognitionError("encrypted_file", "The PDF requires a password") from error
        raise RecognitionError("damaged_file", f"PDFium failed: {error}") from error


def _check_trailer(path: Path) -> None:
    """PDFium opens some truncated files, without their last pages."""
    with path.open("rb") as file:
        file.seek(max(0, path.stat().st_size - TRAILER_SEARCH_BYTES))
        if b"%%EOF" not in file.read():
            raise RecognitionError("damaged_file", "The PDF is truncated: %%EOF is missing")


def _read_document(document: pypdfium2.PdfDocument) -> list[CellTable]:
    if len(document) > MAX_PAGE_COUNT:
        raise RecognitionError(
            "too_many_pages", f"The PDF has {len(document)} pages; the limit is {MAX_PAGE_COUNT}"
        )
    summaries, scan_indexes = _summarize_pages(document)
    text_indexes = [
        index for index in select_statement_pages(summaries) if index not in scan_indexes
    ]
    tables = [table for index in text_indexes for table in _read_text_page(document, index)]
    kinds = {kind for index in text_indexes for kind in summaries[index].statement_kinds}
    if scan_indexes and not kinds >= {"balance", "income"}:
        tables += read_scanned_pages(document, scan_indexes)
    return sorted(tables, key=lambda table: table.page_number)


def _summarize_pages(document: pypdfium2.PdfDocument) -> tuple[list[PageSummary], list[int]]:
    """Return each page's summary, and the indexes of the pages that need OCR."""
    summaries = []
    scan_indexes = []
    for index in range(len(document)):
        with closing(document[index]) as page, closing(page.get_textpage()) as text_page:
            text = text_page.get_text_range()
            summary = summarize_page(text)
            summaries.append(summary)
            if _is_garbled(text) or (summary.amount_count == 0 and _is_scan(page, text)):
                scan_indexes.append(index)
    return summaries, scan_indexes


def _is_garbled(text: str) -> bool:
    """Return whether text has the unprintable characters of a font without a Unicode mapping."""
    characters = "".join(text[:500].split())
    return sum(not character.isprintable() for character in characters) > len(characters) / 5


def _is_scan(page: pypdfium2.PdfPage, text: str) -> bool:
    if len(text) > MAX_SCAN_TEXT_LENGTH:
        return False
    if pypdfium2.raw.FPDFPage_CountObjects(page) >= MIN_OUTLINE_OBJECT_COUNT + len(text):
        return True
    return any(True for _ in page.get_objects(filter=[pypdfium2.raw.FPDF_PAGEOBJ_IMAGE]))


def _read_text_page(document: pypdfium2.PdfDocument, index: int) -> list[CellTable]:
    with closing(document[index]) as page, closing(page.get_textpage()) as text_page:
        words = extract_words(text_page)
        if words and is_text_invisible(text_page):
            return lay_out_words(remove_skew(words), "ocr", index + 1)
        return lay_out_words(words, "text_pdf", index + 1)
