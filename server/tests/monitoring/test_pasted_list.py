import pytest

from diligo.monitoring.batch.pasted_list import PastedEntry, parse_pasted_list

NAME = "杭州澄川科技有限公司"
OTHER_NAME = "宁波远岫材料有限公司"
CODE = "91330106MA0000001X"


@pytest.mark.parametrize(
    "text",
    [
        f"{NAME}\r\n\r\n{OTHER_NAME}\r\n",
        f"{NAME}，{OTHER_NAME}。",
        f"{NAME}、{OTHER_NAME}",
        f"{NAME}\u3000{OTHER_NAME}",
        f"\ufeff“{NAME}”；'{OTHER_NAME}\u200b'",
        f"1. {NAME}\n（２）{OTHER_NAME}",
        f"1、{NAME} 2、{OTHER_NAME}",
        f"①{NAME}②{OTHER_NAME}",
        f"1\t{NAME}\t王磊\t5,000,000\n2\t{OTHER_NAME}\t李青\t300万",
        f'序号,企业名称,法人\n1,"{NAME}",王磊\n2,"{OTHER_NAME}",李青',
        f'1\t"{NAME}\n"\n2\t{OTHER_NAME}',
        f"客户名称\n{NAME}\n{OTHER_NAME}",
    ],
)
def test_list_formats_give_the_same_names(text):
    assert parse_pasted_list(text) == [PastedEntry(NAME), PastedEntry(OTHER_NAME)]


@pytest.mark.parametrize(
    "text",
    [
        f"7\t{NAME}\t王磊\t{CODE}",
        f"{CODE.lower()} {NAME}",
        f"{NAME}（９１３３０１０６ＭＡ００００００１Ｘ）",
        f"企业名称：{NAME}，统一社会信用代码：{CODE}",
    ],
)
def test_name_and_code_in_one_row_form_one_entry(text):
    (entry,) = parse_pasted_list(text)

    assert (entry.normalized_name, entry.code) == (NAME, CODE)


def test_header_selects_the_borrower_column():
    text = f"序号\t担保人\t客户名称\t信用代码\n1\t{OTHER_NAME}\t澄川科技\t"

    assert parse_pasted_list(text) == [PastedEntry("澄川科技")]


@pytest.mark.parametrize("name", [f"{NAME} 上海分公司", "Chengchuan Co., Ltd.", "360安全科技公司"])
def test_name_is_not_split_or_trimmed(name):
    assert parse_pasted_list(name) == [PastedEntry(name)]


def test_short_name_in_a_sentence_list_is_kept():
    assert parse_pasted_list(f"{NAME}、远岫材料") == [PastedEntry(NAME), PastedEntry("远岫材料")]


def test_truncated_code_is_kept_as_an_entry():
    assert len(parse_pasted_list(f"1\t{CODE[:-1]}\n91330106000000017")) == 2


def test_header_with_two_columns_is_recognized():
    assert parse_pasted_list(f"客户名称\t担保人\n{NAME}\t{OTHER_NAME}") == [PastedEntry(NAME)]


def test_value_that_reads_as_a_label_does_not_drop_its_row():
    text = f"{NAME}\t企业\n远岫材料\t企业"

    assert parse_pasted_list(text) == [PastedEntry(NAME), PastedEntry("远岫材料")]
