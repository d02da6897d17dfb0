"""What a credit officer would question in a statement."""

from collections.abc import Callable
from decimal import Decimal
from typing import Literal, NamedTuple

from diligo.industry_benchmarks.figures import Figures, Implausibility, Reference
from diligo.industry_benchmarks.ratios import format_ratio
from diligo.schemas import LocalizedText
from diligo.statements.analysis.phrases import (
    compose_text,
    describe_account,
    describe_amount,
    join_texts,
)
from diligo.statements.analysis.schemas import WarningSign

MIN_CASH_FLOW_COVER = Decimal("0.5")
MAX_RECEIVABLE_GROWTH_GAP = Decimal("0.2")
MAX_OTHER_RECEIVABLES_SHARE = Decimal("0.1")


class Rule(NamedTuple):
    key: str
    severity: Literal["high", "medium"]
    references: tuple[Reference, ...]
    # Takes the amounts of references. Returns None if they cannot be compared.
    is_met: Callable[..., bool | None]


def _is_outgrowing(
    receivables: Decimal, prior_receivables: Decimal, revenue: Decimal, prior_revenue: Decimal
) -> bool | None:
    if prior_receivables <= 0 or prior_revenue <= 0:
        return None
    growth_gap = receivables / prior_receivables - revenue / prior_revenue
    return receivables > prior_receivables and growth_gap >= MAX_RECEIVABLE_GROWTH_GAP


RULES = (
    Rule("negative_equity", "high", (Reference("total_equity"),), lambda equity: equity < 0),
    Rule("net_loss", "medium", (Reference("net_profit"),), lambda profit: profit < 0),
    Rule(
        "profit_without_cash_flow",
        "medium",
        (Reference("net_profit"), Reference("operating_cash_flow")),
        lambda profit, cash_flow: profit > 0 and cash_flow < profit * MIN_CASH_FLOW_COVER,
    ),
    Rule(
        "receivables_outgrowing_revenue",
        "medium",
        (
            Reference("accounts_receivable"),
            Reference("accounts_receivable", is_prior=True),
            Reference("revenue"),
            Reference("revenue", is_prior=True),
        ),
        _is_outgrowing,
    ),
    Rule(
        "working_capital_deficit",
        "medium",
        (Reference("current_assets"), Reference("current_liabilities")),
        lambda assets, liabilities: assets < liabilities,
    ),
    Rule(
        "large_other_receivables",
        "medium",
        (Reference("other_receivables"), Reference("total_assets")),
        lambda receivables, assets: receivables >= assets * MAX_OTHER_RECEIVABLES_SHARE > 0,
    ),
)


def find_warning_signs(
    figures: Figures, currency: str
) -> tuple[list[WarningSign], LocalizedText | None]:
    """Return the signs, most severe first, and a note on the rules that could not be applied."""
    signs: list[WarningSign] = []
    unchecked_titles = []
    for rule in RULES:
        is_met = _apply_rule(rule, figures)
        if is_met is None:
            unchecked_titles.append(compose_text(f"{rule.key}.title"))
        elif is_met:
            signs.append(_describe_rule(rule, figures, currency))
    # A negative amount often explains why another exceeds their subtotal, so it comes first.
    signs += [
        _describe_implausibility(implausibility, figures, currency)
        for implausibility in sorted(figures.implausibilities, key=lambda item: bool(item.subtotal))
    ]
    signs.sort(key=lambda sign: sign.severity != "high")
    if not unchecked_titles:
        return signs, None
    return signs, compose_text("unchecked", items=join_texts(unchecked_titles, "clause"))


def _apply_rule(rule: Rule, figures: Figures) -> bool | None:
    amounts = [figures.get_amount(reference) for reference in rule.references]
    # In an interim period, a balance's prior value and a flow's belong to different dates.
    has_unlike_periods = figures.is_interim and any(item.is_prior for item in rule.references)
    return None if None in amounts or has_unlike_periods else rule.is_met(*amounts)


def _describe_rule(rule: Rule, figures: Figures, currency: str) -> WarningSign:
    values: dict[str, object] = {}
    for reference in rule.references:
        values[reference.key] = _describe_reference(reference, figures, currency)
        if reference.is_prior:
            growth = figures.values[reference.code] / figures.prior_values[reference.code] - 1
            values[f"{reference.code}_growth"] = format_ratio(growth, "percent")
    return WarningSign(
        key=rule.key,
        severity=rule.severity,
        title=compose_text(f"{rule.key}.title"),
        text=compose_text(f"{rule.key}.text", **values),
        advice=compose_text(f"{rule.key}.advice"),
    )


def _describe_implausibility(
    implausibility: Implausibility, figures: Figures, currency: str
) -> WarningSign:
    amount, subtotal = implausibility
    key = "above_subtotal" if subtotal else "negative_amount"
    values = {
        "label": describe_account(amount),
        "amount": _describe_reference(amount, figures, currency),
    }
    if subtotal:
        values["subtotal_label"] = describe_account(subtotal)
        values["subtotal"] = _describe_reference(subtotal, figures, currency)
    return WarningSign(
        key=f"{key}.{amount.key}",
        severity="medium" if amount.is_prior else "high",
        title=compose_text(f"{key}.title", **values),
        text=compose_text(f"{key}.text", **values),
        advice=compose_text(f"{key}.advice"),
    )


def _describe_reference(reference: Reference, figures: Figures, currency: str) -> LocalizedText:
    amounts = figures.prior_values if reference.is_prior else figures.values
    return describe_amount(amounts[reference.code], currency)
