"""The result of analysing a statement. Amounts are in whole units of the currency."""

from decimal import Decimal
from typing import Literal

from diligo.industry_benchmarks.schemas import (
    Benchmark,
    QuartilePosition,
    RatioFormat,
    RatioKey,
    RatioNote,
    UnavailableReason,
)
from diligo.schemas import ApiModel, LocalizedText


class AnalysedItem(ApiModel):
    code: str
    label: LocalizedText
    value: Decimal | None
    prior_value: Decimal | None
    # typed: entered or changed by the user. confirmed: read with low confidence, then confirmed.
    origin: Literal["recognized", "confirmed", "typed"]


class Operand(ApiModel):
    # The placeholder's name in expression.
    key: str
    label: LocalizedText
    # None when the statement lacks it.
    value: Decimal | None


class Ratio(ApiModel):
    key: RatioKey
    label: LocalizedText
    format: RatioFormat
    is_higher_better: bool
    # Truncated to 8 decimals. None means "n/a", and unavailable_reason says why.
    value: Decimal | None
    unavailable_reason: UnavailableReason | None
    # The definition in words.
    formula: LocalizedText
    # The calculation with operand placeholders, such as "{current_assets} ÷ {current_liabilities}".
    expression: str
    operands: list[Operand]
    notes: list[RatioNote]
    # An operand is implausible. The ratio then has no position.
    is_unreliable: bool
    # unavailable_reason, is_unreliable and notes as sentences.
    remarks: list[LocalizedText]
    benchmark: Benchmark | None
    position: QuartilePosition | None


class BalanceCheck(ApiModel):
    # unknown: total assets, total liabilities or total equity is missing.
    state: Literal["balanced", "unbalanced", "unknown"]
    # Total assets less liabilities and equity.
    difference: Decimal | None


class WarningSign(ApiModel):
    # Unique in a result.
    key: str
    severity: Literal["high", "medium"]
    title: LocalizedText
    text: LocalizedText
    # What to ask for or check.
    advice: LocalizedText


class TrendPoint(ApiModel):
    statement_id: str
    period: str
    revenue: Decimal | None
    net_profit: Decimal | None
    total_assets: Decimal | None
    operating_cash_flow: Decimal | None
    # By RatioKey, without unavailable and unreliable ratios.
    ratios: dict[str, Decimal]


class TrendExclusion(ApiModel):
    statement_id: str
    period: str
    reason: Literal["other_currency", "other_period_type", "duplicate_period"]


class Trend(ApiModel):
    # The user's analysed statements of the same company, currency and part of the year,
    # oldest first. It includes this statement.
    points: list[TrendPoint]
    exclusions: list[TrendExclusion]
    # The exclusions, and the periods whose ratios use closing balances, in words.
    note: LocalizedText | None


class Analysis(ApiModel):
    statement_id: str
    company_code: str
    company_name: str
    industry: LocalizedText | None
    period: str
    # The months that the income and cash-flow items cover.
    month_count: int
    currency: str
    items: list[AnalysedItem]
    balance_check: BalanceCheck
    ratios: list[Ratio]
    # Most severe first. The balance check is not among them.
    warning_signs: list[WarningSign]
    # The warning signs that missing items kept from being checked, in words.
    unchecked_note: LocalizedText | None
    trend: Trend
