"""Fonts, measurement and line breaking for mixed Chinese and Latin text.

Text is drawn as plain strings and never passes through reportlab's markup parser.
"""

import re
import unicodedata
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from reportlab.lib.colors import Color
from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.pdfgen.canvas import Canvas

from diligo.reports.pdf.theme import NAVY

FONT_DIRECTORY = Path(__file__).parent / "fonts"
REGULAR_FONT = "NotoSansSC_400Regular"
BOLD_FONT = "NotoSansSC_700Bold"

# A unit that is not broken: a Latin word, a number with its Chinese unit, or one other character,
# with the opening punctuation before it and the closing punctuation and spaces after it.
SEGMENT_PATTERN = re.compile(
    r"[（《〈「【〔“‘(\[]*(?:[!-~\u00a1-\u024f]+[年月日万亿元件条项]{0,2}|.)"
    r"[，。、；：？！）》〉」】〕”’),.;:\]]* *"
)


@cache
def register_fonts() -> dict[str, dict[str, float]]:
    """Register the fonts once, and return each font's character widths at size 1."""
    widths_by_font = {}
    for name in (REGULAR_FONT, BOLD_FONT):
        font = TTFont(name, FONT_DIRECTORY / f"{name}.ttf")
        pdfmetrics.registerFont(font)
        widths_by_font[name] = {
            chr(code_point): width / 1000
            for code_point, width in font.face.charWidths.items()
            if chr(code_point).isprintable()
        }
    return widths_by_font


@dataclass(frozen=True)
class TextStyle:
    size: float
    color: Color = NAVY
    is_bold: bool = False

    @property
    def font_name(self) -> str:
        return BOLD_FONT if self.is_bold else REGULAR_FONT

    def apply_to(self, canvas: Canvas) -> None:
        canvas.setFont(self.font_name, self.size)
        canvas.setFillColor(self.color)


def replace_missing_glyphs(text: str) -> str:
    """Return text on one line, with the code point in place of a character without a glyph."""
    widths = register_fonts()[REGULAR_FONT]
    if widths.keys() >= set(text):
        return text
    return "".join(
        character if character in widths else _describe_character(character)
        for character in unicodedata.normalize("NFC", text)
    )


def measure_text(text: str, style: TextStyle) -> float:
    return _measure_printable_text(replace_missing_glyphs(text), style)


def wrap_text(text: str, style: TextStyle, width: float) -> list[str]:
    """Return printable lines that fit width. Line breaks in text are kept; blank lines are not."""
    lines = []
    for paragraph in filter(str.strip, text.splitlines()):
        printable_text = replace_missing_glyphs(paragraph).strip()
        if _measure_printable_text(printable_text, style) <= width:
            lines.append(printable_text)
            continue
        line, line_width = "", 0.0
        for segment, segment_width in _split_segments(printable_text, style, width):
            if line and line_width + segment_width > width:
                lines.append(line.strip())
                line, line_width = "", 0.0
            line += segment
            line_width += segment_width
        lines.append(line.strip())
    return lines


def truncate_text(text: str, style: TextStyle, width: float) -> str:
    lines = wrap_text(replace_missing_glyphs(text), style, width - style.size)
    return f"{lines[0]}…" if len(lines) > 1 else "".join(lines)


def _split_segments(text: str, style: TextStyle, width: float) -> Iterator[tuple[str, float]]:
    for segment in SEGMENT_PATTERN.findall(text):
        segment_width = _measure_printable_text(segment, style)
        if segment_width <= width:
            yield segment, segment_width
        else:
            for character in segment:
                yield character, _measure_printable_text(character, style)


def _measure_printable_text(text: str, style: TextStyle) -> float:
    return sum(map(register_fonts()[style.font_name].__getitem__, text)) * style.size


def _describe_character(character: str) -> str:
    if character.isspace():
        return " "
    if unicodedata.category(character) in ("Cc", "Cf"):
        return ""
    return f"[U+{ord(character):04X}]"
