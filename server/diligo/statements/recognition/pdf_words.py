"""Extracts upright, positioned words from a PDF page's text layer."""

import math
from collections import Counter
from typing import NamedTuple

import pypdfium2
import pypdfium2.raw

from diligo.statements.recognition.tables import Word

# Multiples of the character height.
MAX_CHARACTER_GAP = 0.2
MAX_BASELINE_SHIFT = 0.4
# A statement page has a few thousand characters.
MAX_CHARACTER_COUNT = 30_000


class _Character(NamedTuple):
    text: str
    # Left, bottom, right and top in the page's unrotated space, whose y axis points up.
    box: tuple[float, float, float, float]
    # Clockwise degrees.
    angle: int


def extract_words(text_page: pypdfium2.PdfTextPage) -> list[Word]:
    """Return the words in the page's dominant direction, which leaves out slanted watermarks."""
    characters = _read_characters(text_page)
    angle_counts = Counter(character.angle for character in characters if character.text.strip())
    right_angles = [angle for angle, _ in angle_counts.most_common() if angle % 90 == 0]
    if not right_angles:
        return []
    words: list[Word] = []
    is_word_open = False
    for character in characters:
        if character.text.isspace() or character.angle != right_angles[0]:
            is_word_open = False
            continue
        glyph = _rotate_upright(character)
        if is_word_open and _is_adjacent(words[-1], glyph):
            word = words[-1]
            words[-1] = word._replace(text=word.text + glyph.text, right=glyph.right)
        else:
            words.append(glyph)
        is_word_open = True
    return words


def is_text_invisible(text_page: pypdfium2.PdfTextPage) -> bool:
    """Return whether most characters are not drawn, as in the text that a scanner's OCR adds."""
    indexes = range(0, min(text_page.count_chars(), MAX_CHARACTER_COUNT), 10)
    text_objects = [pypdfium2.raw.FPDFText_GetTextObject(text_page, index) for index in indexes]
    modes = [pypdfium2.raw.FPDFTextObj_GetTextRenderMode(item) for item in text_objects if item]
    return modes.count(pypdfium2.raw.FPDF_TEXTRENDERMODE_INVISIBLE) > len(modes) / 2


def _read_characters(text_page: pypdfium2.PdfTextPage) -> list[_Character]:
    characters = []
    for index in range(min(text_page.count_chars(), MAX_CHARACTER_COUNT)):
        # PDFium generates spaces and line breaks, which have no position of their own.
        if pypdfium2.raw.FPDFText_IsGenerated(text_page, index):
            continue
        text = chr(min(pypdfium2.raw.FPDFText_GetUnicode(text_page, index), 0x10FFFF))
        if pypdfium2.raw.FPDFText_IsHyphen(text_page, index):
            text = "-"
        elif not (text.isprintable() or text.isspace()):
            text = "\N{REPLACEMENT CHARACTER}"
        matrix = pypdfium2.raw.FS_MATRIX()
        pypdfium2.raw.FPDFText_GetMatrix(text_page, index, matrix)
        # The baseline's direction, unlike FPDFText_GetCharAngle, ignores an italic shear.
        angle = round(math.degrees(math.atan2(-matrix.b, matrix.a)) / 5) * 5 % 360
        characters.append(_Character(text, text_page.get_charbox(index, loose=True), angle))
    return characters


def _rotate_upright(character: _Character) -> Word:
    left, bottom, right, top = character.box
    edges = {
        0: (left, -top, right, -bottom),
        90: (-top, -right, -bottom, -left),
        180: (-right, bottom, -left, top),
        270: (bottom, left, top, right),
    }[character.angle]
    return Word(character.text, *edges)


def _is_adjacent(word: Word, glyph: Word) -> bool:
    height = max(word.bottom - word.top, glyph.bottom - glyph.top)
    return (
        -height / 2 <= glyph.left - word.right <= MAX_CHARACTER_GAP * height
        and abs(glyph.bottom - word.bottom) <= MAX_BASELINE_SHIFT * height
    )
