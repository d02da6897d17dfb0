import csv
import io
import json
from datetime import date
from zipfile import ZIP_DEFLATED, ZipFile

import openpyxl
import pytest
from typer.testing import CliRunner

from diligo.cli import app
from diligo.parsing.tables import XLS_SIGNATURE
from diligo.statements.recognition import spreadsheet_reader
from diligo.statements.recognition.errors import RecognitionError
from diligo.statements.recognition.recognizer import recognize_files
from diligo.statements.recognition.results import ExcludedFile
from tests.statements.recognition.printed_forms import (
    BALANCE_SHEET,
    INCOME_STATEMENT,
    get_item,
    get_values,
    split_rows,
)


def encode_csv(text, encoding="utf-8", delimiter=","):
    stream = io.StringIO()
    csv.writer(stream, delimiter=delimiter).writerows(split_rows(text))
    return stream.getvalue().encode(encoding)


def encode_workbook(**sheets):
    workbook = openpyxl.Workbook()
    for name, text in sheets.items():
        sheet = workbook.create_sheet(name)
        for row in split_rows(text):
            sheet.append(row)
    stream = io.BytesIO()
    workbook.save(stream)
    return stream.getvalue()


def encode_zip(name, content):
    stream = io.BytesIO()
    with ZipFile(stream, "w", ZIP_DEFLATED) as archive:
        archive.writestr(name, content)
    return stream.getvalue()


@pytest.fixture
def write_files(tmp_path):
    def write(*contents):
        paths = [tmp_path / f"upload-{index}" for index in range(len(contents))]
        for path, content in zip(paths, contents, strict=True):
            path.write_bytes(content)
        return paths

    return write


@pytest.mark.parametrize("encoding", ["utf-8-sig", "gb18030", "utf-16"])
@pytest.mark.parametrize("delimiter", [",", "\t", ";"])
def test_delimited_text_is_read_in_any_encoding(write_files, encoding, delimiter):
    recognition = recognize_files(write_files(encode_csv(BALANCE_SHEET, encoding, delimiter)))

    assert get_values(recognition, "cash") == (1200.5, 1000)


def test_sheet_names_tell_consolidated_from_parent_figures(write_files):
    parent = INCOME_STATEMENT.replace("9,000.00", "5.00")
    workbook = encode_workbook(母公司=parent, 合并=INCOME_STATEMENT)

    assert get_values(recognize_files(write_files(workbook)), "revenue") == (9000, 8000)


def test_a_formula_without_a_saved_result_is_unreadable(write_files):
    workbook = encode_workbook(资产负债表=BALANCE_SHEET.replace("700.00", "=300+400"))

    item = get_item(recognize_files(write_files(workbook)), "inventory")

    assert "unreadable_amount" in item.reasons


def test_two_files_make_one_statement(write_files):
    paths = write_files(encode_csv(BALANCE_SHEET), encode_csv(INCOME_STATEMENT))

    recognition = recognize_files(paths)

    assert {"cash", "revenue"} <= {item.code for item in recognition.line_items}
    assert (recognition.period_end, recognition.period_months) == (date(2024, 12, 31), 12)


@pytest.mark.parametrize(
    ("text", "code"),
    [
        (INCOME_STATEMENT.replace("2024", "2023"), "different_period"),
        (INCOME_STATEMENT.replace("单位：元", "单位：千美元"), "different_currency"),
        ("姓名|电话\n甲|1", "no_statement_found"),
    ],
)
def test_file_that_does_not_belong_is_excluded_and_reported(write_files, text, code):
    recognition = recognize_files(write_files(encode_csv(BALANCE_SHEET), encode_csv(text)))

    assert get_item(recognition, "revenue") is None
    assert recognition.excluded_files == [ExcludedFile(1, code)]


def test_undated_file_beside_another_needs_confirming(write_files):
    undated = encode_csv(INCOME_STATEMENT.replace("2024年度", ""))

    recognition = recognize_files(write_files(encode_csv(BALANCE_SHEET), undated))

    assert get_item(recognition, "revenue").reasons == ("ambiguous_column",)


def test_file_without_a_unit_assumes_the_other_files_unit(write_files):
    paths = write_files(
        encode_csv(BALANCE_SHEET.replace("单位：元", "单位：万元")),
        encode_csv(INCOME_STATEMENT.replace("单位：元", "")),
    )

    item = get_item(recognize_files(paths), "revenue")

    assert (item.value, item.reasons) == (90_000_000, ("assumed_unit",))


@pytest.mark.parametrize(
    ("content", "code"),
    [
        (b"", "damaged_file"),
        (encode_workbook(sheet=BALANCE_SHEET)[:2000], "damaged_file"),
        (XLS_SIGNATURE + bytes(600), "damaged_file"),
        (XLS_SIGNATURE + "EncryptedPackage".encode("utf-16-le"), "encrypted_file"),
        (encode_zip("notes.csv", "a,b"), "unsupported_file"),
        (encode_csv("资产负债表\n项目|2024\n货币资金|0\n存货|0\n资产总计|0"), "no_amounts_found"),
        (encode_csv("科目余额表\n科目|期末余额\n应收账款|5\n应付账款|7"), "no_statement_found"),
    ],
    ids=["empty", "truncated", "corrupt", "encrypted", "archive", "template", "trial balance"],
)
def test_refusal_names_the_cause(write_files, content, code):
    with pytest.raises(RecognitionError) as raised:
        recognize_files(write_files(content))

    assert raised.value.code == code


def test_workbook_over_the_unzipped_limit_is_refused(write_files, monkeypatch):
    monkeypatch.setattr(spreadsheet_reader, "MAX_UNZIPPED_BYTES", 1000)

    with pytest.raises(RecognitionError) as raised:
        recognize_files(write_files(encode_workbook(sheet=BALANCE_SHEET)))

    assert raised.value.code == "unzipped_too_large"


def test_command_prints_line_items_as_json(write_files):
    (path,) = write_files(encode_csv(BALANCE_SHEET))

    result = CliRunner().invoke(app, ["statements", "recognize", str(path)])

    item = json.loads(result.stdout)["lineItems"][0]
    assert (item["code"], item["value"], item["priorValue"]) == ("cash", "1200.50", "1000.00")


def test_command_fails_with_the_refusal_code(write_files):
    (path,) = write_files(b"")

    result = CliRunner().invoke(app, ["statements", "recognize", str(path)])

    assert (result.exit_code, json.loads(result.stdout)["code"]) == (1, "damaged_file")


LEDGER = "凭证|1.00\n" * (spreadsheet_reader.MAX_SHEET_ROWS + 1)


def test_oversized_sheet_is_refused_with_its_cause(write_files):
    with pytest.raises(RecognitionError, match="sheet_too_large"):
        recognize_files(write_files(encode_csv(BALANCE_SHEET + LEDGER)))


def test_oversized_sheet_beside_a_statement_is_reported(write_files):
    recognition = recognize_files(write_files(encode_workbook(a=LEDGER, b=BALANCE_SHEET)))

    assert recognition.excluded_files == [ExcludedFile(0, "sheet_too_large")]


def test_blank_rows_do_not_count_towards_the_row_limit(write_files):
    text = BALANCE_SHEET + "||\n" * spreadsheet_reader.MAX_SHEET_ROWS

    assert get_values(recognize_files(write_files(encode_csv(text))), "cash") == (1200.5, 1000)
