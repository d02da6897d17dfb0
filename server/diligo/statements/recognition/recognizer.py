"""From uploaded files to the line items of one statement."""

from collections.abc import Sequence
from pathlib import Path

from diligo.statements.recognition.errors import RecognitionError
from diligo.statements.recognition.interpreter import interpret_tables
from diligo.statements.recognition.labels import match_label
from diligo.statements.recognition.merging import Source, merge_sources, select_sources
from diligo.statements.recognition.results import ExcludedFile, Recognition
from diligo.statements.recognition.tables import CellTable

SIGNATURE_BYTE_COUNT = 1024
IMAGE_SIGNATURES = (b"\xff\xd8\xff", b"\x89PNG", b"RIFF", b"GIF8", b"II*\x00", b"MM\x00*")
MIN_TEMPLATE_LABELS = 3


def recognize_files(paths: Sequence[Path]) -> Recognition:
    """Raise the first file's RecognitionError if no file gives a line item."""
    sources: list[Source] = []
    errors: dict[int, RecognitionError] = {}
    for index, path in enumerate(paths):
        try:
            tables = read_tables(path)
            if any(table.is_oversized for table in tables):
                errors[index] = RecognitionError(
                    "sheet_too_large", "a sheet exceeds the row or cell limit"
                )
            sources += _recognize_tables(index, tables)
        except RecognitionError as error:
            errors.setdefault(index, error)
    if not sources:
        raise errors.get(0, RecognitionError("no_statement_found", "paths is empty"))
    return merge_sources(
        sources, [ExcludedFile(index, error.code) for index, error in errors.items()]
    )


def _recognize_tables(index: int, tables: list[CellTable]) -> list[Source]:
    if sources := select_sources(index, interpret_tables(tables)):
        return sources
    texts = {cell.text for table in tables for row in table.rows for cell in row}
    if sum(bool(match_label(text)) for text in texts) >= MIN_TEMPLATE_LABELS:
        raise RecognitionError("no_amounts_found", "the account labels have no amounts")
    raise RecognitionError("no_statement_found", "no table has the accounts of a statement")


def read_tables(path: Path) -> list[CellTable]:
    """The signature decides the reader. Each is imported on demand, since OCR loads slowly."""
    with path.open("rb") as stream:
        signature = stream.read(SIGNATURE_BYTE_COUNT)
    if not signature:
        raise RecognitionError("damaged_file", "the file is empty")
    is_bitmap = signature.startswith(b"BM") and signature[6:10] == bytes(4)
    if signature.startswith(IMAGE_SIGNATURES) or signature[4:8] == b"ftyp" or is_bitmap:
        from diligo.statements.recognition.image_reader import read_image

        return read_image(path)
    if b"%PDF-" in signature:
        from diligo.statements.recognition.pdf_reader import read_pdf

        return read_pdf(path)
    from diligo.statements.recognition.spreadsheet_reader import read_spreadsheet

    return read_spreadsheet(path, signature)
