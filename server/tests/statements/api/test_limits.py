"""The limits on a file's contents, with the real readers in a process under the memory limit."""

import zipfile
from dataclasses import replace
from io import BytesIO

import pypdfium2
import pytest
from PIL import Image

from diligo.adapters.isolated_runner import ForkServerRunner
from diligo.statements.processing import RECOGNITION_LIMITS

BALANCE_SHEET = """资产负债表
2024年12月31日,,单位：万元
项目,期末余额,期初余额
货币资金,30,20
存货,170,80
流动资产合计,200,100
资产总计,200,100
流动负债合计,100,50
负债合计,100,50
所有者权益合计,100,50
""".encode("gb18030")


@pytest.fixture
def adapters(adapters):
    return replace(adapters, isolated_runner=ForkServerRunner())


@pytest.fixture
def runner(adapters):
    return adapters.isolated_runner


def build_long_pdf():
    buffer = BytesIO()
    with pypdfium2.PdfDocument.new() as document:
        for _ in range(401):
            document.new_page(595, 842).close()
        document.save(buffer)
    return buffer.getvalue()


def build_large_image():
    buffer = BytesIO()
    Image.new("1", (10_000, 5_001)).save(buffer, "PNG")
    return buffer.getvalue()


def build_large_workbook():
    buffer = BytesIO()
    with zipfile.ZipFile(buffer, "w", zipfile.ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("xl/workbook.xml", "<workbook/>")
        with archive.open("xl/worksheets/sheet1.xml", "w") as sheet:
            for _ in range(201):
                sheet.write(bytes(1024 * 1024))
    return buffer.getvalue()


def test_spreadsheet_is_recognized(upload_statement):
    statement = upload_statement(("资产负债表.csv", BALANCE_SHEET))

    values = {item["code"]: item["value"] for item in statement["lineItems"]}
    assert (statement["period"], values["current_assets"]) == ("2024FY", "2000000.00")


@pytest.mark.parametrize(
    ("build_file", "code", "limit"),
    [
        (build_long_pdf, "too_many_pages", "400"),
        (build_large_image, "image_too_large", "50"),
        (build_large_workbook, "unzipped_too_large", "20"),
    ],
)
def test_refusal_names_the_limit(upload_statement, build_file, code, limit):
    statement = upload_statement(("statement", build_file()))

    assert (statement["state"], statement["errorCode"]) == ("failed", code)
    assert limit in statement["errorDetail"]


def test_recognition_stops_at_its_timeout(upload_statement, monkeypatch):
    limits = RECOGNITION_LIMITS._replace(timeout_seconds=0)
    monkeypatch.setattr("diligo.statements.processing.RECOGNITION_LIMITS", limits)

    assert upload_statement(("a.csv", BALANCE_SHEET * 1000))["errorCode"] == "recognition_timeout"
