import zipfile
from datetime import date

import pytest

from diligo.registry.errors import ImportRefusedError
from diligo.registry.inputs import open_tables
from diligo.registry.options import ImportOptions
from tests.registry.reading.reader import read_values, write_text
from tests.workbooks import write_xlsx

HOLDER_HEADER = ["企业名称", "股东名称", "持股比例", "认缴出资日期"]
HOLDER_TEXT = ",".join(HOLDER_HEADER) + "\n澄川贸易,王磊,35.5,2018-04-28\n"
HOLDER = {"shareholder": "王磊", "share_ratio": "35.5", "subscribed_on": "2018-04-28"}


def write_archive(directory, members):
    with zipfile.ZipFile(directory / "input.zip", "w") as archive:
        for name, content in members.items():
            archive.writestr(name, content)
    return directory / "input.zip"


def write_unflagged_archive(directory, name_bytes):
    placeholder = "Q" * len(name_bytes)
    path = write_archive(directory, {f"{placeholder}.csv": HOLDER_TEXT})
    path.write_bytes(path.read_bytes().replace(placeholder.encode(), name_bytes))
    return path


def test_percent_and_date_cells_are_read_as_displayed(tmp_path):
    rows = [["股东名单"], [], HOLDER_HEADER, ["澄川贸易", "王磊", 0.355, date(2018, 4, 28)]]
    assert read_values(write_xlsx(tmp_path, rows, number_formats={"C4": "0%"})) == [HOLDER]


def test_a_workbook_row_may_end_early(tmp_path):
    path = write_xlsx(tmp_path, [HOLDER_HEADER, ["澄川贸易", "王磊"]])
    assert read_values(path) == [{"shareholder": "王磊"}]


@pytest.mark.parametrize(
    ("number_format", "amount", "currency"),
    [
        ('0.00"万元"', "50000", "CNY"),
        ("[$$-409]#,##0", "5", "USD"),
        ("[$¥-804]#,##0", "5", "CNY"),
        ('General"万元"', "50000", "CNY"),
        ('#,##0.00_ "万美元"', "50000", "USD"),
        (r"0.00\万\元", "50000", "CNY"),
        ('0!.0,"万"', "5", "CNY"),
        ("[$USD] #,##0", "5", "USD"),
        ("[$HK$-C04]#,##0", "5", "HKD"),
        ("[Red]0.00_);(0.00)", "5", "CNY"),
    ],
)
def test_a_number_format_gives_an_amount_its_unit(tmp_path, number_format, amount, currency):
    rows = [["企业名称", "股东名称", "认缴出资额"], ["澄川贸易", "王磊", 5]]
    (values,) = read_values(
        write_xlsx(tmp_path, rows, number_formats={"C2": number_format}), dimension="shareholders"
    )
    assert values["subscribed_capital"] == {"amount": amount, "currency": currency}


def test_json_lines_may_omit_keys_and_write_numbers(tmp_path):
    text = (
        '{"name": "澄川贸易", "shareholder": "李娜", "share_ratio": null}\n\n'
        '{"name": "澄川贸易", "shareholder": "王磊", "share_ratio": 3.55e1, '
        '"subscribed_on": 20180428}\n'
    )
    assert read_values(write_text(tmp_path, text)) == [{"shareholder": "李娜"}, HOLDER]


@pytest.mark.parametrize("line", ['{"name": "澄', "[1]", '{"name": "\\ud800"}'])
def test_a_malformed_json_line_is_rejected_alone(tmp_path, line):
    text = f'{{"name": "澄川贸易", "shareholder": "李娜", "share_ratio": 5}}\n{line}\n'
    values, reason = read_values(write_text(tmp_path, text), dimension="shareholders")
    assert values["shareholder"] == "李娜"
    assert reason.startswith("the line is not a JSON object")


def test_an_archive_gives_each_member_in_its_own_format(tmp_path):
    workbook = write_xlsx(tmp_path, [HOLDER_HEADER, ["澄川贸易", "王磊", 35.5, 43218]])
    members = {
        "甲/股东.csv": HOLDER_TEXT.encode("gb18030"),
        "乙.xlsx": workbook.read_bytes(),
        "__MACOSX/._乙.xlsx": b"\0\5",
    }
    assert read_values(write_archive(tmp_path, members)) == [HOLDER, HOLDER]


@pytest.mark.parametrize("name", ["股东", "【★】股东（1）—副本"])
@pytest.mark.parametrize("encoding", ["gb18030", "utf-8"])
def test_a_chinese_member_name_without_the_utf_8_flag_is_decoded(tmp_path, encoding, name):
    path = write_unflagged_archive(tmp_path, name.encode(encoding))
    (table,), _ = open_tables(path, ImportOptions())
    assert (table.sheet.name, read_values(path)) == (f"input.zip/{name}.csv", [HOLDER])


def test_a_member_name_in_another_encoding_is_refused(tmp_path):
    with pytest.raises(ImportRefusedError, match="not UTF-8 or GB18030"):
        read_values(write_unflagged_archive(tmp_path, "café".encode("cp437")))


def test_full_width_commas_separate_cells(tmp_path):
    assert read_values(write_text(tmp_path, HOLDER_TEXT.replace(",", "，"))) == [HOLDER]


def test_full_width_commas_within_a_cell_are_text(tmp_path):
    shareholder = "，".join("甲乙丙丁戊己庚辛壬癸")
    path = write_text(tmp_path, HOLDER_TEXT.replace("王磊", shareholder))
    assert read_values(path) == [HOLDER | {"shareholder": shareholder}]


def test_a_member_in_another_format_is_reported(tmp_path):
    path = write_archive(tmp_path, {"a.csv": HOLDER_TEXT, "说明.pdf": b"%PDF"})
    assert open_tables(path, ImportOptions())[1] == ["input.zip/说明.pdf is not in a table format"]


def test_a_corrupt_member_is_refused(tmp_path):
    path = write_archive(tmp_path, {"a.csv": HOLDER_TEXT})
    path.write_bytes(path.read_bytes().replace(b"35.5", b"95.5"))
    with pytest.raises(ImportRefusedError, match="Bad CRC"):
        read_values(path)


@pytest.mark.parametrize(
    ("content", "message"),
    [
        (b"", "is empty"),
        (b'[{"name": "a"}]', "one object per line"),
        (b"<html><table></table></html>", "HTML"),
        (b"PK\x03\x04truncated", "unreadable"),
        (b"\xd0\xcf\x11\xe0truncated", "damaged or password-protected"),
    ],
)
def test_an_unusable_file_is_refused_with_its_cause(tmp_path, content, message):
    (tmp_path / "input.xls").write_bytes(content)
    with pytest.raises(ImportRefusedError, match=message):
        read_values(tmp_path / "input.xls")
