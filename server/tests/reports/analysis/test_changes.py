import pytest

from tests.reports.analysis.builders import create_money


@pytest.mark.parametrize(
    ("item", "day", "expected_keys"),
    [
        ("法定代表人变更", "2025-03-02", {"representative_change"}),
        ("法定代表人变更", "2025-03-01", set()),
        ("财务负责人变更", "2026-01-01", set()),
        ("法定代表人联系电话变更", "2026-01-01", set()),
        ("法定代表人住所变更", "2026-01-01", set()),
        ("法律文书送达地址变更", "2026-01-01", set()),
        ("住所变更", "2026-01-01", {"address_change"}),
        ("电子邮件地址变更", "2026-01-01", set()),
        ("实际控制人变更", "2026-01-01", {"controller_change"}),
        ("投资人变更", "2026-01-01", {"shareholder_change"}),
    ],
)
def test_changes_of_the_last_year_are_findings(add_record, get_findings, item, day, expected_keys):
    add_record("change_history", change_item=item, changed_on=day)

    assert set(get_findings()) - {"coverage_gaps"} == expected_keys


def test_a_former_representative_shows_a_change(add_record, get_findings):
    add_record("former_legal_representatives", representative="顾青", term_ended_on="2025-12-01")

    assert "顾青 is no longer" in get_findings()["representative_exit"].text.en


@pytest.mark.parametrize(("after", "is_expected"), [("50.01", True), ("50", False)])
def test_a_stake_that_passes_half_changes_control(add_record, get_findings, after, is_expected):
    add_record("equity_changes", ratio_before="0", ratio_after=after, changed_on="2026-01-01")

    assert ("majority_change" in get_findings()) == is_expected


@pytest.mark.parametrize(
    ("before", "after", "expected_keys"),
    [
        ("2,000万元", "500万元人民币（-75%）", {"capital_reduction"}),
        ("2亿元", "5000万元", {"capital_reduction"}),
        ("2000", "500", {"capital_change"}),
        ("5000万元", "2亿元", set()),
        ("700万元", "200万美元", {"capital_change"}),
        ("5000", "1000万元", {"capital_change"}),
    ],
)
def test_capital_is_compared_only_in_known_units(
    add_record, get_findings, before, after, expected_keys
):
    add_record(
        "change_history",
        change_item="注册资本变更",
        value_before=before,
        value_after=after,
        changed_on="2025-01-01",
    )

    assert set(get_findings()) - {"coverage_gaps"} == expected_keys


def test_a_reduction_notice_states_both_amounts(add_record, get_findings):
    add_record(
        "capital_reduction_notices",
        capital_before=create_money(5_000_000),
        capital_after=create_money(1_000_000),
        published_on="2026-01-01",
    )

    assert "由500万元减至100万元" in get_findings()["capital_reduction_notice"].text.zh


def test_a_change_to_the_same_value_is_no_finding(add_record, get_findings):
    add_record(
        "change_history",
        change_item="法定代表人变更",
        value_before="顾青",
        value_after="顾青",
        changed_on="2026-01-01",
    )

    assert "representative_change" not in get_findings()


def test_a_transfer_without_both_stakes_is_one_shareholder_change(add_record, get_findings):
    add_record("equity_changes", ratio_after="80", changed_on="2026-01-01")
    add_record("equity_changes", ratio_before="80", changed_on="2026-01-01")

    assert get_findings()["shareholder_change"].record_count == 1
