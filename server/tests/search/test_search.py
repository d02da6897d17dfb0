import pytest

from diligo.companies.models import AliasKind, Relationship
from tests.factories import insert_alias, insert_company, insert_party, insert_record
from tests.search.results import format_match, get_names

NAME = "澄川（上海）贸易有限公司"


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("澄川", "[澄川]（上海）贸易有限公司"),
        ("澄川(上海)贸易", "[澄川（上海）贸易]有限公司"),
        ("澄川(上海", "[澄川（上海]）贸易有限公司"),
        ("澄川@上海", "[澄川（上海]）贸易有限公司"),
        ("贸易 澄川", "[澄川]（上海）[贸易]有限公司"),
        ("貿易", "澄川（上海）[贸易]有限公司"),
        ("贸 易", "澄川（上海）[贸易]有限公司"),
        ("有限公司", "澄川（上海）贸易[有限公司]"),
        ("澄川上海贸易有限公司", f"[{NAME}]"),
    ],
)
def test_name_match_is_highlighted_in_the_registered_spelling(session, search, query, expected):
    insert_company(session, NAME)
    assert list(map(format_match, search(query))) == [("name", expected)]


def test_title_marks_are_ignored(session, search):
    insert_company(session, "《澄川报》社有限公司")
    assert get_names(search("澄川报社")) == ["《澄川报》社有限公司"]


def test_latin_letters_match_in_any_case_and_width(session, search):
    insert_company(session, "ＴＣＫ光电有限公司")
    assert list(map(format_match, search("tck"))) == [("name", "[ＴＣＫ]光电有限公司")]


def test_exact_name_precedes_brand_and_substring(session, search):
    names = ["澄川商行", "杭州市澄川商行有限公司", "北岸澄川商行有限公司"]
    for index, name in enumerate(names):
        insert_company(session, name, registered_capital=1000 ** (index + 1))
    assert get_names(search("澄川商行")) == names


def test_active_and_larger_companies_come_first(session, search):
    insert_company(session, "澄川甲公司", status_text="注销", registered_capital=10**9)
    insert_company(session, "澄川乙公司", registered_capital=None)
    insert_company(session, "澄川丙公司", registered_capital=10**7)
    assert get_names(search("澄川")) == ["澄川丙公司", "澄川乙公司", "澄川甲公司"]


@pytest.mark.parametrize("query", ["%%", "__", "+-", "澄%", "北_上海", "\\'", "  ", "澄川 物流"])
def test_wildcards_and_absent_words_match_nothing(session, search, query):
    insert_company(session, NAME)
    assert search(query) == []


@pytest.mark.parametrize(
    "query", ["91350203M000XK7P27", " 91350203m000xk7p27 ", "9135-0203 M000XK7P27"]
)
def test_credit_code_finds_one_company_whatever_its_check_character(session, search, query):
    insert_company(session, NAME, credit_code="91350203M000XK7P27")
    assert list(map(format_match, search(query))) == [("credit_code", "[91350203M000XK7P27]")]


@pytest.mark.parametrize("query", ["91110108MA01KX7PA1", "91110108MA01KX7PO0"])
def test_credit_code_with_a_wrong_character_finds_no_company(session, search, query):
    insert_company(session, NAME, credit_code="91110108MA01KX7PA0")
    assert search(query) == []


def test_unknown_credit_code_falls_back_to_names(session, search):
    insert_company(session, "Northbay Holdings HK Ltd")
    assert get_names(search("northbayholdingshk")) == ["Northbay Holdings HK Ltd"]


def test_legal_representative_finds_each_of_their_companies(session, search):
    insert_company(session, NAME, legal_rep="王磊")
    insert_company(session, "北岸物流有限公司", legal_rep="王 磊")
    insert_company(session, "南岸物流有限公司", legal_rep="王磊明")
    expected = [("representative", "[王磊]"), ("representative", "[王 磊]")]
    assert list(map(format_match, search("王磊"))) == expected


@pytest.mark.parametrize(
    ("relationship", "expected_kind"),
    [(Relationship.OFFICER, "officer"), (Relationship.TOP_SHAREHOLDER, "shareholder")],
)
def test_person_is_found_by_role(session, search, relationship, expected_kind):
    insert_party(session, insert_company(session), relationship, "李静")
    assert list(map(format_match, search("李静"))) == [(expected_kind, "[李静]")]


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("北岸货运有限公司", ("former_name", "[北岸货运有限公司]")),
        ("货运", ("former_name", "北岸[货运]有限公司")),
        ("st澄贸", ("stock_name", "*[ST澄贸]")),
        ("600999.SH", ("stock_code", "[600999]")),
        ("600999", ("stock_code", "[600999]")),
    ],
)
def test_alias_match_names_the_alias(session, search, query, expected):
    company = insert_company(session, NAME)
    insert_alias(session, company, "北岸货运有限公司")
    insert_alias(session, company, "*ST澄贸", AliasKind.STOCK_NAME)
    insert_alias(session, company, "600999", AliasKind.STOCK_CODE)
    assert list(map(format_match, search(query))) == [expected]


def test_pages_hold_each_company_once_across_tiers(session, search):
    for index in range(45):
        name = ["王磊{}商行", "北岸{}商行", "北岸王磊{}商行"][index % 3].format(index)
        company = insert_company(session, name, legal_rep="王磊" if index % 9 < 5 else "李静")
        insert_party(session, company, Relationship.OFFICER, "王磊")
        insert_alias(session, company, f"王磊{index}货运")
    names = get_names(search("王磊"))
    assert len(names) == len(set(names)) == 45


def test_result_has_the_companys_risk(session, search):
    insert_record(session, insert_company(session, NAME), "dishonest_debtors")
    [item] = search("澄川")
    assert (item["riskScore"], item["riskLevel"]) == (10, "high")


@pytest.mark.parametrize(
    "params", [{"query": "澄"}, {"query": "澄" * 101}, {"query": "澄川", "cursor": "WzFd"}, {}]
)
def test_bad_query_or_cursor_is_refused(client, params):
    assert client.get("/companies", params=params).status_code == 422
