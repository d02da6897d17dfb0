"""Recognition results and request bodies for the tests of the statement routes."""

from dataclasses import replace
from datetime import date
from decimal import Decimal

from diligo.statements.recognition.results import Recognition, RecognizedItem

CERTAIN_ITEM = RecognizedItem("cash", Decimal(30000), Decimal(20000), 0.95, "货币资金 3 2", ())
UNCERTAIN_ITEM = RecognizedItem(
    "inventory", Decimal(50000), None, 0.6, "存贷 5", ("inexact_label",)
)


def build_recognition(**fields):
    recognition = Recognition(
        line_items=[CERTAIN_ITEM, UNCERTAIN_ITEM],
        unit_multiplier=10000,
        is_unit_assumed=False,
        currency="CNY",
        period_end=date(2024, 12, 31),
        period_months=12,
        excluded_files=[],
    )
    return replace(recognition, **fields)


def build_update(*line_items, **fields):
    return {"period": "2024FY", "unit": 1, "currency": "CNY", "lineItems": line_items, **fields}


def raise_error(error):
    """Return a task that raises error."""

    def run_task(_paths):
        raise error

    return run_task
