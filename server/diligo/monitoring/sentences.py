"""Composes text in both languages from sentences.yaml."""

import re
from collections.abc import Mapping, Sequence
from pathlib import Path
from typing import Any

from diligo.companies.catalogue import FieldType
from diligo.companies.schemas import Money
from diligo.reports.analysis.phrases import PhraseFormatter
from diligo.reports.content.translations import Translator
from diligo.schemas import Language, LocalizedText
from diligo.texts import load_text_files

TEMPLATES_PATH = Path(__file__).with_suffix(".yaml")
OPTIONAL_CLAUSE_PATTERN = re.compile(r"\[([^\]]*)\]")
PLACEHOLDER_PATTERN = re.compile(r"\{(\w+)\}")


def compose_sentence(*keys: str, values: Mapping[str, object] | None = None) -> LocalizedText:
    """Fill the first template of keys that exists. A value of None is unknown."""
    templates = load_text_files(TEMPLATES_PATH)
    template = next(templates[key] for key in keys if key in templates)
    known_values = {key: value for key, value in (values or {}).items() if value is not None}
    return LocalizedText(
        en=_fill_template(template, "en", known_values),
        zh=_fill_template(template, "zh", known_values),
    )


def join_clauses(clauses: Sequence[LocalizedText]) -> LocalizedText:
    separator = compose_sentence("separator")
    return LocalizedText(
        en=separator.en.join(clause.en for clause in clauses),
        zh=separator.zh.join(clause.zh for clause in clauses),
    )


def format_value(field_type: FieldType, value: Any) -> LocalizedText:
    """Return a payload's value in full. Amounts are not rounded, so no difference is hidden."""
    if field_type == "money":
        money = Money.model_validate(value)
        return LocalizedText(
            en=Translator("en").format_money(money), zh=Translator("zh").format_compact_money(money)
        )
    text = f"{value}%" if field_type == "percent" else str(value)
    return LocalizedText(en=text, zh=text)


def shorten_value(value: LocalizedText) -> LocalizedText:
    """Cut a long value for use inside a sentence."""
    return LocalizedText(
        en=PhraseFormatter("en").format_field(value.en, ""),
        zh=PhraseFormatter("zh").format_field(value.zh, ""),
    )


def _fill_template(
    template: LocalizedText, language: Language, values: Mapping[str, object]
) -> str:
    def select_clause(match: re.Match[str]) -> str:
        return match[1] if values.keys() >= set(PLACEHOLDER_PATTERN.findall(match[1])) else ""

    text = OPTIONAL_CLAUSE_PATTERN.sub(select_clause, template.get_text(language))
    return PhraseFormatter(language).vformat(text, (), values)
