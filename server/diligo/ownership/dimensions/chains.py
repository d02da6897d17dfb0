"""Writes a chain of holdings as one line, which reads the same in every language."""

from collections.abc import Iterable
from decimal import Decimal

from diligo.ownership.parties import trim_percent

# A party's name and its stake in the next party.
Step = tuple[str, Decimal | None]


def format_chain(steps: Iterable[Step]) -> str:
    return " → ".join(
        name if ratio is None else f"{name} ({trim_percent(ratio)}%)" for name, ratio in steps
    )
