"""Rules about the figures that the company has disclosed."""

from datetime import date

from diligo.companies.risk_counts import subtract_years
from diligo.reports.analysis.amounts import sum_amounts
from diligo.reports.analysis.evidence import Evidence, Fact
from diligo.reports.analysis.observations import Observations, cite_facts
from diligo.reports.analysis.phrases import format_percentage

HIGH_DEBT_PERCENTAGE = 85
WINDOW_YEARS = 3


def find_high_leverage(evidence: Evidence) -> Observations:
    statement = _find_latest_statement(evidence, "total_assets", "total_liabilities")
    if statement is None:
        return
    day, fact = statement
    assets, liabilities = fact.get_money("total_assets"), sum_amounts([fact], "total_liabilities")
    if assets is None or assets.amount <= 0:
        if liabilities.sums[0].amount > 0:
            yield from cite_facts(
                "no_assets", "high", [fact], day=day, assets=assets, debt=liabilities.sums[0]
            )
        return
    percentage = liabilities.get_percentage(assets)
    # Banks and insurers, section J, normally exceed HIGH_DEBT_PERCENTAGE.
    is_financial = (evidence.profile.industry_code or "").startswith("J")
    if percentage and (
        percentage > 100 or (percentage >= HIGH_DEBT_PERCENTAGE and not is_financial)
    ):
        yield from cite_facts(
            "high_leverage",
            "high" if percentage > 100 else "medium",
            [fact],
            day=day,
            assets=assets,
            percentage=format_percentage(percentage),
        )


def find_net_loss(evidence: Evidence) -> Observations:
    statement = _find_latest_statement(evidence, "net_profit")
    if statement is None:
        return
    day, fact = statement
    if (profit := fact.get_money("net_profit")) and profit.amount < 0:
        loss = profit.model_copy(update={"amount": -profit.amount})
        yield from cite_facts("net_loss", "medium", [fact], day=day, loss=loss)


def _find_latest_statement(evidence: Evidence, *fields: str) -> tuple[date, Fact] | None:
    """Return the period end and the record of the latest statement that has all of fields."""
    statements = [
        (period_end, fact)
        for fact in evidence.get_facts("financial_summaries", "annual_reports")
        if (period_end := _get_period_end(fact))
        and all(field in fact.payload for field in fields)
        and period_end >= subtract_years(evidence.today, WINDOW_YEARS)
    ]
    return max(statements, key=lambda statement: statement[0], default=None)


def _get_period_end(fact: Fact) -> date | None:
    year = fact.payload.get("report_year", 0)
    return (
        date(year, 12, 31)
        if date.min.year <= year <= date.max.year
        else fact.get_date("period_end")
    )
