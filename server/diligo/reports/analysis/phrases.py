"""Composes the analysis's sentences in both languages from texts/*.yaml.

A placeholder such as {count:# case|# cases} selects the singular or the plural.
"""

from collections.abc import Iterable, Sequence
from datetime import date
from decimal import ROUND_DOWN, Decimal
from functools import cache
from pathlib import Path
from string import Formatter

from diligo.companies.schemas import Money
from diligo.reports.content.translations import Translator
from diligo.schemas import Language, LocalizedText
from diligo.texts import load_text_files

TEXTS_DIRECTORY = Path(__file__).parent / "texts"
MAX_QUOTATION_LENGTH = 60
EMPTY_TEXT = LocalizedText(en="", zh="")


@cache
def load_templates() -> dict[str, LocalizedText]:
    return load_text_files(*TEXTS_DIRECTORY.glob("*.yaml"))


class PhraseFormatter(Formatter):
    def __init__(self, language: Language) -> None:
        self.language = language

    def format_field(self, value: object, format_spec: str) -> str:
        match value:
            case LocalizedText():
                return value.get_text(self.language)
            case Money():
                return Translator(self.language).format_compact_money(value)
            case date():
                text = compose_text("date", day=value, month=f"{value:%B}", year=str(value.year))
                return text.get_text(self.language)
            case int() if "|" in format_spec:
                return format_spec.split("|")[value != 1].replace("#", f"{value:,}")
            case int():
                return f"{value:,}"
            case str() if len(value) > MAX_QUOTATION_LENGTH:
                return f"{value[:MAX_QUOTATION_LENGTH]}…"
        return str(value)


def compose_text(key: str, /, **values: object) -> LocalizedText:
    template = load_templates()[key]
    return LocalizedText(
        en=PhraseFormatter("en").format(template.en, **values),
        zh=PhraseFormatter("zh").format(template.zh, **values),
    )


def compose_optional_text(key: str, value: object) -> LocalizedText:
    """Return the clause key with {value}, or no text when value is unknown, empty or zero."""
    return compose_text(key, value=value) if value else EMPTY_TEXT


def join_texts(texts: Iterable[LocalizedText], separator_key: str) -> LocalizedText:
    separator = load_templates()[f"separator.{separator_key}"]
    parts = [text for text in texts if text.en]
    return LocalizedText(
        en=separator.en.join(part.en for part in parts),
        zh=separator.zh.join(part.zh for part in parts),
    )


def enumerate_values(values: Sequence[object], conjunction_key: str = "and") -> LocalizedText:
    """Return values as in "a, b and c"."""
    texts = [compose_text("value", value=value) for value in values]
    return join_texts([join_texts(texts[:-1], "item"), *texts[-1:]], conjunction_key)


def lowercase_initial(text: LocalizedText) -> LocalizedText:
    return LocalizedText(en=text.en[:1].lower() + text.en[1:], zh=text.zh)


def format_percentage(value: Decimal) -> str:
    """Round down, so that a value below a threshold never reads as the threshold."""
    if 0 < value < Decimal("0.01"):
        return "<0.01%"
    return f"{value.quantize(Decimal('0.01'), ROUND_DOWN).normalize():,f}%"
