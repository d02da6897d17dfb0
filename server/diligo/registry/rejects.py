"""The rejects file: each rejected row with its file, line number and reason."""

import csv
from pathlib import Path
from typing import TextIO

from diligo.registry.summary import Origin

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")


class RejectsFile:
    """Creates the file at the first rejected row."""

    def __init__(self, path: Path) -> None:
        self.path = path
        self.row_count = 0
        self._file: TextIO | None = None

    def write_row(self, origin: Origin, reason: str) -> None:
        if self._file is None:
            # The byte order mark makes Excel read the file as UTF-8.
            self._file = self.path.open("w", encoding="utf-8-sig", newline="")
            csv.writer(self._file).writerow(["file", "line", "reason", "cells"])
        cells = [origin.sheet_name, str(origin.line_number), reason, *origin.cells]
        csv.writer(self._file).writerow(map(_escape_formula, cells))
        self.row_count += 1

    def close(self) -> None:
        if self._file:
            self._file.close()


def _escape_formula(cell: str) -> str:
    return f"'{cell}" if cell.startswith(FORMULA_PREFIXES) else cell
