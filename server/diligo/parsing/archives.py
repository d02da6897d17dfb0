"""The members of a ZIP archive, as streams."""

import math
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path, PurePosixPath
from typing import IO
from zipfile import ZipFile, ZipInfo

from charset_normalizer import from_bytes

from diligo.parsing.errors import UnreadableFileError

ENCRYPTED_FLAG = 0x1
UTF_8_NAME_FLAG = 0x800
# Without the UTF-8 flag, macOS writes a name in UTF-8 and Chinese Windows in GB18030.
NAME_ENCODINGS = ["utf_8", "gb18030"]
WORKBOOK_MANIFEST = "[Content_Types].xml"
# Resource forks, hidden files and Excel's lock files.
SYSTEM_NAME_PREFIXES = ("__MACOSX", "._", ".DS_Store", "~$", "Thumbs.db", "desktop.ini")


def is_workbook(path: Path) -> bool:
    """Return whether a file in the ZIP format is an XLSX workbook."""
    with ZipFile(path) as archive:
        return WORKBOOK_MANIFEST in archive.namelist()


def list_members(path: Path) -> list[tuple[str, ZipInfo]]:
    """Return each file's decoded name and entry, in the archive's order."""
    with ZipFile(path) as archive:
        entries = archive.infolist()
    if any(entry.flag_bits & ENCRYPTED_FLAG for entry in entries):
        raise UnreadableFileError(f"{path.name} is password-protected; extract it first")
    members = [(_decode_name(entry), entry) for entry in entries if not entry.is_dir()]
    return [
        (name, entry)
        for name, entry in members
        if not any(part.startswith(SYSTEM_NAME_PREFIXES) for part in PurePosixPath(name).parts)
    ]


@contextmanager
def open_member(path: Path, entry: ZipInfo) -> Iterator[IO[bytes]]:
    with ZipFile(path) as archive, archive.open(entry) as member:
        yield member


def _decode_name(entry: ZipInfo) -> str:
    if entry.flag_bits & UTF_8_NAME_FLAG:
        return entry.filename
    name_bytes = entry.orig_filename.encode("cp437")
    # The default threshold rejects short text with many symbols, which a file name may be.
    name = from_bytes(name_bytes, cp_isolation=NAME_ENCODINGS, threshold=math.inf).best()
    if name is None:
        raise UnreadableFileError(
            f"the member name {entry.filename!r} is not UTF-8 or GB18030; extract the archive first"
        )
    return str(name)
