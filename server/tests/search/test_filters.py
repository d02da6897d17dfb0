from datetime import date

import pytest

from diligo.companies.industries import get_industry_divisions, get_industry_sections
from tests.factories import insert_company
from tests.search.results import get_names

LOCAL, FOREIGN, UNKNOWN = "澄川甲商贸", "澄川乙商贸", "澄川丙商贸"


@pytest.fixture
def companies(session):
    insert_company(session, LOCAL, industry_code="K70", founded_on=date(2015, 12, 31))
    foreign = {"province": "上海", "industry_code": "C", "capital_currency": "USD"}
    insert_company(session, FOREIGN, "吊销", founded_on=date(2016, 1, 1), **foreign)
    unknown = dict.fromkeys(["province", "registered_capital", "capital_currency", "founded_on"])
    insert_company(session, UNKNOWN, None, **unknown)


@pytest.mark.usefixtures("companies")
@pytest.mark.parametrize(
    ("filters", "expected"),
    [
        ({"province": "上海"}, [FOREIGN]),
        ({"industry": "K"}, [LOCAL]),
        ({"status": "active"}, [LOCAL]),
        ({"status": "unknown"}, [UNKNOWN]),
        ({"maxFoundedYear": 2015}, [LOCAL]),
        ({"minFoundedYear": 2016}, [FOREIGN]),
        ({"minCapital": 5_000_000, "maxCapital": 5_000_000}, [LOCAL]),
        ({"minCapital": 5_000_001}, []),
        ({"province": "上海", "industry": "K"}, []),
    ],
)
def test_filters_keep_only_known_matching_values(search, filters, expected):
    assert get_names(search("澄川", **filters)) == expected


@pytest.mark.usefixtures("companies")
@pytest.mark.parametrize("filters", [{"minCapital": 0}, {"maxCapital": 10**12}])
def test_foreign_and_unknown_capital_are_not_compared_as_yuan(search, filters):
    assert get_names(search("澄川", **filters)) == [LOCAL]


@pytest.mark.usefixtures("companies")
@pytest.mark.parametrize("query", [FOREIGN, "商贸", "澄川商贸", "澄川丁商贸", "cc", "沈知远"])
def test_filter_applies_to_every_kind_of_match(search, query):
    assert get_names(search(query, province="上海")) == [FOREIGN]


@pytest.mark.parametrize(
    "filters",
    [
        {"province": "Atlantis"},
        {"industry": "%"},
        {"status": "open"},
        {"minCapital": -1},
        {"minCapital": 2, "maxCapital": 1},
        {"minFoundedYear": 2020, "maxFoundedYear": 2019},
        {"maxFoundedYear": 10_000},
    ],
)
def test_bad_filter_is_refused(client, filters):
    assert client.get("/companies", params={"query": "澄川", **filters}).status_code == 422


def test_options_have_labels_in_both_languages(client):
    options = client.get("/search/filters").json()
    assert {"value": "浙江", "label": {"en": "Zhejiang", "zh": "浙江"}} in options["provinces"]
    assert {"value": "J", "label": {"en": "Finance", "zh": "金融业"}} in options["industries"]


def test_divisions_are_numbered_consecutively_across_the_sections():
    divisions = get_industry_divisions()
    assert [int(code[1:]) for code in divisions] == list(range(1, 98))
    assert {code[0] for code in divisions} == set(get_industry_sections())
