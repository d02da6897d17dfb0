import pytest

from diligo.statements.recognition.ocr.text import (
    UNCERTAIN_CONFIDENCE,
    Character,
    repair_amounts,
    split_into_words,
)
from diligo.statements.recognition.tables import Word


def split_line(line, confidences=None):
    """Every character of line, spaces included, is half a text height wide."""
    characters = [
        Character(
            text,
            (index + 0.5) / len(line),
            (confidences or {}).get(text, 1.0),
            follows_space=line[:index].endswith(" "),
        )
        for index, text in enumerate(line)
        if text != " "
    ]
    return split_into_words(characters, Word("", 0, 0, 10 * len(line), 20))


def repair_texts(*texts):
    words = repair_amounts([Word(text, 0, 0, 100, 20) for text in texts])
    return [(word.text, word.confidence) for word in words]


@pytest.mark.parametrize(
    "cells",
    [
        ["5,310,482.17", "应付账款"],
        ["5,310,482.17", "4,120.00"],
        ["5,310,482.17", "-4,120.00"],
        ["应收账款", "(5,310)"],
        ["应收账款", "12"],
        ["Inventories", "5,310"],
    ],
)
def test_cells_without_white_space_between_them_are_split(cells):
    assert [word.text for word in split_line("".join(cells))] == cells


@pytest.mark.parametrize(
    "line",
    [
        "5,310,482.17",
        "5, 310, 482. 17",
        "2024年12月31日",
        "1,000万元",
        "六、12",
        "附注12",
        "Net loss",
    ],
)
def test_one_cell_stays_whole(line):
    assert [word.text for word in split_line(line)] == [line]


def test_cells_separated_by_a_gap_keep_their_own_positions():
    first, second = split_line("12    480")

    assert (first.text, second.text) == ("12", "480")
    assert (first.right, second.left) == pytest.approx((20, 60), abs=2)


def test_rule_read_as_a_character_is_dropped():
    assert [word.text for word in split_line("|存货")] == ["存货"]


@pytest.mark.parametrize("character", ["4", "-"])
def test_amount_has_the_confidence_of_its_worst_digit_or_sign(character):
    assert split_line("-5,310,482.17", {character: 0.4})[0].confidence == 0.4


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("—1,250.00", "-1,250.00"),
        ("一1,250.00", "-1,250.00"),
        ("（1，250）", "(1,250)"),
        ("1, 250, 000. 00", "1,250,000.00"),
        ("4,51,200.75", "4,51,200.75"),
        ("0.125", "0.125"),
        ("一、1", "一、1"),
        ("1.", "1."),
        ("2024-12-31", "2024-12-31"),
    ],
)
def test_unambiguous_text_keeps_its_confidence(text, expected):
    assert repair_texts(text) == [(expected, 1.0)]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("1.250.000.00", "1,250,000.00"),
        ("1,250,00", "1,250.00"),
        ("31.250", "31,250"),
        ("31.,250", "31,250"),
        ("1,250)", "(1,250)"),
        ("S 1,250", "1,250"),
        ("4 1,250.00", "41,250.00"),
        ("1250,000.00", "1250,000.00"),
        ("1,250,00.00", "1,250,00.00"),
    ],
)
def test_repaired_or_malformed_amount_is_a_guess(text, expected):
    assert repair_texts(text) == [(expected, UNCERTAIN_CONFIDENCE)]


def test_amount_with_other_decimals_than_its_page_is_a_guess():
    repaired = repair_texts("1,250.00", "7,400.35", "9,310.1")

    assert [confidence for _, confidence in repaired] == [1.0, 1.0, UNCERTAIN_CONFIDENCE]
