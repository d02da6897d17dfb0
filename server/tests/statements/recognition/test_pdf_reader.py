import itertools

import pytest
from PIL import Image
from reportlab.lib.pdfencrypt import StandardEncryption
from reportlab.lib.utils import ImageReader
from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.cidfonts import UnicodeCIDFont
from reportlab.pdfgen.canvas import Canvas

from diligo.statements.recognition import pdf_scans
from diligo.statements.recognition.errors import RecognitionError
from diligo.statements.recognition.pdf_reader import MAX_PAGE_COUNT, read_pdf
from diligo.statements.recognition.tables import Cell, CellTable

FONT_NAME = "STSong-Light"
PAGE_SIDE = 600
INVISIBLE_TEXT_MODE = 3
SCAN = "scan"

BALANCE_ROWS = [
    ["合并资产负债表", "", ""],
    ["项目", "期末余额", "期初余额"],
    ["货币资金", "1,200.50", "900.00"],
    ["应收账款", "", "31,000.00"],
    ["资产总计", "52,000.00", "48,000.00"],
]
CONTINUATION_ROWS = [["流动负债合计", "9,000.00", "8,000.00"], ["负债合计", "9,500.00", "8,500.00"]]
INCOME_ROWS = [["合并利润表"], ["营业收入", "7,000.00", "6,000.00"], ["净利润", "70.00", "60.00"]]
CASH_FLOW_ROWS = [["合并现金流量表"], *INCOME_ROWS[1:]]
SUMMARY_ROWS = [["主要会计数据"], *INCOME_ROWS[1:]]
CONTENTS_ROWS = [["目录"], ["合并资产负债表"], ["合并利润表"]]
NOTES_ROWS = [["三、公司基本情况"], *INCOME_ROWS[1:]]
PROSE_ROWS = [["本公司管理层负责按照企业会计准则的规定编制合并资产负债表，使其实现公允反映。"]] * 5


def draw_rows(canvas, rows, mode=None):
    canvas.setFont(FONT_NAME, 10)
    for row_index, (label, *amounts) in enumerate(rows):
        baseline = 540 - 20 * row_index
        canvas.drawString(50, baseline, label, mode)
        for amount, right in zip(amounts, (350, 500), strict=False):
            canvas.drawRightString(right, baseline, amount, mode)


@pytest.fixture
def path(tmp_path):
    return tmp_path / "report.pdf"


def create_canvas(path, **options):
    pdfmetrics.registerFont(UnicodeCIDFont(FONT_NAME))
    return Canvas(str(path), pagesize=(PAGE_SIDE, PAGE_SIDE), **options)


def write_pdf(path, pages, **options):
    canvas = create_canvas(path, **options)
    for rows in pages:
        if rows == SCAN:
            canvas.drawImage(ImageReader(Image.new("L", (8, 8))), 0, 0, PAGE_SIDE, PAGE_SIDE)
        else:
            draw_rows(canvas, rows)
        canvas.showPage()
    canvas.save()


def read_texts(path):
    return [[cell.text for cell in row] for table in read_pdf(path) for row in table.rows]


def read_page_numbers(path):
    return [table.page_number for table in read_pdf(path)]


def read_refusal_code(path):
    with pytest.raises(RecognitionError) as refusal:
        read_pdf(path)
    return refusal.value.code


def stub_ocr(monkeypatch, rows_by_page_number):
    def recognize_page(image, page_number):
        rows = rows_by_page_number.get(page_number, PROSE_ROWS)
        return [CellTable([[Cell(text) for text in row] for row in rows], "ocr", "", page_number)]

    monkeypatch.setattr(pdf_scans, "recognize_page", recognize_page)


def test_a_text_page_gives_its_cells(path):
    write_pdf(path, [BALANCE_ROWS])

    assert read_texts(path) == BALANCE_ROWS


def test_only_the_statement_pages_of_a_report_are_read(path):
    front_pages = [CONTENTS_ROWS, SUMMARY_ROWS, PROSE_ROWS]
    statement_pages = [BALANCE_ROWS, CONTINUATION_ROWS, INCOME_ROWS]
    write_pdf(path, [*front_pages, *statement_pages, NOTES_ROWS, SUMMARY_ROWS])

    assert read_page_numbers(path) == [4, 5, 6]


def test_a_report_without_titles_is_searched_for_totals(path):
    write_pdf(path, [*[PROSE_ROWS] * 5, CONTINUATION_ROWS, SUMMARY_ROWS])

    assert read_page_numbers(path) == [6]


