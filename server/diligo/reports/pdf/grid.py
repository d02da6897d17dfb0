"""The flowable that draws rows of positioned text and splits them between any two lines."""

from dataclasses import dataclass, replace
from itertools import zip_longest
from typing import NamedTuple

from reportlab.lib.colors import Color
from reportlab.platypus import Flowable

from diligo.reports.pdf.theme import CONTENT_WIDTH, RULE
from diligo.reports.pdf.typography import TextStyle, measure_text, wrap_text

# A row with more lines may continue on the next page.
MAX_UNSPLIT_LINE_COUNT = 5


class TextRun(NamedTuple):
    x: float
    text: str
    style: TextStyle


Line = list[TextRun]


class Cell(NamedTuple):
    text: str
    style: TextStyle
    x: float
    width: float
    is_right_aligned: bool = False


@dataclass(frozen=True)
class GridRow:
    lines: list[Line]
    leading: float
    padding: float = 0
    fill_color: Color | None = None
    has_rule: bool = False

    @property
    def height(self) -> float:
        return len(self.lines) * self.leading + 2 * self.padding


def lay_out_cells(cells: list[Cell]) -> list[Line]:
    """Wrap each cell's text, and return the lines across all cells."""
    runs_by_cell = []
    for cell in cells:
        runs = []
        for text in wrap_text(cell.text, cell.style, cell.width):
            indent = cell.width - measure_text(text, cell.style) if cell.is_right_aligned else 0
            runs.append(TextRun(cell.x + indent, text, cell.style))
        runs_by_cell.append(runs)
    return [[run for run in runs if run] for runs in zip_longest(*runs_by_cell)]


class TextGrid(Flowable):
    """header is repeated on every page."""

    def __init__(self, rows: list[GridRow], header: GridRow | None = None) -> None:
        super().__init__()
        self._rows = rows
        self._header = header
        self._header_height = header.height if header else 0
        self.width = CONTENT_WIDTH
        self.height = self._header_height + sum(row.height for row in rows)

    def split(self, _available_width: float, available_height: float) -> list[Flowable]:
        remaining_height = available_height - self._header_height
        for index, row in enumerate(self._rows):
            if row.height <= remaining_height:
                remaining_height -= row.height
                continue
            head, tail = self._rows[:index], self._rows[index:]
            line_count = int((remaining_height - 2 * row.padding) / row.leading)
            if len(row.lines) > MAX_UNSPLIT_LINE_COUNT and line_count >= 2:
                head.append(replace(row, lines=row.lines[:line_count], has_rule=False))
                tail[0] = replace(row, lines=row.lines[line_count:])
            return [TextGrid(head, self._header), TextGrid(tail, self._header)] if head else []
        return [self]

    def draw(self) -> None:
        canvas = self.canv
        canvas.setStrokeColor(RULE)
        canvas.setLineWidth(0.5)
        text_object = canvas.beginText()
        current_font = current_color = None
        top = self.height
        for row in [self._header, *self._rows] if self._header else self._rows:
            bottom = top - row.height
            if row.fill_color:
                canvas.setFillColor(row.fill_color)
                canvas.rect(0, bottom, self.width, row.height, stroke=0, fill=1)
            if row.has_rule:
                canvas.line(0, bottom, self.width, bottom)
            for index, line in enumerate(row.lines):
                baseline = top - row.padding - (index + 0.75) * row.leading
                for x, text, style in line:
                    if (font := (style.font_name, style.size)) != current_font:
                        text_object.setFont(*font)
                        current_font = font
                    if style.color is not current_color:
                        text_object.setFillColor(style.color)
                        current_color = style.color
                    text_object.setTextOrigin(x, baseline)
                    text_object.textLine(text)
            top = bottom
        canvas.drawText(text_object)
