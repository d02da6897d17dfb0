import pytest

from tests.factories import insert_company
from tests.search.results import format_match, get_names

NAME = "澄川海岳（中国）网络技术有限公司"


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("澄川网络", ("name", "[澄川]海岳（中国）[网络]技术有限公司")),
        ("网络技术澄川", ("name", "[澄川]海岳（中国）[网络技术]有限公司")),
        ("澄网络", ("name", "[澄]川海岳（中国）[网络]技术有限公司")),
        ("澄川网络有限公司", ("name", "[澄川]海岳（中国）[网络]技术[有限公司]")),
        ("澄州海岳", ("similar_name", "[澄]川[海岳]（中国）网络技术有限公司")),
        ("澄川海岳市中国网络", ("similar_name", "[澄川海岳（中国）网络]技术有限公司")),
    ],
)
def test_approximate_match_highlights_the_shared_text(session, search, query, expected):
    insert_company(session, NAME)
    assert list(map(format_match, search(query))) == [expected]


def test_wrong_character_is_found_at_every_index(session, search):
    name = "杭州澄川科技有限公司"
    insert_company(session, name)
    queries = [name[:index] + "错" + name[index + 1 :] for index in range(len(name))]
    assert [get_names(search(query)) for query in queries] == [[name]] * len(name)


def test_typo_in_a_brand_is_found_before_a_common_trade(session, search):
    for brand in ("澄川", "北岸", "南岸"):
        insert_company(session, f"{brand}科技有限公司")
    assert get_names(search("澄错科技")) == ["澄川科技有限公司"]


@pytest.mark.parametrize("query", ["橙州海岳", "网络澄", "网络网络", "澄州海"])
def test_distant_query_matches_nothing(session, search, query):
    insert_company(session, NAME)
    assert search(query) == []


def test_similar_names_are_left_out_when_a_name_matches(session, search):
    insert_company(session, "杭州澄川科技有限公司")
    insert_company(session, "杭州澄州科技有限公司")
    assert get_names(search("澄川科技")) == ["杭州澄川科技有限公司"]


def test_fewer_fragments_outrank_larger_capital(session, search):
    names = ["澄川网络公司", "澄川海岳网络公司", "澄海川岳网络公司"]
    for index, name in enumerate(names):
        insert_company(session, name, registered_capital=1000 ** (index + 1))
    assert get_names(search("澄川网络")) == names


@pytest.mark.parametrize(
    ("query", "templates"),
    [
        ("澄川网络", ["澄川网络{}", "澄川{}网络", "澄{}川海网络"]),
        ("澄州网络", ["澄川网络{}", "澄州网路{}", "北{}州网络"]),
        ("澄川网络有限公司", ["澄川{}网络有限公司", "网络{}澄川有限公司", "澄川{}网络{}有限公司"]),
        ("澄错网络", ["澄川网络澄海{}", "北岸{}网络", "澄海网络{}"]),
        ("cc", ["澄川{}", "杭州澄川{}", "长春澄川{}"]),
    ],
)
def test_pages_hold_each_company_once(session, search, query, templates):
    names = [templates[index % 3].format(index, index) for index in range(45)]
    for index, name in enumerate(names):
        insert_company(session, name, registered_capital=10 ** (index % 4))
    items = search(query)
    assert len(items) > 20
    assert len(items) == len(set(get_names(items)))
    assert {name for name in names if name.startswith("澄川")} <= set(get_names(items))


@pytest.mark.parametrize(("max_frequency", "expected_count"), [(0, 0), (1, 1)])
def test_common_words_are_not_read_as_a_typo(
    session, search, monkeypatch, max_frequency, expected_count
):
    monkeypatch.setattr("diligo.search.query.MAX_RARE_TOKEN_FREQUENCY", max_frequency)
    insert_company(session, "澄川科技管道有限公司")
    insert_company(session, "北岸管理有限公司")
    assert len(search("科技 管理")) == expected_count
