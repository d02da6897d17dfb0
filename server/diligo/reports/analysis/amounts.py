"""Totals that keep currencies apart and state how many amounts are missing."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal

from diligo.companies.schemas import Money
from diligo.reports.analysis.evidence import Fact
from diligo.reports.analysis.phrases import (
    compose_optional_text,
    compose_text,
    enumerate_values,
    format_percentage,
)
from diligo.schemas import LocalizedText


@dataclass(frozen=True)
class Total:
    # One sum for each currency.
    sums: list[Money]
    record_count: int
    missing_count: int

    def get_percentage(self, base: Money | None) -> Decimal | None:
        """Return None unless base and every amount are in one currency."""
        if base is None or [money.currency for money in self.sums] != [base.currency]:
            return None
        return self.sums[0].amount * 100 / base.amount

    def reaches_percentage(self, base: Money | None, percentage: int) -> bool:
        """Return whether the sum in base's currency alone is percentage of base or more."""
        return base is not None and any(
            money.currency == base.currency and money.amount * 100 >= base.amount * percentage
            for money in self.sums
        )

    def describe_sums(self, capital: Money | None = None) -> LocalizedText:
        """Return a clause that starts with its own punctuation."""
        if not self.sums:
            return compose_text("total.unknown")
        percentage = self.get_percentage(capital)
        key = "total.single" if self.record_count == 1 else "total.complete"
        return compose_text(
            "total.partial" if self.missing_count else key,
            sums=enumerate_values(self.sums),
            missing_count=self.missing_count,
            share=compose_optional_text(
                "total.share", percentage and format_percentage(percentage)
            ),
        )


def sum_amounts(facts: Iterable[Fact], *fields: str) -> Total:
    """Add the first of fields that each fact has."""
    values = [fact.get_money(*fields) for fact in facts]
    amounts: dict[str, Decimal] = defaultdict(Decimal)
    for money in filter(None, values):
        amounts[money.currency] += money.amount
    return Total(
        sums=[Money(amount=amounts[currency], currency=currency) for currency in sorted(amounts)],
        record_count=len(values),
        missing_count=sum(value is None for value in values),
    )
