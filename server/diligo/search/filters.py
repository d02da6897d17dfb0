"""Search filters. A company whose value is unknown never passes a filter on that value."""

from typing import Annotated, Self

from pydantic import Field, field_validator, model_validator

from diligo.companies.industries import get_industry_sections
from diligo.companies.models import CompanyStatus
from diligo.companies.provinces import LABELS_BY_PROVINCE
from diligo.schemas import ApiModel
from diligo.search.schemas import FilterOption, FilterOptions
from diligo.search.statements import StatementRunner

CAPITAL_CURRENCY = "CNY"

Yuan = Annotated[int, Field(ge=0, le=10**15, description="Yuan; excludes foreign capital")]
Year = Annotated[int, Field(ge=1800, le=2200)]


class SearchFilters(ApiModel):
    """Bounds are inclusive."""

    province: str | None = None
    industry: str | None = None
    status: CompanyStatus | None = None
    min_capital: Yuan | None = None
    max_capital: Yuan | None = None
    min_founded_year: Year | None = None
    max_founded_year: Year | None = None

    @field_validator("province")
    @classmethod
    def validate_province(cls, province: str | None) -> str | None:
        if province is not None and province not in LABELS_BY_PROVINCE:
            raise ValueError("province is not a value of GET /search/filters")
        return province

    @field_validator("industry")
    @classmethod
    def validate_industry(cls, industry: str | None) -> str | None:
        if industry is not None and industry not in get_industry_sections():
            raise ValueError("industry is not a value of GET /search/filters")
        return industry

    @model_validator(mode="after")
    def validate_ranges(self) -> Self:
        for name, minimum, maximum in [
            ("Capital", self.min_capital, self.max_capital),
            ("FoundedYear", self.min_founded_year, self.max_founded_year),
        ]:
            if minimum is not None and maximum is not None and minimum > maximum:
                raise ValueError(f"min{name} is greater than max{name}")
        return self


def build_filter_conditions(filters: SearchFilters, runner: StatementRunner) -> list[str]:
    """Return SQL conditions on the companies table, as `company`."""
    has_capital_filter = filters.min_capital is not None or filters.max_capital is not None
    values_by_comparison = {
        "company.province =": filters.province,
        "LEFT(company.industry_code, 1) =": filters.industry,
        "company.status =": filters.status and filters.status.value,
        "company.capital_currency =": CAPITAL_CURRENCY if has_capital_filter else None,
        "company.registered_capital >=": filters.min_capital,
        "company.registered_capital <=": filters.max_capital,
        "YEAR(company.founded_on) >=": filters.min_founded_year,
        "YEAR(company.founded_on) <=": filters.max_founded_year,
    }
    return [
        f"{comparison} {runner.bind_value(value)}"
        for comparison, value in values_by_comparison.items()
        if value is not None
    ]


def get_filter_options() -> FilterOptions:
    provinces, industries = (
        [FilterOption(value=value, label=label) for value, label in labels.items()]
        for labels in (LABELS_BY_PROVINCE, get_industry_sections())
    )
    return FilterOptions(provinces=provinces, industries=industries)
