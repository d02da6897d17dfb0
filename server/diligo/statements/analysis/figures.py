"""A statement's line items as the figures that the ratios read."""

from collections.abc import Sequence
from decimal import Decimal

from diligo.industry_benchmarks.figures import MONTHS_PER_YEAR, Figures
from diligo.statements.analysis.schemas import BalanceCheck
from diligo.statements.models import LineItem

BALANCE_TOLERANCE = Decimal("0.01")
BALANCE_CODES = ("total_assets", "total_liabilities", "total_equity")
MONTHS_PER_UNIT = {"H": 6, "Q": 3, "M": 1}


def parse_period(period: str) -> tuple[int, int]:
    """Return the year and the month count of a period such as 2025FY, 2025H1 or 2025M05."""
    year, part = int(period[:4]), period[4:]
    return year, MONTHS_PER_YEAR if part == "FY" else MONTHS_PER_UNIT[part[0]] * int(part[1:])


def build_figures(items: Sequence[LineItem], period: str) -> Figures:
    return Figures(
        values={item.code: item.value for item in items if item.value is not None},
        prior_values={
            item.code: item.prior_value for item in items if item.prior_value is not None
        },
        month_count=parse_period(period)[1],
    )


def check_balance(figures: Figures) -> BalanceCheck:
    if not all(code in figures.values for code in BALANCE_CODES):
        return BalanceCheck(state="unknown", difference=None)
    assets, liabilities, equity = (figures.values[code] for code in BALANCE_CODES)
    difference = assets - liabilities - equity
    is_balanced = abs(difference) <= abs(assets) * BALANCE_TOLERANCE
    return BalanceCheck(state="balanced" if is_balanced else "unbalanced", difference=difference)
