from pathlib import Path

import pytest

from diligo.companies.models import Company
from diligo.registry.errors import ImportRefusedError
from diligo.registry.importer import import_files
from diligo.registry.mappings import get_builtin_mappings
from diligo.registry.options import ImportOptions
from tests.registry.harness import FEBRUARY, FIRST_CODE, NOW
from tests.registry.reading.reader import read_values, write_text

LISTED_MAPPING_PATH = Path(__file__).parents[3] / "mappings" / "shenzhen-listed.yaml"
LISTED_FILES = {
    "officers.csv": "gpdm,zwdm,name\n000991.SZ,dsz,王磊\n000991.SZ,dldslr,李娜",
    "holders.csv": "gpdm,name,gdcg,gdcgbl\n000991.SZ,王磊,5000.0,0.5",
    "companies.csv": "gpdm,gpjc,cxzt,gsmc,clrq,zczb,fddbr,jyfw,sf,zcdz,xydm,hydm\n"
    f"000991.SZ,澄川股份,L,澄川股份公司,2001-02-03,1000000.0,王磊,贸易,上海,甲路,"
    f"{FIRST_CODE},F-F51--",
}
HOLDER_MAPPING = "shareholders:\n  columns: {name: qy, shareholder: gd, share_ratio: bl}\n"


def read_mapped_values(directory, mapping, text="qy,gd,bl\n澄川贸易,王磊,0.6"):
    mapping_path = write_text(directory, mapping, "source.yaml")
    return read_values(write_text(directory, text), mapping_path=mapping_path)


def test_the_listed_mapping_joins_its_files_on_the_stock_code(empty_registry, tmp_path):
    paths = [write_text(tmp_path, text, name) for name, text in LISTED_FILES.items()]
    options = ImportOptions(mapping_path=LISTED_MAPPING_PATH, as_of=FEBRUARY)
    summaries = import_files(empty_registry.engine, NOW, options, paths)
    assert {summary.dimension: +summary.outcomes for summary in summaries} == {
        "business_registration": {"added": 1},
        "listing_details": {"added": 1},
        "officers": {"added": 1, "skipped": 1},
        "top_shareholders": {"added": 1},
    }
    (officer,) = empty_registry.get_current_records("officers")
    assert officer.payload == {"officer": "王磊", "position": "董事长"}


def test_gleif_keeps_only_entities_with_a_credit_code(empty_registry, tmp_path):
    (mapping,) = get_builtin_mappings()
    header = ",".join(mapping["business_registration"].get_source_headers())
    values = "ACTIVE,2001-02-03T00:00:00Z,CN-SH,上海市,上海市甲路,,,"
    text = (
        f"{header}\n{FIRST_CODE},澄川贸易,{values},RA000092,LAPSED\n"
        f"04550000,Northbay Ltd,{values},RA000585,ISSUED"
    )
    summary = empty_registry.import_file(write_text(tmp_path, text))
    (company,) = empty_registry.select_rows(Company)
    assert (summary.row_count, +summary.outcomes) == (2, {"added": 1, "skipped": 1})
    assert (company.name, company.status, company.province) == ("澄川贸易", "active", "上海")


def test_a_changed_mapping_reads_the_same_file_again(registry, tmp_path):
    path = write_text(tmp_path, f"credit_code,gd,bl\n{FIRST_CODE},王磊,0.6")
    for unit in ("%", "fraction"):
        mapping = HOLDER_MAPPING.replace("name: qy, ", "") + f"  units: {{share_ratio: '{unit}'}}"
        registry.import_file(path, mapping_path=write_text(tmp_path, mapping, "source.yaml"))
    (holder,) = registry.get_current_records("shareholders")
    assert holder.payload["share_ratio"] == "60"


def test_a_mapping_settles_the_order_of_day_and_month(tmp_path):
    mapping = "business_registration:\n  units: {founded_on: DMY}"
    text = "企业名称,成立日期,注册地址\n澄川贸易,01/02/2024,甲路"
    assert read_mapped_values(tmp_path, mapping, text)[0]["founded_on"] == "2024-02-01"


def test_codes_stay_text_and_an_unlisted_one_rejects_its_row(tmp_path):
    mapping = HOLDER_MAPPING + "  codes:\n    shareholder_type: {01: 自然人}"
    text = "qy,gd,bl,股东类型\n澄川贸易,王磊,60,01\n澄川贸易,李娜,40,1"
    values, reason = read_mapped_values(tmp_path, mapping, text)
    assert values["shareholder_type"] == "自然人"
    assert reason == "shareholder_type: the code '1' is not in the mapping's code table"


@pytest.mark.parametrize(
    ("mapping", "message"),
    [
        ("", "expected a dimension's key"),
        ("shareholders: {", "line 1"),
        ("shareholder: {}", "not a dimension .closest: shareholders"),
        (HOLDER_MAPPING + "  unit: {}", "shareholders.unit: Extra inputs"),
        (HOLDER_MAPPING + "  columns: {}", "line 3 repeats the key columns"),
        (HOLDER_MAPPING.replace("share_ratio", "ratio"), "'ratio' is not a key.*share_ratio"),
        (HOLDER_MAPPING + "  units: {share_ratio: 万元}", "'万元' is not a unit of this field"),
        (HOLDER_MAPPING + "  units: {paid_in_capital: 万元}", "no column of the header"),
        (HOLDER_MAPPING + "  skip_rows: {zt: x}", "shareholders lacks zt"),
        (HOLDER_MAPPING + "officers: {}", "officers.columns is required"),
    ],
)
def test_a_bad_mapping_is_refused_with_its_cause(tmp_path, mapping, message):
    with pytest.raises(ImportRefusedError, match=message):
        read_mapped_values(tmp_path, mapping)
