from threading import Thread

import pytest

from diligo.search import pinyin
from diligo.search.pinyin import get_syllables
from tests.factories import insert_company
from tests.search.results import format_match, get_names


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("长沙长岳琴行", "chang sha chang yue qin hang"),
        ("厦门快乐旅行有限公司", "xia men kuai le lv xing you xian gong si"),
        ("西藏ab3乐器", "xi zang a b 3 yue qi"),
        ("蚌埠重工会计", "beng bu zhong gong kuai ji"),
    ],
)
def test_polyphone_is_read_by_its_phrase(text, expected):
    assert get_syllables(text) == expected.split()


def test_a_second_thread_waits_while_the_readings_load(monkeypatch):
    second_thread = Thread(target=get_syllables, args=["银行"])
    loaded_readings = []

    def load_with_second_thread(readings):
        loaded_readings.append(readings)
        if len(loaded_readings) == 1:
            second_thread.start()
            # Times out while the second thread is blocked.
            second_thread.join(timeout=0.2)

    get_syllables("银行")
    pinyin._load_phrase_bigrams.cache_clear()
    monkeypatch.setattr(pinyin, "load_single_dict", load_with_second_thread)

    get_syllables("银行")
    second_thread.join()

    assert len(loaded_readings) == 1


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("cqcjyh", "[重庆澄江银行]"),
        ("chongqingchengjiangyinhang", "[重庆澄江银行]"),
        ("CJYH", "重庆[澄江银行]"),
        ("Cheng Jiang y", "重庆[澄江银]行"),
    ],
)
def test_pinyin_matches_by_prefix_with_or_without_the_region(session, search, query, expected):
    insert_company(session, "重庆澄江银行")
    assert list(map(format_match, search(query))) == [("pinyin", expected)]


@pytest.mark.parametrize("query", ["zqcjyx", "jyh", "yinhang"])
def test_other_reading_or_inner_syllables_match_nothing(session, search, query):
    insert_company(session, "重庆澄江银行")
    assert search(query) == []


@pytest.mark.parametrize("query", ["szcc", "szscc", "shenzhenchengchuan"])
def test_region_suffix_is_optional(session, search, query):
    insert_company(session, "深圳市澄川科技有限公司")
    assert list(map(format_match, search(query))) == [("pinyin", "[深圳市澄川]科技有限公司")]


def test_brand_character_is_not_skipped_like_a_region_suffix(session, search):
    insert_company(session, "深圳盛澄川科技有限公司")
    assert search("szcc") == []


def test_latin_name_precedes_pinyin(session, search):
    insert_company(session, "澄川科技有限公司", registered_capital=10**9)
    insert_company(session, "CCK光电有限公司")
    assert get_names(search("cck")) == ["CCK光电有限公司", "澄川科技有限公司"]


@pytest.mark.parametrize("query", ["dingshengmaoyi", "dingchengmaoyi", "dsmy", "dcmy"])
def test_polyphone_matches_in_either_reading(session, search, query):
    insert_company(session, "杭州鼎晟贸易有限公司")
    assert list(map(format_match, search(query))) == [("pinyin", "杭州[鼎晟贸易]有限公司")]


def test_other_reading_does_not_match_a_homophone(session, search):
    insert_company(session, "杭州鼎盛贸易有限公司")
    assert search("dingchengmaoyi") == []
