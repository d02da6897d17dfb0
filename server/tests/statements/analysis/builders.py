from decimal import Decimal

from diligo.industry_benchmarks.figures import Figures
from diligo.industry_benchmarks.models import BenchmarkOrigin, IndustryBenchmark


def build_items(**amounts):
    """Each amount is a value, or a tuple of a value and its prior value."""
    pairs = {
        code: item if isinstance(item, tuple) else (item, None) for code, item in amounts.items()
    }
    return [
        {"code": code, "value": value, "priorValue": prior_value}
        for code, (value, prior_value) in pairs.items()
    ]


def convert_items(items, month_count=12):
    values, prior_values = (
        {item["code"]: Decimal(item[field]) for item in items if item[field] is not None}
        for field in ("value", "priorValue")
    )
    return Figures(values, prior_values, month_count)


def create_figures(month_count=12, **amounts):
    return convert_items(build_items(**amounts), month_count)


def create_statement(client, company, period="2025FY", currency="CNY", **amounts):
    body = {
        "companyCode": company.credit_code,
        "period": period,
        "currency": currency,
        "lineItems": build_items(**amounts),
    }
    return client.post("/statements", json=body).json()["id"]


def analyse_statement(client, company, **fields):
    return client.post(f"/statements/{create_statement(client, company, **fields)}/analysis").json()


def insert_benchmark(session, industry_code="C34", year=2025, ratio="current_ratio", **columns):
    defaults = {
        "origin": BenchmarkOrigin.IMPORTED,
        "p25": Decimal("1.15"),
        "median": Decimal("1.52"),
        "p75": Decimal("1.88"),
    }
    session.add(
        IndustryBenchmark(industry_code=industry_code, year=year, ratio=ratio, **defaults | columns)
    )
    session.commit()
