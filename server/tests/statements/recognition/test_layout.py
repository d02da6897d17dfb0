import pytest

from diligo.statements.recognition.interpreter import interpret_tables
from diligo.statements.recognition.layout import lay_out_words
from diligo.statements.recognition.layout_lines import remove_skew
from diligo.statements.recognition.tables import Word

TEXT_HEIGHT = 10


def measure_width(text):
    return sum(5 if character.isascii() else 10 for character in text)


def align_left(text, left, top):
    return Word(text, left, top, left + measure_width(text), top + TEXT_HEIGHT)


def align_right(text, right, top):
    return align_left(text, right - measure_width(text), top)


def build_words(rows, edges=(0, 300, 450), top=0):
    """Left-aligns each row's first text at edges[0], and right-aligns the others."""
    return [
        (align_right if column_index else align_left)(text, edge, top + 20 * row_index)
        for row_index, row in enumerate(rows)
        for column_index, (text, edge) in enumerate(zip(row, edges, strict=False))
        if text
    ]


def lay_out_texts(words):
    tables = lay_out_words(words, "text_pdf", 1)
    return [[[cell.text for cell in row] for row in table.rows] for table in tables]


BALANCE_ROWS = [
    ["项目", "期末余额", "期初余额"],
    ["货币资金", "1,200.50", "900.00"],
    ["应收账款", "", "31,000.00"],
    ["存货", "-4,000.00", ""],
    ["资产总计", "52,000.00", "48,000.00"],
]


def test_a_page_without_words_has_no_tables():
    assert lay_out_words([align_left(" ", 0, 0)], "ocr", 1) == []


def test_a_blank_cell_keeps_its_column():
    assert lay_out_texts(build_words(BALANCE_ROWS)) == [BALANCE_ROWS]


@pytest.mark.parametrize("note", ["44", "六、1", "4, 16", "五(三)", "七、12（1）"])
def test_a_note_reference_has_its_own_column(note):
    rows = [
        ["项目", "附注", "本期金额", "上期金额"],
        ["营业收入", note, "", "8,000.00"],
        ["净利润", "", "1,000.00", "700.00"],
    ]

    assert lay_out_texts(build_words(rows, (0, 180, 300, 450))) == [rows]


@pytest.mark.parametrize("amounts", [["", "1,200.00"], ["1,200.00", ""]])
def test_a_column_without_amounts_keeps_its_header(amounts):
    rows = [["项目", "期末余额", "期初余额"], ["货币资金", *amounts], ["资产总计", *amounts]]

    assert lay_out_texts(build_words(rows)) == [rows]


def test_a_centred_header_belongs_to_the_right_aligned_amounts_of_its_cell():
    headers = [align_left("期末余额", 200, 0), align_left("期初余额", 330, 0)]
    rows = [["货币资金", "1.50", "9.00"], ["存货", "12.50", "19.00"]]

    assert lay_out_texts(headers + build_words(rows, top=20)) == [
        [["", "期末余额", "期初余额"], *rows]
    ]


def test_a_spanning_header_is_repeated_above_each_of_its_columns():
    rows = [["项目", *["2025年", "2024年"] * 2], ["存货", "9,000", "8,000", "2,000", "1,000"]]
    headers = [align_left("合并", 225, 0), align_left("母公司", 420, 0)]

    assert lay_out_texts(headers + build_words(rows, (0, 200, 300, 400, 500), top=20)) == [
        [["", "合并", "合并", "母公司", "母公司"], *rows]
    ]


def test_unformatted_amounts_keep_their_columns():
    rows = [["项目", "本期", "上期"], ["营业收入", "1250000", "0"], ["净利润", "", "-35"]]

    assert lay_out_texts(build_words(rows)) == [rows]


def test_amounts_that_nearly_touch_stay_apart():
    rows = [["存货", "11,200.50", "10,900.00"], ["资产总计", "-", "48,000.00"]]

    assert lay_out_texts(build_words(rows, (0, 300, 348))) == [rows]


def test_a_sign_followed_by_a_space_belongs_to_its_amount():
    words = [*build_words(BALANCE_ROWS[:2]), align_right("-", 407, 20)]
    words[5] = align_right("9,000.00", 450, 20)

    assert lay_out_texts(words)[0][1] == ["货币资金", "1,200.50", "-9,000.00"]


def test_a_header_that_ends_the_page_keeps_its_columns():
    rows = [["项目", "附注", "本期金额", "上期金额"], ["经营活动产生的现金流量：", "", "", ""]]

    assert lay_out_texts(build_words(rows, (0, 180, 300, 450))) == [rows]


@pytest.mark.parametrize(("left", "column_index"), [(385, 1), (435, 2)])
def test_amounts_of_equal_width_belong_to_the_nearest_header(left, column_index):
    headers = [align_left("本月金额", 335, 0), align_left("本年金额", 485, 0)]
    row = [align_left("营业收入", 0, 20), align_left("9,000.00", left, 20)]

    [table] = lay_out_texts(headers + row)

    assert table[0] == ["", "本月金额", "本年金额"]
    assert table[1].index("9,000.00") == column_index


