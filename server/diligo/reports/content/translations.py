"""The report's text, from texts.yaml, and its values, in one language."""

from collections.abc import Iterable
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal
from functools import cache
from pathlib import Path

import yaml

from diligo.companies.schemas import Money
from diligo.reports.document import UNKNOWN_VALUE, Text, Tone
from diligo.reports.schemas import FindingSeverity
from diligo.schemas import Language, LocalizedText

TEXT_PATHS = [Path(__file__).parent / name for name in ("texts.yaml", "analysis_texts.yaml")]
SEVERITY_TONES: dict[FindingSeverity, Tone] = {
    "high": "high",
    "medium": "medium",
    "low": "muted",
    "favorable": "low",
}
STAKE_PRECISION = Decimal("0.0001")


@cache
def load_texts() -> dict[str, LocalizedText]:
    return {
        key: LocalizedText(**entry)
        for path in TEXT_PATHS
        for key, entry in yaml.load(path.read_bytes(), yaml.CSafeLoader).items()
    }


@dataclass(frozen=True)
class Translator:
    language: Language

    def get_text(self, key: str, **values: object) -> str:
        return self.get_label(load_texts()[key]).format(**values)

    def get_label(self, label: LocalizedText) -> str:
        return label.get_text(self.language)

    def join_items(self, items: Iterable[str]) -> str:
        return self.get_text("separator.item").join(items)

    def join_sentences(self, sentences: Iterable[str]) -> str:
        return self.get_text("separator.sentence").join(sentences)

    def describe_severity(self, severity: FindingSeverity) -> Text:
        return Text(self.get_text(f"severity.{severity}"), SEVERITY_TONES[severity], is_bold=True)

    def format_stake(self, percent: Decimal | None) -> str:
        """Keep four decimals, so that 24.999% does not read as the 25% threshold."""
        if percent is None:
            return UNKNOWN_VALUE
        return f"{percent.quantize(STAKE_PRECISION, ROUND_HALF_UP).normalize():f}%"

    def format_money(self, money: Money) -> str:
        """Return the exact amount, such as ¥2,380,000.50."""
        is_whole = money.amount == money.amount.to_integral_value()
        return self._add_currency(f"{money.amount:,.{0 if is_whole else 2}f}", money.currency)

    def format_compact_money(self, money: Money) -> str:
        """Return an amount such as ¥86.0M or 8,600万元."""
        if self.language == "zh" and money.amount >= 10**4:
            return self._add_currency(f"{(money.amount / 10**4).normalize():,f}万", money.currency)
        if self.language == "en" and money.amount >= 10**6:
            millions = (money.amount / 10**6).quantize(Decimal("0.1"), ROUND_HALF_UP)
            return self._add_currency(f"{millions:,}M", money.currency)
        return self.format_money(money)

    def _add_currency(self, number: str, currency: str) -> str:
        key = f"money.{currency}"
        text = self.get_text(
            key if key in load_texts() else "money.other",
            number=number.removeprefix("-"),
            currency=currency,
        )
        return f"-{text}" if number.startswith("-") else text
