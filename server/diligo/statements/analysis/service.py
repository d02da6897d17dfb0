"""Analyses a statement. The result is computed on each request. The caller commits."""

from collections.abc import Sequence
from typing import Literal

from sqlmodel import Session

from diligo.companies.service import get_company
from diligo.errors import ConflictError
from diligo.industry_benchmarks.figures import Reference
from diligo.industry_benchmarks.service import find_benchmarks, find_industries
from diligo.statements.analysis.figures import build_figures, check_balance, parse_period
from diligo.statements.analysis.phrases import describe_account
from diligo.statements.analysis.ratios import describe_ratios
from diligo.statements.analysis.schemas import AnalysedItem, Analysis
from diligo.statements.analysis.trend import build_trend
from diligo.statements.analysis.warning_signs import find_warning_signs
from diligo.statements.models import LineItem, Statement
from diligo.statements.recognition.accounts import ACCOUNTS
from diligo.statements.schemas import StatementSource, StatementState
from diligo.statements.service import get_user_statement, load_line_items


def run_analysis(session: Session, user_id: str, statement_id: str) -> Analysis:
    statement = get_user_statement(session, user_id, statement_id, for_update=True)
    if statement.state not in (StatementState.REVIEW, StatementState.ANALYSED):
        raise ConflictError("statement_not_ready", f"state is {statement.state}, not review")
    items = load_line_items(session, statement.id)
    if codes := [item.code for item in items if item.needs_confirmation]:
        raise ConflictError("items_unconfirmed", f"Unconfirmed line items: {', '.join(codes)}")
    if all(item.value is None for item in items):
        raise ConflictError("statement_empty", "No line item has a value")
    analysis = _build_analysis(session, statement, items)
    statement.state = StatementState.ANALYSED
    return analysis


def load_analysis(session: Session, user_id: str, statement_id: str) -> Analysis:
    # The lock keeps an edit from committing between the state's check and the items' read.
    statement = get_user_statement(session, user_id, statement_id, for_update=True)
    if statement.state != StatementState.ANALYSED:
        raise ConflictError("statement_not_analysed", f"state is {statement.state}, not analysed")
    return _build_analysis(session, statement, load_line_items(session, statement.id))


def _build_analysis(session: Session, statement: Statement, items: Sequence[LineItem]) -> Analysis:
    period = statement.period
    if period is None:
        raise ConflictError("period_required", "The statement has no period")
    company = get_company(session, statement.company_code)
    figures = build_figures(items, period)
    benchmarks = find_benchmarks(session, company.industry_code, parse_period(period)[0])
    warning_signs, unchecked_note = find_warning_signs(figures, statement.currency)
    items_by_code = {item.code: item for item in items}
    return Analysis(
        statement_id=statement.id,
        company_code=company.credit_code,
        company_name=company.name,
        industry=next(iter(find_industries(company.industry_code).values()), None),
        period=period,
        month_count=figures.month_count,
        currency=statement.currency,
        items=[
            _describe_item(items_by_code[code], statement.source)
            for code in ACCOUNTS
            if code in items_by_code
        ],
        balance_check=check_balance(figures),
        ratios=describe_ratios(figures, benchmarks),
        warning_signs=warning_signs,
        unchecked_note=unchecked_note,
        trend=build_trend(session, statement, period, figures),
    )


def _describe_item(item: LineItem, source: StatementSource) -> AnalysedItem:
    origin: Literal["recognized", "confirmed", "typed"] = "recognized"
    if item.edited or source == StatementSource.MANUAL:
        origin = "typed"
    elif item.confirmed:
        origin = "confirmed"
    return AnalysedItem(
        code=item.code,
        label=describe_account(Reference(item.code)),
        value=item.value,
        prior_value=item.prior_value,
        origin=origin,
    )
