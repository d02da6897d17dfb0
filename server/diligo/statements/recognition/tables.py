"""What every reader produces and the interpreter consumes."""

from dataclasses import dataclass
from typing import Literal, NamedTuple

ReaderKind = Literal["spreadsheet", "text_pdf", "ocr"]


class Cell(NamedTuple):
    text: str
    # The OCR engine's confidence in text; 1 for text that the file stores.
    confidence: float = 1.0


class Word(NamedTuple):
    """A run of text on an upright page. The origin is the top left; units are arbitrary."""

    text: str
    left: float
    top: float
    right: float
    bottom: float
    confidence: float = 1.0


@dataclass(frozen=True)
class CellTable:
    """A sheet or a page, in reading order. A blank cell keeps its column.

    Titles, unit lines and the fragments of a wrapped label are rows too.
    """

    rows: list[list[Cell]]
    reader: ReaderKind
    # The sheet's name, if it has one.
    title: str = ""
    page_number: int = 1
    # The sign that the page prints apart from its amounts, and that is therefore in no cell.
    currency_sign: str = ""
    # A sheet above the size limit, whose rows were not read.
    is_oversized: bool = False
