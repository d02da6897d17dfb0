"""Search filters. A company whose value is unknown never passes a filter on that value."""

from datetime import date
from typing import Annotated, Self

import sqlalchemy as sa
from pydantic import Field, field_validator, model_validator
from sqlmodel import col

from diligo.companies.industries import get_industry_sections
from diligo.companies.models import Company, CompanyStatus
from diligo.companies.provinces import LABELS_BY_PROVINCE
from diligo.schemas import ApiModel
from diligo.search.schemas import FilterOption, FilterOptions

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


def build_filter_conditions(filters: SearchFilters) -> list[sa.ColumnElement[bool]]:
    """Return conditions on the companies table."""
    capital, founded_on = col(Company.registered_capital), col(Company.founded_on)
    is_in_yuan = col(Company.capital_currency) == CAPITAL_CURRENCY
    conditions = []
    if filters.province:
        conditions.append(col(Company.province) == filters.province)
    if filters.industry:
        conditions.append(col(Company.industry_code).startswith(filters.industry))
    if filters.status:
        conditions.append(col(Company.status) == filters.status)
    if filters.min_capital is not None:
        conditions.append(is_in_yuan & (capital >= filters.min_capital))
    if filters.max_capital is not None:
        conditions.append(is_in_yuan & (capital <= filters.max_capital))
    if filters.min_founded_year:
        conditions.append(founded_on >= date(filters.min_founded_year, 1, 1))
    if filters.max_founded_year:
        conditions.append(founded_on <= date(filters.max_founded_year, 12, 31))
    return conditions


def get_filter_options() -> FilterOptions:
    provinces, industries = (
        [FilterOption(value=value, label=label) for value, label in labels.items()]
        for labels in (LABELS_BY_PROVINCE, get_industry_sections())
    )
    return FilterOptions(provinces=provinces, industries=industries)
