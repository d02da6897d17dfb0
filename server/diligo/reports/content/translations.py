"""The report's text, from texts.yaml, and its values, in one language."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from decimal import ROUND_HALF_UP, Decimal
from pathlib import Path

from diligo.adapters.clock import CALENDAR_TIME_ZONE
from diligo.companies.money import format_compact_money, format_money
from diligo.companies.schemas import Money
from diligo.reports.document import UNKNOWN_VALUE, Text, Tone
from diligo.reports.schemas import FindingSeverity
from diligo.schemas import Language, LocalizedText
from diligo.texts import load_text_files

TEXT_PATHS = sorted(Path(__file__).parent.glob("*.yaml"))
SEVERITY_TONES: dict[FindingSeverity, Tone] = {
    "high": "high",
    "medium": "medium",
    "low": "muted",
    "favorable": "low",
}
STAKE_PRECISION = Decimal("0.0001")


def load_texts() -> dict[str, LocalizedText]:
    return load_text_files(*TEXT_PATHS)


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

    def format_time(self, time: datetime) -> str:
        return self.get_text(
            "qualified_value",
            value=f"{time.astimezone(CALENDAR_TIME_ZONE):%Y-%m-%d %H:%M}",
            qualifier=self.get_text("beijing_time"),
        )

    def format_money(self, money: Money) -> str:
        return format_money(money, self.language)

    def format_compact_money(self, money: Money) -> str:
        return format_compact_money(money, self.language)
