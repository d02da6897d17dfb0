import pytest

from diligo.companies.normalization import normalize_text
from diligo.companies.party_kinds import classify_party

NAMES = {
    "person": ["沈知远", "张国有", "欧阳若衡", "陈李晚舟", "艾力·买买提", "王磊(大)", "ZHANG WEI"],
    "government": ["财政部", "澄湾市人民政府国有资产监督管理委员会", "澄湾县财政局(澄湾县国资办)"],
    "nominee": [
        "香港中央结算有限公司",
        "香港中央結算(代理人)有限公司",
        "HKSCC NOMINEES LIMITED",
        "Northbay Securities Ltd A/C Clients",
        "澄川股份有限公司回购专用证券账户",
    ],
    "organization": [
        "澄湾市国有资产经营有限公司",
        "澄湾村村民委员会",
        "澄川公司工会委员会",
        "全国社保基金一一八组合",
        "澄湾资本-澄湾银行-王磊",
        "澳门金融管理局-自有资金",
        "江南化工",
        "其他股东",
        "Northbay Holdings Ltd",
        "LI NORTHBAY S.A.",
        "Northbay Alpha",
    ],
}


@pytest.mark.parametrize(
    ("name", "expected"), [(name, kind) for kind, names in NAMES.items() for name in names]
)
def test_name_gives_the_kind(name, expected):
    assert classify_party(name, normalize_text(name)) == expected


@pytest.mark.parametrize(
    ("name", "party_type", "expected"),
    [
        ("Maria Keller", "外籍自然人", "person"),
        ("澄湾", "企业法人", "organization"),
        ("澄湾", "有限责任公司(自然人独资)", "organization"),
        ("澄湾市林业站", "机关法人", "government"),
        ("澄湾国有资本有限公司", "国家", "organization"),
        ("其他自然人股东", "自然人股东", "organization"),
    ],
)
def test_source_type_decides_unless_the_name_contradicts_it(name, party_type, expected):
    assert classify_party(name, normalize_text(name), party_type) == expected
