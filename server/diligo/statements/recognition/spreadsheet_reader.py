"""Reads XLSX, XLS and delimited text as tables of cells."""

from pathlib import Path
from zipfile import BadZipFile, ZipFile

from diligo.parsing.archives import WORKBOOK_MANIFEST
from diligo.parsing.errors import UnreadableFileError
from diligo.parsing.sheets import Sheet
from diligo.parsing.tables import XLS_SIGNATURE, ZIP_SIGNATURES, open_file
from diligo.statements.recognition.errors import RecognitionError
from diligo.statements.recognition.tables import Cell, CellTable

MAX_UNZIPPED_BYTES = 200 * 1024 * 1024
# A larger sheet is a ledger and not a statement.
MAX_SHEET_ROWS = 2000
MAX_SHEET_CELLS = 200_000
# The stream in which Office stores an encrypted XLSX workbook.
ENCRYPTED_STREAM_NAME = "EncryptedPackage".encode("utf-16-le")


def read_spreadsheet(path: Path, signature: bytes) -> list[CellTable]:
    """signature is the file's first bytes."""
    is_workbook = signature.startswith((*ZIP_SIGNATURES, XLS_SIGNATURE))
    if signature.startswith(ZIP_SIGNATURES):
        _check_archive(path)
    elif is_workbook and ENCRYPTED_STREAM_NAME in path.read_bytes():
        raise RecognitionError("encrypted_file", "the workbook is password-protected")
    try:
        sheets = open_file(path).sheets
        return [
            CellTable(
                rows or [],
                "spreadsheet",
                _get_sheet_name(sheet, path),
                number,
                is_oversized=rows is None,
            )
            for number, sheet in enumerate(sheets, start=1)
            if (rows := _read_rows(sheet)) != []
        ]
    except UnreadableFileError as error:
        if "encrypted" in str(error.__cause__):
            raise RecognitionError(
                "encrypted_file", "the workbook is password-protected"
            ) from error
        raise RecognitionError(
            "damaged_file" if is_workbook else "unsupported_file", str(error)
        ) from error


def _check_archive(path: Path) -> None:
    try:
        with ZipFile(path) as archive:
            entries = archive.infolist()
    except (BadZipFile, OSError, ValueError, NotImplementedError) as error:
        raise RecognitionError(
            "damaged_file", f"the workbook is not a whole ZIP: {error}"
        ) from error
    # zipfile never returns more bytes than an entry declares.
    byte_count = sum(entry.file_size for entry in entries)
    if byte_count > MAX_UNZIPPED_BYTES:
        raise RecognitionError(
            "unzipped_too_large", f"unzipped size {byte_count} exceeds {MAX_UNZIPPED_BYTES} bytes"
        )
    names = [entry.filename for entry in entries]
    if WORKBOOK_MANIFEST not in names or not any(name.startswith("xl/") for name in names):
        raise RecognitionError("unsupported_file", "the ZIP archive is not an XLSX workbook")


def _get_sheet_name(sheet: Sheet, path: Path) -> str:
    return sheet.name.removeprefix(path.name).removeprefix("[").removesuffix("]")


def _read_rows(sheet: Sheet) -> list[list[Cell]] | None:
    """Return the rows that are not blank, or None if they exceed a size limit."""
    rows: list[list[Cell]] = []
    width = 0
    for row in sheet.read_rows():
        if row.error:
            raise RecognitionError("damaged_file", f"line {row.line_number}: {row.error}")
        cells = list(row.cells)
        while cells and not cells[-1]:
            cells.pop()
        if not cells:
            continue
        width = max(width, len(cells))
        if len(rows) >= MAX_SHEET_ROWS or (len(rows) + 1) * width > MAX_SHEET_CELLS:
            return None
        rows.append([Cell(text) for text in cells])
    return rows
