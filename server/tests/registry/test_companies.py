import pytest

from diligo.companies.models import Company, CompanyAlias, CompanyCoverage, PartyLink
from diligo.registry.models import PendingRows, RegistryChange
from diligo.search.models import SearchEntry
from tests.registry.harness import FIRST_CODE, FIRST_NAME, JANUARY, MARCH, SECOND_CODE, create_cases


def test_a_company_row_yields_its_representative(registry):
    assert [link.party_name for link in registry.select_rows(PartyLink)] == ["王磊"]
    assert registry.get_current_records("legal_representative")[0].title == "王磊"
    assert registry.select_rows(CompanyCoverage, dimension="legal_representative")


def test_a_wrong_check_character_is_a_warning(empty_registry):
    summary = empty_registry.import_company(SECOND_CODE, name="厦门澄川有限公司")
    assert list(summary.warning_examples.values()) == [SECOND_CODE]
    assert empty_registry.select_rows(Company)[0].status == "unknown"


def test_a_blank_does_not_erase_a_value(registry):
    registry.import_company(FIRST_CODE, MARCH, legal_rep="N/A", registered_capital="20万美元")
    (company,) = registry.select_rows(Company)
    assert (company.legal_rep, company.registered_capital) == ("王磊", 200_000)


def test_older_data_only_fills_blanks(registry):
    registry.import_company(FIRST_CODE, JANUARY, legal_rep="李娜", founded_on="2001-02-03")
    (company,) = registry.select_rows(Company)
    assert (company.legal_rep, company.founded_on.year) == ("王磊", 2001)
    assert registry.get_change_kinds() == []


def test_a_new_representative_replaces_the_old_one_in_one_change(registry):
    registry.import_company(FIRST_CODE, MARCH, source="Vendor", legal_rep="李娜")
    (change,) = registry.select_rows(RegistryChange)
    assert change.values_before == {"legal_rep": "王磊"}
    assert change.values_after == {"legal_rep": "李娜"}
    assert [link.party_name for link in registry.select_rows(PartyLink)] == ["李娜"]


def test_a_representative_list_updates_the_company(registry):
    registry.import_records("legal_representative", [{"representative": "李娜"}], as_of=MARCH)
    assert registry.select_rows(Company)[0].legal_rep == "李娜"
    assert len(registry.get_current_records("legal_representative")) == 1


def test_a_first_status_is_logged_when_it_is_adverse(registry):
    registry.import_company(FIRST_CODE, MARCH, registration_status="吊销")
    assert registry.get_change_kinds() == ["changed"]


def test_a_renamed_company_keeps_its_former_name(registry):
    registry.import_company(FIRST_CODE, MARCH, name="澄江实业有限公司")
    assert [alias.value for alias in registry.select_rows(CompanyAlias)] == [FIRST_NAME]
    assert registry.select_rows(SearchEntry)[0].name == "澄江实业有限公司"


def test_a_conflicting_second_row_of_a_company_is_rejected(empty_registry):
    rows = [{"credit_code": FIRST_CODE, "name": name} for name in ("甲公司", "乙公司")]
    summary = empty_registry.import_rows("business_registration", rows)
    assert summary.rejects_sample == ["rows:2: rows:1 has this credit code and another name"]


def test_a_record_finds_its_company_by_each_identifier(registry):
    registry.import_records("listing_details", [{"stock_code": "000002.SZ"}])
    registry.import_records("former_names", [{"former_name": "澄川商行"}])
    references = [
        {"credit_code": FIRST_CODE.lower()},
        {"credit_code": "91110108****X7PA0", "name": FIRST_NAME},
        {"stock_code": "000002"},
        {"name": "澄川(上海)贸易有限公司"},
        {"name": "澄川商行"},
    ]
    rows = [case | reference for case, reference in zip(create_cases(5), references, strict=True)]
    registry.import_rows("enforcements", rows)
    assert len(registry.get_current_records("enforcements")) == 5


def test_a_record_finds_its_company_by_organization_code(empty_registry):
    empty_registry.import_company("91110108123456789A", name="澄江实业有限公司")
    empty_registry.import_rows("enforcements", create_cases(1, credit_code="12345678-9"))
    assert len(empty_registry.get_current_records("enforcements")) == 1


def test_a_name_never_overrides_a_contradicting_code(registry):
    codes = [SECOND_CODE, "12345678-9", "9135****P27"]
    rows = [create_cases(1, credit_code=code, name=FIRST_NAME)[0] for code in codes]
    assert registry.import_rows("enforcements", rows).outcomes["pending"] == 3


def test_an_ambiguous_name_is_rejected(registry):
    registry.import_company(SECOND_CODE, name=FIRST_NAME)
    summary = registry.import_rows("enforcements", create_cases(1, name=FIRST_NAME))
    assert "fits 2 companies" in summary.rejects_sample[0]


def test_pending_records_attach_in_date_order_without_changes(empty_registry):
    empty_registry.import_records("enforcements", create_cases(2, amount="2"), as_of=MARCH)
    empty_registry.import_records("enforcements", create_cases(2, amount="1"), as_of=JANUARY)
    empty_registry.import_company(FIRST_CODE, name=FIRST_NAME)
    records = empty_registry.get_current_records("enforcements")
    assert [record.payload["amount"]["amount"] for record in records] == ["2", "2"]
    assert empty_registry.select_rows(CompanyCoverage, dimension="enforcements")[0].as_of == MARCH
    assert empty_registry.select_rows(PendingRows) == empty_registry.get_change_kinds() == []


@pytest.mark.parametrize(
    ("wording", "expected_status"),
    [("注销（2023-05-06）", "cancelled"), ("吊销 2019年3月4日", "revoked")],
)
def test_a_status_may_end_in_its_date(registry, wording, expected_status):
    registry.import_company(FIRST_CODE, registration_status=wording)
    (company,) = registry.select_rows(Company)
    assert company.status == expected_status
