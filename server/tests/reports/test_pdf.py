import re
from decimal import Decimal
from string import Formatter

import pytest

from diligo.companies.catalogue import get_catalogue
from diligo.companies.models import RemovalReason
from diligo.companies.schemas import Money
from diligo.reports.content.translations import Translator, load_texts
from diligo.reports.pdf.typography import TextStyle, measure_text, wrap_text
from tests.factories import (
    cover_company,
    get_source,
    insert_company,
    insert_record,
    insert_records,
    remove_record,
)


@pytest.mark.parametrize(
    ("language", "expected_texts"),
    [
        ("en", ["Due-diligence report", "High risk", "Contents", "What was not checked"]),
        ("zh", ["企业尽职调查报告", "高风险", "目录", "未核查事项"]),
    ],
)
def test_the_pdf_has_cover_summary_contents_and_gaps(
    session, company, read_pages, language, expected_texts
):
    insert_record(session, company, "dishonest_debtors")

    cover, summary, contents, *body = read_pages(language=language)

    for text, page in zip(expected_texts, [cover, summary, contents, " ".join(body)], strict=True):
        assert text in page


def test_the_contents_name_the_page_of_a_heading(session, company, read_pages):
    insert_records(session, company, "enforcements", 90)
    insert_records(session, company, "patents", 2)

    pages = read_pages()

    page_number = int(re.search(r"Patents (\d+)", pages[2])[1])
    assert "Patents 2 or more Source" in pages[page_number - 1]


def test_pages_are_numbered(read_pages):
    pages = read_pages()

    assert f"2 / {len(pages)}" in pages[1]


def test_the_summary_counts_cases_by_role(session, company, read_pages):
    insert_records(session, company, "litigation", 2, role="被告")
    insert_record(session, company, "litigation", role="原告")

    assert "defendant in 2, plaintiff in 1" in read_pages()[1]


def test_an_unchecked_company_never_reads_as_clean(read_pages):
    text = " ".join(read_pages(groups=["risk"]))

    assert "Incomplete data" in text
    assert "No records found" not in text
    assert "No red flags" not in text


def test_a_checked_dimension_reads_no_records_found(session, company, read_pages):
    cover_company(session, company)

    assert "Litigation No records found" in " ".join(read_pages())


def test_a_shortened_list_states_its_total(session, company, read_pages):
    insert_records(session, company, "enforcements", 130)

    assert "the first 100 of 130 records" in " ".join(read_pages())


def test_a_record_from_another_source_names_it(session, company, read_pages):
    record, *_ = insert_records(session, company, "enforcements", 3)
    record.source_id = get_source(session, "Court feed").id
    session.commit()

    assert "Source: Court feed, as of" in " ".join(read_pages())


def test_a_vanished_record_reads_no_longer_published(session, company, read_pages):
    record = insert_record(session, company, "dishonest_debtors")
    remove_record(session, record, RemovalReason.UNPUBLISHED)

    assert "No longer published" in " ".join(read_pages())


@pytest.mark.parametrize("record_count", [1, 2])
def test_a_cell_longer_than_a_page_is_complete(session, company, read_pages, record_count):
    insert_records(session, company, "dishonest_debtors", record_count, conduct="拒不履行。" * 2000)

    assert "".join(read_pages()).count("拒") == 2000 * record_count


@pytest.mark.parametrize(
    ("value", "expected_text"),
    [
        ("<b>A & B</b> <img src='x'/> {0}", "<b>A & B</b> <img src='x'/> {0}"),
        ("𠮷野家", "[U+20BB7]野家"),
        ("A\x00\u200bB\tC", "AB C"),
    ],
)
def test_record_text_is_drawn_as_text(session, company, read_pages, value, expected_text):
    insert_record(session, company, "enforcements", court=value)

    assert expected_text in " ".join(read_pages())


def test_the_longest_name_and_every_red_flag_fit_one_summary_page(session, read_pages):
    company = insert_company(session, name="长" * 200, status_text="吊销")
    for key, dimension in get_catalogue().items():
        if dimension.red_flag_level:
            insert_record(session, company, key)

    pages = read_pages(companyCode=company.credit_code)

    assert pages[0].count("长") == 200
    assert "Key facts" in pages[1]
    assert "Contents" in pages[2]


def test_wrapping_keeps_words_whole_and_punctuation_off_line_starts():
    style = TextStyle(10)

    lines = wrap_text("被执行人（甲方），未履行。Enforcement court ruling" * 5, style, 70)

    assert all(measure_text(line, style) <= 70 and line[0] not in "，。）" for line in lines)
    assert sum("Enforcement" in line for line in lines) == 5


@pytest.mark.parametrize(
    ("language", "amount", "currency", "expected_text"),
    [
        ("en", "86000000", "CNY", "¥86.0M"),
        ("zh", "86000000", "CNY", "8,600万元"),
        ("zh", "3500000", "USD", "350万美元"),
        ("en", "-1200.5", "CNY", "-¥1,200.50"),
        ("en", "900", "SGD", "SGD 900"),
    ],
)
def test_money_keeps_its_currency(language, amount, currency, expected_text):
    money = Money(amount=Decimal(amount), currency=currency)

    assert Translator(language).format_compact_money(money) == expected_text


def test_both_languages_use_the_same_placeholders():
    def get_placeholders(template):
        return {name for _, name, _, _ in Formatter().parse(template) if name}

    for key, text in load_texts().items():
        assert get_placeholders(text.en) == get_placeholders(text.zh), key


def test_a_company_without_checked_inputs_has_no_score(read_pages):
    summary = read_pages()[1]

    assert "– 0 Risk score 100" in summary
    assert "Risk score –" in summary


def test_a_restriction_that_vanished_is_not_called_lifted(session, company, read_pages):
    record = insert_record(session, company, "consumption_restrictions")
    remove_record(session, record, RemovalReason.UNPUBLISHED)

    text = " ".join(read_pages())

    assert "Removal noticed on" in text
    assert "Lifted" not in text
