"""The analysis's wording in both languages."""

from collections.abc import Sequence
from decimal import ROUND_HALF_UP, Decimal
from functools import partial
from pathlib import Path

from diligo.companies.money import format_compact_money
from diligo.companies.schemas import Money
from diligo.industry_benchmarks.figures import MONTHS_PER_YEAR, Reference
from diligo.schemas import LocalizedText
from diligo.statements.analysis.figures import parse_period
from diligo.statements.recognition.accounts import ACCOUNTS
from diligo.texts import fill_template

TEXTS_PATH = Path(__file__).with_name("texts.yaml")

compose_text = partial(fill_template, TEXTS_PATH)


def describe_account(reference: Reference) -> LocalizedText:
    account = ACCOUNTS[reference.code]
    label = LocalizedText(**account.label)
    return compose_text(f"prior.{account.kind}", label=label) if reference.is_prior else label


def describe_amount(amount: Decimal, currency: str) -> LocalizedText:
    """An amount in 万 keeps two decimals."""
    if abs(amount) >= 10**4:
        rounded_amount = amount.quantize(Decimal("1e2"), ROUND_HALF_UP)
    else:
        rounded_amount = amount
    return LocalizedText(
        en=format_compact_money(Money(amount=amount, currency=currency), "en"),
        zh=format_compact_money(Money(amount=rounded_amount, currency=currency), "zh"),
    )


def describe_period(period: str) -> LocalizedText:
    year, month_count = parse_period(period)
    key = {1: "january", MONTHS_PER_YEAR: "year"}.get(month_count, "months")
    return compose_text(f"period.{key}", period=period, year=year, month_count=month_count)


def join_texts(texts: Sequence[LocalizedText], separator_key: str = "item") -> LocalizedText:
    separator = compose_text(f"separator.{separator_key}")
    return LocalizedText(
        en=separator.en.join(text.en for text in texts),
        zh=separator.zh.join(text.zh for text in texts),
    )