@pytest.mark.parametrize("page_rotation", [0, 90])
@pytest.mark.parametrize("text_rotation", [0, 90, 180, 270])
def test_a_rotated_page_is_read_upright(path, page_rotation, text_rotation):
    canvas = create_canvas(path)
    canvas.setPageRotation(page_rotation)
    canvas.translate(PAGE_SIDE / 2, PAGE_SIDE / 2)
    canvas.rotate(text_rotation)
    canvas.translate(-PAGE_SIDE / 2, -PAGE_SIDE / 2)
    draw_rows(canvas, BALANCE_ROWS)
    canvas.save()

    assert read_texts(path) == BALANCE_ROWS


def test_a_slanted_watermark_is_left_out(path):
    canvas = create_canvas(path)
    draw_rows(canvas, BALANCE_ROWS)
    canvas.translate(300, 460)
    canvas.rotate(30)
    canvas.drawString(0, 0, "仅供授信使用 20250101")
    canvas.save()

    assert read_texts(path) == BALANCE_ROWS


def test_text_drawn_twice_for_boldness_is_read_once(path):
    canvas = create_canvas(path)
    draw_rows(canvas, BALANCE_ROWS)
    canvas.translate(0.3, 0)
    draw_rows(canvas, BALANCE_ROWS)
    canvas.save()

    assert read_texts(path) == BALANCE_ROWS


def test_the_hidden_text_of_a_scan_counts_as_ocr(path):
    canvas = create_canvas(path)
    draw_rows(canvas, BALANCE_ROWS, INVISIBLE_TEXT_MODE)
    canvas.save()

    assert [table.reader for table in read_pdf(path)] == ["ocr"]


def test_scanned_statements_in_a_text_report_are_read_by_ocr(path, monkeypatch):
    write_pdf(path, [*[PROSE_ROWS] * 4, SCAN, NOTES_ROWS])
    stub_ocr(monkeypatch, {5: BALANCE_ROWS})

    assert read_texts(path) == BALANCE_ROWS


def test_a_scanned_cover_is_skipped_when_the_statements_are_text(path, monkeypatch):
    write_pdf(path, [SCAN, BALANCE_ROWS, INCOME_ROWS])
    stub_ocr(monkeypatch, {})

    assert read_page_numbers(path) == [2, 3]


def test_the_statements_of_a_long_scan_are_found_by_their_headings(path, monkeypatch):
    write_pdf(path, [SCAN] * 30)
    statement_pages = [BALANCE_ROWS, CONTINUATION_ROWS, INCOME_ROWS, CASH_FLOW_ROWS, NOTES_ROWS]
    stub_ocr(monkeypatch, dict(enumerate(statement_pages, start=5)))

    assert read_page_numbers(path) == [5, 6, 7, 8]


def test_a_scan_that_exceeds_the_time_budget_is_refused(path, monkeypatch):
    write_pdf(path, [SCAN] * 30)
    stub_ocr(monkeypatch, {})
    monkeypatch.setattr(pdf_scans, "monotonic", itertools.count(step=10).__next__)

    assert read_refusal_code(path) == "too_many_scanned_pages"


def test_a_file_that_needs_a_password_is_refused(path):
    write_pdf(path, [BALANCE_ROWS], encrypt=StandardEncryption("user-password"))

    assert read_refusal_code(path) == "encrypted_file"


def test_a_file_with_only_an_owner_password_opens(path):
    write_pdf(path, [BALANCE_ROWS], encrypt=StandardEncryption("", "owner-password", canCopy=0))

    assert read_texts(path) == BALANCE_ROWS


@pytest.mark.parametrize("retained_share", [0.1, 0.6, 0.99])
def test_a_truncated_file_is_refused(path, retained_share):
    write_pdf(path, [BALANCE_ROWS])
    content = path.read_bytes()
    path.write_bytes(content[: int(len(content) * retained_share)])

    assert read_refusal_code(path) == "damaged_file"


def test_a_file_without_pdf_objects_is_refused(path):
    path.write_bytes(b"%PDF-1.7\nnot a document\n%%EOF\n")

    assert read_refusal_code(path) == "damaged_file"


def test_a_file_over_the_page_limit_is_refused(path):
    write_pdf(path, [[]] * (MAX_PAGE_COUNT + 1))

    assert read_refusal_code(path) == "too_many_pages"
