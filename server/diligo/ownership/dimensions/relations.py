"""One company's links, loaded on first use and shared by all derived dimensions."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import cached_property

from sqlmodel import Session

from diligo.companies.branches import find_head_office
from diligo.companies.coverage import CoverageByDimension, get_coverage
from diligo.companies.models import Company
from diligo.companies.schemas import Coverage, HeadOffice
from diligo.companies.service import find_company
from diligo.companies.summaries import AssessedCompany, assess_companies
from diligo.ownership.analysis import Analysis, analyze_company
from diligo.ownership.dimensions.groups import Group, load_group
from diligo.ownership.neighborhood import NeighborEdges, load_neighbor_edges
from diligo.ownership.nodes import Edge
from diligo.ownership.schemas import Ownership
from diligo.ownership.service import HOLDER_DIMENSIONS, get_ownership

# No company has this id, so only the complete lists cover it.
UNKNOWN_COMPANY_ID = 0


@dataclass
class Relations:
    session: Session
    company: Company
    now: datetime

    @cached_property
    def assessment(self) -> AssessedCompany:
        return assess_companies(self.session, [self.company], self.now, self._coverage_by_company)[
            0
        ]

    @cached_property
    def analysis(self) -> Analysis:
        return analyze_company(self.session, self.company)

    @cached_property
    def neighbors(self) -> NeighborEdges:
        structure = self.analysis.structure
        return load_neighbor_edges(self.session, structure.root, structure.direct_holders)

    @cached_property
    def investments(self) -> list[Edge]:
        """The holdings in other companies, largest stake first."""
        return [edge for edge in self.neighbors.investments if edge.company.id != edge.party.id]

    @cached_property
    def ownership(self) -> Ownership:
        return get_ownership(
            self.session,
            self.company,
            self.now,
            self.analysis,
            self.neighbors,
            self.coverage,
            self.assessment.summary,
        )

    @cached_property
    def group(self) -> Group:
        return load_group(self.session, self.analysis, self.neighbors)

    @cached_property
    def branch_status(self) -> tuple[bool, HeadOffice | None]:
        return find_head_office(self.session, self.company, self.now)

    @cached_property
    def head_office_company(self) -> Company | None:
        _, head_office = self.branch_status
        credit_code = head_office.credit_code if head_office else None
        return find_company(self.session, credit_code) if credit_code else None

    @property
    def coverage(self) -> CoverageByDimension:
        return self._coverage_by_company[self.company.id]

    @cached_property
    def _coverage_by_company(self) -> dict[int, CoverageByDimension]:
        return get_coverage(self.session, [self.company.id, UNKNOWN_COMPANY_ID], self.now)

    def get_holder_coverage(self) -> list[Coverage]:
        top_ten_checks, checks = (self.coverage[key] for key in HOLDER_DIMENSIONS)
        return top_ten_checks or checks

    def get_search_coverage(self, keys: Sequence[str], *, has_results: bool) -> list[Coverage]:
        """Return the checks behind a search of other companies' records in the dimensions keys.

        Only a complete list of keys[0] shows that no company has such a record.
        """
        if complete_checks := self._coverage_by_company[UNKNOWN_COMPANY_ID][keys[0]]:
            return complete_checks
        own_checks = (self.coverage[key] for key in keys) if has_results else ()
        return next(filter(None, own_checks), [])

    def get_investment_coverage(self, *, has_results: bool) -> list[Coverage]:
        return self.get_search_coverage(
            ["shareholders", "top_shareholders"], has_results=has_results
        )
