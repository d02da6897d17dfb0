"""A report's content, independent of the file format. All text is plain and translated."""

from dataclasses import dataclass
from typing import Literal

Tone = Literal["default", "muted", "low", "medium", "high"]


@dataclass(frozen=True)
class Text:
    value: str
    tone: Tone = "default"
    is_bold: bool = False


@dataclass(frozen=True)
class Heading:
    text: str
    caption: str = ""
    is_in_contents: bool = False


@dataclass(frozen=True)
class Paragraph:
    text: Text
    is_small: bool = False


@dataclass(frozen=True)
class Column:
    label: str
    is_numeric: bool = False


@dataclass(frozen=True)
class Row:
    cells: list[Text]
    # Labelled values below the cells, from the second column to the table's right edge.
    details: tuple[str, ...] = ()


@dataclass(frozen=True)
class Table:
    columns: list[Column]
    rows: list[Row]


@dataclass(frozen=True)
class Fact:
    label: str
    value: Text


@dataclass(frozen=True)
class FactList:
    facts: list[Fact]
    column_count: int = 1
    # The label's share of a column's width.
    label_ratio: float = 0.24


@dataclass(frozen=True)
class RiskPanel:
    score: int
    score_label: str
    level: Text
    summary: str


Block = Heading | Paragraph | Table | FactList | RiskPanel


@dataclass(frozen=True)
class Chapter:
    title: str
    blocks: list[Block]


@dataclass(frozen=True)
class Document:
    title: str
    company_name: str
    cover_facts: list[Fact]
    cover_note: str
    footer: str
    summary: Chapter
    contents_title: str
    chapters: list[Chapter]
