import pytest

from diligo.companies.catalogue import get_catalogue
from diligo.companies.provinces import parse_credit_code_province, parse_province
from diligo.companies.record_rules import classify_company_role, is_resolved
from diligo.companies.status import classify_status, has_status_warning
from tests.constants import TODAY

CATALOGUE = get_catalogue()
NAMES = {"澄川上海贸易有限公司", "澄川商行有限公司"}
COMPANY = "澄川（上海）贸易有限公司"
OTHER = "北岸物流有限公司"


@pytest.mark.parametrize(
    ("wording", "expected"),
    [
        ("存续（在营、开业、在册）", "active"),
        ("清算中", "active"),
        ("吊销，未注销", "revoked"),
        ("吊销，已注销", "cancelled"),
        ("遷出", "moved"),
        ("非正常", "unknown"),
        (None, "unknown"),
    ],
)
def test_status_is_classified_by_whole_wording(wording, expected):
    assert classify_status(wording) == expected


@pytest.mark.parametrize(("wording", "expected"), [("停业", True), ("存续", False), (None, False)])
def test_suspended_company_has_a_warning(wording, expected):
    assert has_status_warning(wording) is expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("宁夏回族自治区", "宁夏"),
        ("浙江省杭州市", "浙江"),
        ("Shaanxi", "陕西"),
        ("南京市北京路", None),
    ],
)
def test_province_is_parsed_from_the_start_of_a_text(text, expected):
    assert parse_province(text) == expected


@pytest.mark.parametrize(
    ("credit_code", "expected"), [("91230199744190927K", "黑龙江"), ("91100000100003962T", None)]
)
def test_province_is_parsed_from_a_credit_code(credit_code, expected):
    assert parse_credit_code_province(credit_code) == expected


@pytest.mark.parametrize(
    ("key", "payload", "expected"),
    [
        ("dishonest_debtors", {"performance_status": " 已履行。"}, True),
        ("dishonest_debtors", {"performance_status": "部分未履行"}, False),
        ("dishonest_debtors", {"performance_status": "部分已履行"}, False),
        ("dishonest_debtors", {}, False),
        ("enforcements", {"status": "终结本次执行"}, False),
        ("enforcements", {"status": "已结案"}, False),
        ("abnormal_operations", {"removed_on": "2026-03-02"}, True),
        ("abnormal_operations", {"removed_on": "2026-03-03"}, False),
        ("litigation", {"outcome": "已履行"}, False),
    ],
)
def test_record_is_resolved_by_a_whole_wording_or_a_past_date(key, payload, expected):
    assert is_resolved(CATALOGUE[key], payload, TODAY) is expected


@pytest.mark.parametrize(
    ("wording", "expected"),
    [
        ("原告", "claimant"),
        ("被上诉人（原审原告）", "claimant"),
        ("被申请人", "respondent"),
        ("上诉人（原审被告）", "respondent"),
        ("原告（反诉被告）", "respondent"),
        ("反诉原告", "respondent"),
        ("第三人", "third_party"),
        ("上诉人", "unknown"),
        ("再审申请人", "unknown"),
        ("原告的担保人", "unknown"),
        ("", "unknown"),
    ],
)
def test_role_wording_is_read_conservatively(wording, expected):
    assert classify_company_role(CATALOGUE["litigation"], {"role": wording}, NAMES) == expected


@pytest.mark.parametrize(
    ("key", "payload", "expected"),
    [
        ("bankruptcy_cases", {"applicant": COMPANY, "respondent": OTHER}, "claimant"),
        (
            "bankruptcy_cases",
            {"applicant": "王磊、澄川商行有限公司", "respondent": OTHER},
            "claimant",
        ),
        ("bankruptcy_cases", {"applicant": COMPANY, "respondent": COMPANY}, "respondent"),
        ("bankruptcy_cases", {"applicant": OTHER, "respondent": f"王磊 {COMPANY}"}, "respondent"),
        ("bankruptcy_cases", {"applicant": COMPANY}, "unknown"),
        ("exit_restrictions", {"applicant": COMPANY, "restricted_person": "王磊"}, "claimant"),
        ("exit_restrictions", {"applicant": OTHER, "restricted_person": "王磊"}, "unknown"),
        ("equity_freezes", {"holder": OTHER, "target_company": COMPANY}, "third_party"),
    ],
)
def test_role_follows_from_the_field_that_names_the_company(key, payload, expected):
    assert classify_company_role(CATALOGUE[key], payload, NAMES) == expected
