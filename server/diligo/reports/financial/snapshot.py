"""A financial report's snapshot and its summary."""

from datetime import datetime

from sqlmodel import Session

from diligo.errors import InvalidInputError
from diligo.industry_benchmarks.ratios import format_ratio
from diligo.industry_benchmarks.schemas import QuartilePosition, RatioKey
from diligo.reports.content.translations import Translator
from diligo.reports.schemas import FinancialSnapshot
from diligo.schemas import LocalizedText
from diligo.statements.analysis.phrases import describe_amount, describe_period
from diligo.statements.analysis.schemas import Analysis
from diligo.statements.analysis.service import load_analysis

SUMMARY_CODES = ("revenue", "net_profit", "total_assets")
EXTREME_POSITIONS: tuple[QuartilePosition, ...] = ("top_quartile", "bottom_quartile")


def build_financial_snapshot(
    session: Session, user_id: str, statement_id: str, company_code: str, now: datetime
) -> FinancialSnapshot:
    analysis = load_analysis(session, user_id, statement_id)
    if analysis.company_code != company_code:
        raise InvalidInputError("company_mismatch", "statementId belongs to another companyCode")
    summary = LocalizedText(
        en=_compose_summary(analysis, Translator("en")),
        zh=_compose_summary(analysis, Translator("zh")),
    )
    return FinancialSnapshot(generated_at=now, summary=summary, analysis=analysis)


def describe_balance(analysis: Analysis, translator: Translator) -> str:
    difference = analysis.balance_check.difference
    amount = difference and translator.get_label(
        describe_amount(abs(difference), analysis.currency)
    )
    return translator.get_text(f"financial.balance.{analysis.balance_check.state}", amount=amount)


def _compose_summary(analysis: Analysis, translator: Translator) -> str:
    sentences = [
        *_describe_figures(analysis, translator),
        *_describe_positions(analysis, translator),
    ]
    if analysis.balance_check.state != "balanced":
        sentences.append(describe_balance(analysis, translator))
    if titles := [translator.get_label(sign.title) for sign in analysis.warning_signs]:
        items = translator.get_text("separator.clause").join(titles)
        sentences.append(translator.get_text("financial.summary.signs", items=items))
    else:
        sentences.append(describe_no_signs(analysis, translator))
    return translator.join_sentences(sentences)


def describe_no_signs(analysis: Analysis, translator: Translator) -> str:
    key = "some_unchecked" if analysis.unchecked_note else "no_signs"
    return translator.get_text(f"financial.summary.{key}")


def _describe_figures(analysis: Analysis, translator: Translator) -> list[str]:
    values = {item.code: item.value for item in analysis.items}
    figures = [
        translator.get_text(
            f"financial.summary.{code}",
            value=translator.get_label(describe_amount(value, analysis.currency)),
        )
        for code in SUMMARY_CODES
        if (value := values.get(code)) is not None
    ]
    debt_ratio = next(ratio for ratio in analysis.ratios if ratio.key == RatioKey.DEBT_RATIO)
    if debt_ratio.value is not None and not debt_ratio.is_unreliable:
        text = format_ratio(debt_ratio.value, debt_ratio.format)
        figures.append(translator.get_text("financial.summary.debt_ratio", value=text))
    if not figures:
        return []
    items = translator.get_text("financial.separator").join(figures)
    period = translator.get_label(describe_period(analysis.period))
    return [translator.get_text("financial.summary.figures", period=period, items=items)]


def _describe_positions(analysis: Analysis, translator: Translator) -> list[str]:
    positions = [ratio.position for ratio in analysis.ratios if ratio.position]
    if not positions:
        return [translator.get_text("financial.summary.not_ranked")]
    sentences = [
        translator.get_text(
            "financial.summary.ranked",
            count=len(positions),
            better_count=sum(item in ("top_quartile", "better_than_median") for item in positions),
        )
    ]
    for position in EXTREME_POSITIONS:
        labels = [
            translator.get_label(ratio.label)
            for ratio in analysis.ratios
            if ratio.position == position
        ]
        if labels:
            items = translator.join_items(labels)
            sentences.append(translator.get_text(f"financial.summary.{position}", items=items))
    return sentences
