from pathlib import Path

import pytest
import yaml

from diligo.registry.aliases import DIMENSION_ALIASES_DIRECTORY, get_aliases, split_header
from diligo.registry.dimension_reference import format_reference
from diligo.registry.inputs import open_tables
from diligo.registry.options import ImportOptions, get_imported_dimensions
from tests.registry.reading.reader import read_values, write_text

REFERENCE_PATH = Path(__file__).parents[4] / "docs" / "dimensions.md"


def test_every_dimension_has_aliases_that_reach_their_own_fields():
    aliases = {}
    for path in DIMENSION_ALIASES_DIRECTORY.glob("*.yaml"):
        aliases |= yaml.safe_load(path.read_bytes())
    dimensions = get_imported_dimensions()
    assert aliases.keys() == dimensions.keys()
    assert not [
        (dimension_key, header)
        for dimension_key, headers_by_key in aliases.items()
        for key, headers in headers_by_key.items()
        for header in headers
        if key not in dimensions[dimension_key].fields
        or get_aliases(dimension_key)[split_header(header)[0]][1] != key
    ]


def test_the_dimension_reference_is_current():
    assert REFERENCE_PATH.read_text("utf-8") == format_reference()


@pytest.mark.parametrize(
    ("header", "dimension_key"),
    [
        ("公司名称,登记状态,所属城市,所属区县,联系电话,邮箱,注册地址", "business_registration"),
        ("企业名称,统一社会信用代码,法定代表人", "business_registration"),
        ("企业名称,列入日期,列入经营异常名录原因,作出决定机关", "abnormal_operations"),
        ("企业名称,列入日期,列入严重违法失信企业名单原因,作出决定机关", "serious_violations"),
        ("被执行人姓名/名称,案号,执行法院,被执行人的履行情况,发布时间", "dishonest_debtors"),
        (
            "行政相对人名称,行政相对人代码_1(统一社会信用代码),行政处罚决定书文号,处罚事由,"
            "处罚依据,处罚结果,处罚决定日期,处罚机关",
            "administrative_penalties",
        ),
    ],
)
def test_a_usual_export_header_decides_its_dimension(tmp_path, header, dimension_key):
    (table,), _ = open_tables(write_text(tmp_path, header), ImportOptions())
    assert table.layout.dimension.key == dimension_key


@pytest.mark.parametrize(
    "text",
    [
        "name,注册资本(万美元)\n澄川贸易,20",
        "name,注册资本_万美元\n澄川贸易,20",
        'name,"注册资本\n（万美元）"\n澄川贸易,20',
        "name,注册资本,成立日期\n,万美元,年/月/日\n澄川贸易,20,",
        "企业名单（单位：万美元）\nname,注册资本\n澄川贸易,20",
        "name,注册资本(万元),币种\n澄川贸易,20,美元",
        "name,注册资本(万元),注册资本币种\n澄川贸易,20,840",
        "name,注册资本,注册资本单位\n澄川贸易,20,万美元",
    ],
)
def test_a_unit_is_read_wherever_the_sheet_states_it(tmp_path, text):
    (values,) = read_values(write_text(tmp_path, text))
    assert values["registered_capital"] == {"amount": "200000", "currency": "USD"}


def test_an_amount_that_contradicts_its_currency_column_is_rejected(tmp_path):
    (reason,) = read_values(write_text(tmp_path, "name,注册资本,币种\n澄川贸易,20万美元,人民币"))
    assert "contradicts" in reason


def test_a_column_that_could_hold_fractions_is_rejected(tmp_path):
    path = write_text(tmp_path, "name,股东名称,持股比例\n澄川贸易,王磊,0.6")
    assert "may be 0.6% or 60%" in read_values(path, dimension="shareholders")[0]


def test_a_number_above_one_shows_that_a_column_holds_points(tmp_path):
    path = write_text(tmp_path, "name,股东名称,持股比例\n澄川贸易,王磊,0.6\n澄川贸易,李娜,99.4")
    rows = read_values(path, dimension="shareholders")
    assert [row["share_ratio"] for row in rows] == ["0.6", "99.4"]
