"""A report's content, independent of the file format. All text is plain and translated."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import Literal

UNKNOWN_VALUE = "–"
PRODUCT_NAME = "Diligo"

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
    # None when no input of the score was checked.
    score: int | None
    score_label: str
    level: Text
    summary: str

    @property
    def score_text(self) -> str:
        return UNKNOWN_VALUE if self.score is None else str(self.score)


@dataclass(frozen=True)
class ListItem:
    marker: str
    text: Text
    tag: Text | None = None
    notes: tuple[Text, ...] = ()


@dataclass(frozen=True)
class ItemList:
    items: list[ListItem]


@dataclass(frozen=True)
class Slice:
    label: str
    value: str
    # From 0 to 100, or None for an unknown stake.
    percent: Decimal | None
    # grouped stands for several holders, and unlisted for the share without a known holder.
    kind: Literal["holder", "grouped", "unlisted"] = "holder"


@dataclass(frozen=True)
class RingChart:
    slices: list[Slice]
    center_value: str
    center_label: str
    # The same facts, for a format without drawings.
    table: Table


@dataclass(frozen=True)
class ChainNode:
    name: str
    note: Text
    # This node's stake in the next one.
    stake: str


@dataclass(frozen=True)
class ChainChart:
    caption: str
    nodes: list[ChainNode]
    table: Table


@dataclass(frozen=True)
class TimelineLane:
    label: str
    tone: Tone
    # One count for each of the chart's periods.
    counts: list[int]


@dataclass(frozen=True)
class TimelineChart:
    periods: list[str]
    lanes: list[TimelineLane]
    table: Table


@dataclass(frozen=True)
class Mark:
    value: float
    label: str


@dataclass(frozen=True)
class QuartileBand:
    label: str
    value: Text
    position: Text
    # None when the ratio has no position.
    company_value: float | None
    # The lower quartile, the median and the upper quartile. Empty without a benchmark.
    quartiles: list[Mark]
    # The benchmark's footnote number, or the text that stands in for the band.
    note: str


@dataclass(frozen=True)
class QuartileChart:
    bands: list[QuartileBand]
    # The labels of the company's dot, the band and the median's line.
    legend: tuple[str, str, str]
    footnotes: list[str]
    table: Table


Chart = RingChart | ChainChart | TimelineChart | QuartileChart
Block = Heading | Paragraph | Table | FactList | RiskPanel | ItemList | Chart


@dataclass(frozen=True)
class Chapter:
    title: str
    blocks: list[Block]


@dataclass(frozen=True)
class Document:
    title: str
    company_name: str
    generated_at: datetime
    cover_facts: list[Fact]
    cover_note: str
    footer: str
    summary: Chapter
    contents_title: str
    chapters: list[Chapter]
