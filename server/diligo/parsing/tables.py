"""Opens a file of any supported format as sheets. The content decides the format, not the name."""

import codecs
import io
import re
import zlib
from collections.abc import Callable, Iterator
from contextlib import AbstractContextManager, contextmanager
from functools import partial
from pathlib import Path
from typing import IO, NamedTuple
from zipfile import BadZipFile

from charset_normalizer import from_bytes

from diligo.parsing.archives import is_workbook, list_members, open_member
from diligo.parsing.delimited import open_delimited_text
from diligo.parsing.errors import UnreadableFileError
from diligo.parsing.json_lines import open_json_lines
from diligo.parsing.sheets import Sheet
from diligo.parsing.workbooks import open_xls, open_xlsx

ENCODINGS = ["utf_8", "gb18030", "utf_16"]
SAMPLE_BYTE_COUNT = 1 << 18
ZIP_SIGNATURES = (b"PK\x03\x04", b"PK\x05\x06")
XLS_SIGNATURE = b"\xd0\xcf\x11\xe0"
TABLE_SUFFIXES = (".csv", ".tsv", ".txt", ".xlsx", ".xlsm", ".xls", ".jsonl", ".ndjson", ".json")
UNSUPPORTED_TEXT_PATTERNS = {
    "a JSON array; write one object per line": re.compile(r"\s*\[\s*\{"),
    "HTML or XML; save it as XLSX or CSV": re.compile(r"\s*<(?:[?!]|html|table|meta)", re.I),
}

StreamOpener = Callable[[], AbstractContextManager[IO[bytes]]]


class FileContents(NamedTuple):
    sheets: list[Sheet]
    # The members of an archive that are in no table format.
    skipped_names: list[str]


def open_file(path: Path) -> FileContents:
    """Return the sheets that have rows. Blank rows are skipped, and text is streamed."""
    sheets, skipped_names = [], []
    with _report_errors(path.name):
        open_stream: StreamOpener = partial(_open_binary, path)
        if _read_sample(open_stream).startswith(ZIP_SIGNATURES) and not is_workbook(path):
            for member_name, entry in list_members(path):
                name = f"{path.name}/{member_name}"
                if name.lower().endswith(TABLE_SUFFIXES):
                    sheets += _open_sheets(name, partial(open_member, path, entry))
                else:
                    skipped_names.append(name)
        else:
            sheets = _open_sheets(path.name, open_stream)
    return FileContents(sheets, skipped_names)


def _open_binary(path: Path) -> IO[bytes]:
    return path.open("rb")


def _open_sheets(name: str, open_stream: StreamOpener) -> list[Sheet]:
    sample = _read_sample(open_stream)
    if not sample.startswith((*ZIP_SIGNATURES, XLS_SIGNATURE)):
        return [_open_text(name, open_stream, sample)]
    open_workbook = open_xls if sample.startswith(XLS_SIGNATURE) else open_xlsx
    with open_stream() as stream:
        sheets = open_workbook(name, stream.read())
    return [sheet for sheet in sheets if next(sheet.read_rows(), None)]


def _open_text(name: str, open_stream: StreamOpener, sample: bytes) -> Sheet:
    decoded_sample = from_bytes(sample, cp_isolation=ENCODINGS).best()
    if decoded_sample is None:
        raise UnreadableFileError(f"{name} is not text in UTF-8, GB18030 or UTF-16")
    text = str(decoded_sample).removeprefix("\ufeff")
    for description, pattern in UNSUPPORTED_TEXT_PATTERNS.items():
        if pattern.match(text):
            raise UnreadableFileError(f"{name} is {description}")
    encoding = "utf_8_sig" if decoded_sample.encoding == "utf_8" else decoded_sample.encoding
    read_lines = partial(_read_lines, name, open_stream, encoding)
    if text.lstrip().startswith("{") or name.lower().endswith((".jsonl", ".ndjson")):
        return open_json_lines(name, read_lines)
    return open_delimited_text(name, read_lines, text)


def _read_sample(open_stream: StreamOpener) -> bytes:
    """Return the stream's first bytes, ending on a character boundary if they are text."""
    with open_stream() as stream:
        sample = stream.read(SAMPLE_BYTE_COUNT)
    is_utf_16 = sample.startswith((codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE))
    if is_utf_16 or len(sample) < SAMPLE_BYTE_COUNT:
        return sample
    return sample[: max(sample.rfind(b"\n"), sample.rfind(b"\r"))]


def _read_lines(name: str, open_stream: StreamOpener, encoding: str) -> Iterator[str]:
    with _report_errors(name), open_stream() as stream:
        yield from io.TextIOWrapper(stream, encoding)


@contextmanager
def _report_errors(name: str) -> Iterator[None]:
    try:
        yield
    except (OSError, EOFError, UnicodeError, BadZipFile, NotImplementedError, zlib.error) as error:
        raise UnreadableFileError(f"{name} is unreadable: {error}") from error
