from tests.reports.analysis.builders import create_money

OTHER_NAME = "宁波远泽贸易有限公司"


def test_a_stake_frozen_twice_counts_once(company, add_record, get_findings):
    for amount in (2_000_000, 1_500_000):
        add_record(
            "equity_freezes",
            holder="沈知远",
            target_company=company.name,
            amount=create_money(amount),
        )

    finding = get_findings()["frozen_equity"]

    assert "¥2.0M (40% of registered capital)" in finding.text.en
    assert (finding.severity, finding.record_count) == ("high", 2)


def test_frozen_holdings_are_not_compared_with_own_capital(company, add_record, get_findings):
    add_record(
        "equity_freezes", holder=company.name, target_company=OTHER_NAME, amount=create_money(900)
    )

    assert "registered capital" not in get_findings()["frozen_holdings"].text.en


def test_pledges_are_split_by_whose_equity_they_are(company, add_record, get_findings):
    add_record("equity_pledges", pledgor="沈知远", target_company=company.name)
    add_record("equity_pledges", 2, pledgor=company.name, target_company=OTHER_NAME)
    add_record("equity_pledges", 4, pledgee=company.name, target_company=OTHER_NAME)

    findings = get_findings()

    assert [findings[key].record_count for key in ("pledged_equity", "pledged_holdings")] == [1, 2]


def test_a_stock_pledge_states_its_market_value(add_record, get_findings):
    add_record("stock_pledges", market_value=create_money(3_000_000))

    assert "market value of ¥3.0M" in get_findings()["stock_pledges"].text.en


def test_a_mortgage_in_the_companys_favor_is_no_finding(company, add_record, get_findings):
    add_record("chattel_mortgages", mortgagee=company.name)
    add_record("land_mortgages", mortgagee=OTHER_NAME)

    assert set(get_findings()) == {"land_mortgages", "coverage_gaps"}


def test_guarantees_received_are_not_added(company, add_record, get_findings):
    add_record("external_guarantees", guaranteed_party=OTHER_NAME, amount=create_money(2_000_000))
    add_record("external_guarantees", guaranteed_party=company.name, amount=create_money(7_000_000))

    finding = get_findings()["guarantees"]

    assert f"¥2.0M (40% of registered capital), given for {OTHER_NAME}" in finding.text.en
    assert finding.severity == "medium"
