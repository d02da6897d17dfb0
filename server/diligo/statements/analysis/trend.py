"""The user's comparable statements of one company, across years."""

from collections import defaultdict
from typing import Literal, NamedTuple

from sqlmodel import Session, col, select

from diligo.industry_benchmarks.figures import Figures
from diligo.industry_benchmarks.ratios import calculate_ratio, calculate_reliable_values
from diligo.industry_benchmarks.schemas import RatioKey
from diligo.schemas import LocalizedText
from diligo.statements.analysis.figures import build_figures, parse_period
from diligo.statements.analysis.phrases import compose_text, describe_period, join_texts
from diligo.statements.analysis.schemas import Trend, TrendExclusion, TrendPoint
from diligo.statements.models import LineItem, Statement
from diligo.statements.schemas import StatementState


class TrendEntry(NamedTuple):
    statement_id: str
    period: str
    figures: Figures


def build_trend(session: Session, statement: Statement, period: str, figures: Figures) -> Trend:
    """Of several statements for one year, statement is used, else the one edited last."""
    other_statements = session.exec(
        select(Statement.id, Statement.period, Statement.currency)
        .where(
            Statement.user_id == statement.user_id,
            Statement.company_code == statement.company_code,
            Statement.state == StatementState.ANALYSED,
            Statement.id != statement.id,
        )
        .order_by(col(Statement.updated_at).desc(), col(Statement.id).desc())
    )
    years = {parse_period(period)[0]}
    periods_by_id, exclusions = {}, []
    for other_id, other_period, currency in other_statements:
        if other_period is None:
            continue
        year, month_count = parse_period(other_period)
        reason: Literal["other_currency", "other_period_type", "duplicate_period"]
        if currency != statement.currency:
            reason = "other_currency"
        elif month_count != figures.month_count:
            reason = "other_period_type"
        elif year in years:
            reason = "duplicate_period"
        else:
            years.add(year)
            periods_by_id[other_id] = other_period
            continue
        exclusions.append(TrendExclusion(statement_id=other_id, period=other_period, reason=reason))

    entries = [TrendEntry(statement.id, period, figures), *_load_entries(session, periods_by_id)]
    entries.sort(key=lambda entry: entry.period)
    return Trend(
        points=[_build_point(*entry) for entry in entries],
        exclusions=exclusions,
        note=_compose_note(entries, exclusions),
    )


def _load_entries(session: Session, periods_by_id: dict[str, str]) -> list[TrendEntry]:
    items_by_id = defaultdict(list)
    query = select(LineItem).where(col(LineItem.statement_id).in_(periods_by_id))
    for item in session.exec(query):
        items_by_id[item.statement_id].append(item)
    return [
        TrendEntry(statement_id, period, build_figures(items_by_id[statement_id], period))
        for statement_id, period in periods_by_id.items()
    ]


def _build_point(statement_id: str, period: str, figures: Figures) -> TrendPoint:
    return TrendPoint(
        statement_id=statement_id,
        period=period,
        revenue=figures.values.get("revenue"),
        net_profit=figures.values.get("net_profit"),
        total_assets=figures.values.get("total_assets"),
        operating_cash_flow=figures.values.get("operating_cash_flow"),
        ratios={key.value: value for key, value in calculate_reliable_values(figures).items()},
    )


def _compose_note(
    entries: list[TrendEntry], exclusions: list[TrendExclusion]
) -> LocalizedText | None:
    sentences = []
    closing_periods = [
        describe_period(entry.period)
        for entry in entries
        if any("closing_balance" in calculate_ratio(key, entry.figures).notes for key in RatioKey)
    ]
    if closing_periods and len(entries) > 1:
        sentences.append(compose_text("trend.closing_balance", periods=join_texts(closing_periods)))
    excluded_periods = [
        compose_text(f"trend.{reason}", period=describe_period(period))
        for period, reason in sorted({(item.period, item.reason) for item in exclusions})
    ]
    if excluded_periods:
        sentences.append(compose_text("trend.exclusions", items=join_texts(excluded_periods)))
    return join_texts(sentences, "sentence") if sentences else None