def test_a_date_with_spaces_is_one_header():
    parts = [("2025", 220), ("年", 243), ("12", 256), ("月", 269), ("31", 282), ("日", 295)]
    words = [align_left(text, left, 0) for text, left in parts]

    [table] = lay_out_texts(words + build_words(BALANCE_ROWS[1:], top=20))

    assert table[0] == ["", "2025年12月31日", ""]


def test_the_two_sides_of_a_balance_sheet_stay_in_one_table():
    assets = [["资产", "行次", "期末数"], ["货币资金", "1", "1,200.00"], ["存货", "9", ""]]
    claims = [["负债", "行次", "期末数"], ["短期借款", "31", ""], ["应付账款", "33", "-300.00"]]
    words = build_words(assets, (0, 110, 200)) + build_words(claims, (210, 320, 410))

    assert lay_out_texts(words) == [[a + b for a, b in zip(assets, claims, strict=True)]]


def test_statements_side_by_side_become_separate_tables():
    balance = [["资产负债表", "", ""], *BALANCE_ROWS]
    income = [["利润表", "", ""], ["营业收入", "7,000.00", "6,000.00"]]
    words = build_words(balance, (0, 130, 200)) + build_words(income, (230, 360, 430), top=7)

    assert lay_out_texts(words) == [balance, income]


def test_a_title_starts_a_table():
    income = [["母公司利润表", "", ""], ["营业收入", "7,000.00", "6,000.00"]]

    assert lay_out_texts(build_words(BALANCE_ROWS + income)) == [BALANCE_ROWS, income]


def test_a_header_with_other_columns_starts_a_table():
    income = [["项目", "2025", "2024", "2023"], ["营业收入", "7,000", "6,000", "5,000"]]
    words = build_words(BALANCE_ROWS) + build_words(income, (0, 200, 280, 360), top=120)

    assert lay_out_texts(words) == [BALANCE_ROWS, income]


@pytest.mark.parametrize(
    ("head", "tail"),
    [("-", "12,345,678.90"), ("12,345,678.", "90"), ("12,345,6", "78.90"), ("12,345", ",678.90")],
)
def test_an_amount_wrapped_in_its_cell_is_joined(head, tail):
    words = [
        *build_words([["净利润", "", "1,000.00"]], top=6),
        align_right(head, 300, 0),
        align_right(tail, 300, 12),
    ]

    assert lay_out_texts(words) == [[["净利润", head + tail, "1,000.00"]]]


def test_a_nil_dash_is_not_the_sign_of_the_next_row():
    words = build_words([["存货", "-"]]) + build_words([["资产总计", "1,000.00"]], top=12)

    assert lay_out_texts(words) == [[["存货", "-"], ["资产总计", "1,000.00"]]]


@pytest.mark.parametrize("slope", [-0.04, 0.02, 0.05])
def test_skewed_boxes_keep_their_rows(slope):
    def rotate_word(word):
        shift_x, shift_y = -slope * word.top, slope * (word.left + word.right) / 2
        left, right = word.left + shift_x, word.right + shift_x
        return Word(word.text, left, word.top + shift_y, right, word.bottom + shift_y)

    words = [rotate_word(word) for word in build_words(BALANCE_ROWS)]

    assert lay_out_texts(remove_skew(words)) == [BALANCE_ROWS]


def test_items_and_their_subtotals_under_one_header_share_a_column():
    header = ["Particulars", "March 31, 2025", "March 31, 2024"]
    items = [["Inventories", "8,566.00", "8,035.00"], ["Cash", "311.00", "542.00"]]
    totals = [["Current assets", "8,877.00", "8,577.00"], ["Total", "9,877.00", "9,577.00"]]
    words = build_words(items, (0, 240, 450), top=20) + build_words(totals, top=60)

    assert lay_out_texts(build_words([header]) + words) == [[header, *items, *totals]]


def test_a_cell_has_the_lowest_confidence_of_its_words():
    words = [
        align_left("货币", 0, 0)._replace(confidence=0.6),
        align_left("资金", 40, 0)._replace(confidence=0.9),
        align_right("1,200.00", 300, 0),
    ]

    [table] = lay_out_words(words, "ocr", 1)

    assert [cell.confidence for cell in table.rows[0]] == [0.6, 1]


@pytest.mark.parametrize(("sign", "currency"), [("$", "USD"), ("HK$", "HKD"), ("£", "GBP")])
def test_signs_apart_from_their_amounts_give_the_currency(sign, currency):
    rows = [
        ["Balance Sheet"],
        ["", "2024", "2023"],
        ["Inventories", "1,200", "900"],
        ["Total assets", "5,000", "4,000"],
    ]
    signs = [align_left(sign, left, 40) for left in (230, 380)]

    (statement,) = interpret_tables(lay_out_words(build_words(rows) + signs, "text_pdf", 1))

    assert statement.currency == currency
