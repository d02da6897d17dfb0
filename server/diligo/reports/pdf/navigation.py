"""Chapter titles, bookmarks and the table of contents.

A page number is a PDF form, which the contents refer to before the page defines it. This takes
one layout pass, where reportlab's TableOfContents takes two or more.
"""

import math
from dataclasses import dataclass

from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Flowable

from diligo.reports.pdf.theme import CONTENT_WIDTH, DARK_GOLD, GOLD, GREY, RULE
from diligo.reports.pdf.typography import TextStyle, measure_text

NUMBER_STYLE = TextStyle(9, GREY)
CONTENTS_INDENT = 24
CONTENTS_LEADING = 12.5


def define_number_form(canvas: Canvas, name: str, text: str) -> None:
    """Define a form that draws text to the left of its origin."""
    canvas.beginForm(name, lowerx=-80, lowery=-5, upperx=5, uppery=15)
    NUMBER_STYLE.apply_to(canvas)
    canvas.drawRightString(0, 0, text)
    canvas.endForm()


def draw_form(canvas: Canvas, name: str, x: float, y: float) -> None:
    canvas.saveState()
    canvas.translate(x, y)
    canvas.doForm(name)
    canvas.restoreState()


@dataclass(frozen=True)
class Destination:
    key: str
    title: str
    # 0 for a chapter, 1 for a heading.
    level: int
    number: str = ""


class Bookmark(Flowable):
    """Records in page_numbers the page on which destination starts."""

    def __init__(self, destination: Destination, page_numbers: dict[str, int]) -> None:
        super().__init__()
        self._destination = destination
        self._page_numbers = page_numbers

    def draw(self) -> None:
        destination = self._destination
        self.canv.bookmarkHorizontal(destination.key, 0, 0)
        self.canv.addOutlineEntry(destination.title, destination.key, destination.level)
        self._page_numbers[destination.key] = self.canv.getPageNumber()


class ChapterTitle(Flowable):
    def __init__(self, title: str, number: str = "") -> None:
        super().__init__()
        self._title = title
        self._number = number
        self.width = CONTENT_WIDTH
        self.height = 42

    def draw(self) -> None:
        canvas = self.canv
        TextStyle(18, DARK_GOLD, is_bold=True).apply_to(canvas)
        canvas.drawString(0, 23, self._number)
        TextStyle(18, is_bold=True).apply_to(canvas)
        canvas.drawString(22 if self._number else 0, 23, self._title)
        canvas.setFillColor(GOLD)
        canvas.rect(0, 11, 36, 2.5, stroke=0, fill=1)


class ContentsChapter(Flowable):
    """A chapter's entry in the contents, with its headings below it in two columns."""

    def __init__(self, chapter: Destination, headings: list[Destination]) -> None:
        super().__init__()
        self._chapter = chapter
        self._headings = headings
        self._row_count = math.ceil(len(headings) / 2)
        self.width = CONTENT_WIDTH
        self.height = 27 + self._row_count * CONTENTS_LEADING

    def draw(self) -> None:
        baseline = self.height - 19
        TextStyle(11, DARK_GOLD, is_bold=True).apply_to(self.canv)
        self.canv.drawString(0, baseline, self._chapter.number)
        chapter_style = TextStyle(11, is_bold=True)
        self._draw_entry(self._chapter, chapter_style, CONTENTS_INDENT, self.width, baseline)
        column_width = self.width / 2
        for index, heading in enumerate(self._headings):
            column, row = divmod(index, self._row_count)
            left, right = column * column_width + CONTENTS_INDENT, (column + 1) * column_width
            y = baseline - 3 - (row + 1) * CONTENTS_LEADING
            self._draw_entry(heading, NUMBER_STYLE, left, right, y)

    def _draw_entry(
        self, destination: Destination, style: TextStyle, left: float, right: float, y: float
    ) -> None:
        canvas = self.canv
        style.apply_to(canvas)
        canvas.drawString(left, y, destination.title)
        canvas.setStrokeColor(RULE)
        canvas.setDash(1, 2)
        canvas.line(left + measure_text(destination.title, style) + 6, y, right - 18, y)
        draw_form(canvas, destination.key, right, y)
        canvas.linkRect("", destination.key, (left, y - 3, right, y + 9), relative=1)


def lay_out_contents(destinations: list[Destination]) -> list[ContentsChapter]:
    chapters: list[tuple[Destination, list[Destination]]] = []
    for destination in destinations:
        if destination.level == 0:
            chapters.append((destination, []))
        else:
            chapters[-1][1].append(destination)
    return [ContentsChapter(chapter, headings) for chapter, headings in chapters]
