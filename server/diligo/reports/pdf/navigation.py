"""Chapter titles, bookmarks and the table of contents.

A page number is a PDF form, which the contents refer to before the page defines it. This takes
one layout pass, where reportlab's TableOfContents takes two or more.
"""

from dataclasses import dataclass

from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Flowable

from diligo.reports.pdf.theme import CONTENT_WIDTH, DARK_GOLD, GOLD, GREY, RULE
from diligo.reports.pdf.typography import TextStyle, measure_text

NUMBER_STYLE = TextStyle(9, GREY)
CONTENTS_INDENT = 24


def define_number_form(canvas: Canvas, name: str, number: int) -> None:
    """Define a form that draws number to the left of its origin."""
    canvas.beginForm(name, lowerx=-50, lowery=-5, upperx=5, uppery=15)
    NUMBER_STYLE.apply_to(canvas)
    canvas.drawRightString(0, 0, str(number))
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


class ContentsEntry(Flowable):
    def __init__(self, destination: Destination) -> None:
        super().__init__()
        self._destination = destination
        self.width = CONTENT_WIDTH
        self.height = 26 if destination.level == 0 else 15

    def draw(self) -> None:
        canvas, destination = self.canv, self._destination
        style = TextStyle(11, is_bold=True) if destination.level == 0 else TextStyle(9, GREY)
        TextStyle(11, DARK_GOLD, is_bold=True).apply_to(canvas)
        canvas.drawString(0, 4, destination.number)
        style.apply_to(canvas)
        canvas.drawString(CONTENTS_INDENT, 4, destination.title)
        canvas.setStrokeColor(RULE)
        canvas.setDash(1, 2)
        leader_x = CONTENTS_INDENT + measure_text(destination.title, style) + 8
        canvas.line(leader_x, 4, self.width - 22, 4)
        draw_form(canvas, destination.key, self.width, 4)
        canvas.linkRect("", destination.key, (0, 0, self.width, 15), relative=1)
