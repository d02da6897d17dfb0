import pytest

from tests.factories import insert_alias, insert_company
from tests.responses import get_error

NAME = "杭州澄川科技有限公司"
OTHER_NAME = "宁波远岫材料有限公司"


def post_text(client, text):
    return client.post("/watches/matches", json={"text": text})


def match_entry(client, text):
    """Return the only entry's outcome and its candidates' (credit code, basis)."""
    (item,) = post_text(client, text).json()["items"]
    candidates = [(hit["company"]["creditCode"], hit["matchedBy"]) for hit in item["candidates"]]
    return item["outcome"], candidates


def post_batch(client, codes):
    return client.post("/watches/batch", json={"companyCodes": codes})


@pytest.fixture
def code(session):
    company = insert_company(session, NAME)
    insert_alias(session, company, "杭州旧川有限公司")
    return company.credit_code


@pytest.mark.parametrize(
    ("text", "basis"),
    [
        ("{code}", "credit_code"),
        ("杭州旧川有限公司\t{code}", "credit_code"),
        (NAME, "name"),
        ("杭州舊川有限公司", "former_name"),
    ],
)
def test_match_states_its_basis(client, code, text, basis):
    assert match_entry(client, text.format(code=code)) == ("matched", [(code, basis)])


def test_partial_name_is_not_matched(client, code):
    assert match_entry(client, "澄川科技") == ("not_found", [])


def test_name_that_another_company_once_had_is_ambiguous(client, session, code):
    other = insert_company(session, OTHER_NAME)
    insert_alias(session, other, NAME)

    expected = [(code, "name"), (other.credit_code, "former_name")]
    assert match_entry(client, NAME) == ("ambiguous", expected)


def test_name_with_another_companys_code_is_a_conflict(client, session, code):
    other_code = insert_company(session, OTHER_NAME).credit_code

    expected = [(other_code, "credit_code"), (code, "name")]
    assert match_entry(client, f"{NAME}\t{other_code}") == ("conflict", expected)


def test_name_with_an_unknown_code_is_a_conflict(client, code):
    assert match_entry(client, f"{NAME}\t91110000MAZZZZZZZZ") == ("conflict", [(code, "name")])


@pytest.mark.parametrize("rounded_code", ["9.13301E+17", "913301061234567000"])
def test_rounded_code_falls_back_to_the_name(client, code, rounded_code):
    (item,) = post_text(client, f"{NAME}\t{rounded_code}").json()["items"]

    assert (item["outcome"], item["isCodeRounded"]) == ("matched", True)


def test_equal_rounded_codes_are_not_duplicates(client):
    items = post_text(client, "9.13301E+17\n9.13301E+17").json()["items"]

    assert [item["outcome"] for item in items] == ["not_found", "not_found"]


def test_entries_of_one_company_are_counted_as_duplicates(client, code):
    result = post_text(client, f"{NAME}\n{code}\n{NAME}").json()

    assert (len(result["items"]), result["duplicateCount"]) == (1, 2)


def test_candidate_is_watched_only_for_its_watcher(client, other_client, code):
    post_batch(client, [code])

    results = [post_text(caller, code).json() for caller in (client, other_client)]
    assert [result["items"][0]["candidates"][0]["isWatched"] for result in results] == [True, False]


@pytest.mark.parametrize(
    ("text", "error_code"),
    [
        ("序号\t企业名称\n", "no_entries"),
        ("\n".join(f"第{number}号有限公司" for number in range(101)), "too_many_entries"),
    ],
    ids=["header only", "101 entries"],
)
def test_unusable_text_is_refused(client, text, error_code):
    assert get_error(post_text(client, text)) == (422, error_code)


def test_batch_fills_the_list_and_names_the_rest(client, session):
    codes = [insert_company(session, f"第{n}号有限公司").credit_code for n in range(102)]
    post_batch(client, codes[:99])

    result = post_batch(client, codes[98:]).json()

    assert result == {"alreadyWatched": [codes[98]], "added": [codes[99]], "overLimit": codes[100:]}
    assert len(client.get("/watches").json()["items"]) == 100


def test_batch_with_an_unknown_code_adds_nothing(client, code):
    assert get_error(post_batch(client, [code, "91110000MAZZZZZZZZ"])) == (404, "company_not_found")
    assert client.get("/watches").json()["items"] == []


def test_batch_watches_two_spellings_of_a_code_once(client, code):
    assert post_batch(client, [code.lower(), code]).json()["added"] == [code]


def test_batch_with_a_malformed_code_is_refused(client, code):
    assert get_error(post_batch(client, [code, "不是代码"])) == (404, "company_not_found")
