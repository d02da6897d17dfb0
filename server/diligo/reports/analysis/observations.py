"""What a rule yields: a finding's text key, its values and its records."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from functools import cached_property

from diligo.reports.analysis.evidence import Fact, sort_newest_first
from diligo.reports.analysis.phrases import (
    EMPTY_TEXT,
    compose_optional_text,
    compose_text,
    load_templates,
)
from diligo.reports.schemas import FindingSeverity
from diligo.schemas import LocalizedText


@dataclass
class Observation:
    """The templates <key>.title, <key>.text and, optionally, <key>.question word it.

    Besides values they may use {count}, the number of facts, {dated}, their latest date, and
    {undated}, a sentence that counts the cases without a date.
    """

    key: str
    severity: FindingSeverity
    dimension: str
    facts: Sequence[Fact]
    values: dict[str, object]

    @property
    def title(self) -> LocalizedText:
        return self._compose_part("title")

    @property
    def text(self) -> LocalizedText:
        return self._compose_part("text")

    @property
    def question(self) -> LocalizedText | None:
        has_question = f"{self.key}.question" in load_templates()
        return self._compose_part("question") if has_question else None

    @cached_property
    def _date_clause(self) -> LocalizedText:
        latest_date = sort_newest_first(self.facts)[0].event_date if self.facts else None
        if latest_date is None:
            return EMPTY_TEXT
        key = "dated.single" if len(self.facts) == 1 else "dated.latest"
        return compose_text(key, value=latest_date)

    def _compose_part(self, part: str) -> LocalizedText:
        undated_count = sum(fact.event_date is None for fact in self.facts)
        defaults = {
            "count": len(self.facts),
            "dated": self._date_clause,
            "undated": compose_optional_text("undated", undated_count),
        }
        return compose_text(f"{self.key}.{part}", **defaults | self.values)


Observations = Iterator[Observation]


def cite_facts(
    key: str, severity: FindingSeverity, facts: Sequence[Fact], /, **values: object
) -> Observations:
    """Yield an observation about the first fact's dimension, or nothing without facts."""
    if facts:
        yield Observation(key, severity, facts[0].dimension, facts, values)
