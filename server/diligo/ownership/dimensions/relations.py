"""One company's links, loaded on first use and shared by all derived dimensions."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import cached_property

from sqlmodel import Session

from diligo.adapters.clock import get_calendar_date
from diligo.companies.branches import BranchStatus, get_branch_status
from diligo.companies.coverage import CoverageByDimension, get_coverage
from diligo.companies.models import Company
from diligo.companies.overviews import Overview
from diligo.companies.queries import fetch_rows
from diligo.companies.risk_counts import apply_time_windows, count_risk_totals
from diligo.companies.schemas import Coverage
from diligo.companies.summaries import AssessedCompany, assess_company
from diligo.ownership.analysis import Analysis, analyze_structure
from diligo.ownership.dimensions.groups import Group, load_group
from diligo.ownership.dimensions.references import References, load_references
from diligo.ownership.neighborhood import NeighborEdges, load_neighbor_edges
from diligo.ownership.nodes import Edge, get_company_node
from diligo.ownership.schemas import Ownership
from diligo.ownership.service import HOLDER_DIMENSIONS, describe_ownership
from diligo.ownership.structure import load_structures

# No company has this id, so only the complete lists cover it.
UNKNOWN_COMPANY_ID = 0


@dataclass
class Relations:
    session: Session
    company: Company
    now: datetime
    # Saves counting the company's risks and fetching its links.
    overview: Overview | None = None

    @cached_property
    def assessment(self) -> AssessedCompany:
        company_id, today = self.company.id, get_calendar_date(self.now)
        totals = (
            self.overview.risk_totals
            if self.overview
            else count_risk_totals(self.session, company_id)
        )
        counts = apply_time_windows(self.session, company_id, totals, today)
        return assess_company(self.company, counts, self.coverage)

    @cached_property
    def references(self) -> References:
        return load_references(self.session, self.company)

    @cached_property
    def neighbors(self) -> NeighborEdges:
        rows = self.overview.links if self.overview else None
        center = get_company_node(self.company)
        return load_neighbor_edges(
            self.session, center, rows, may_invest=self.references.may_be_linked
        )

    @cached_property
    def analysis(self) -> Analysis:
        root = self.neighbors.center
        [structure] = load_structures(self.session, [root], {root.id: self.neighbors.holders})
        return analyze_structure(structure, self.company.legal_rep)

    @cached_property
    def investments(self) -> list[Edge]:
        """The holdings in other companies, largest stake first."""
        return [edge for edge in self.neighbors.investments if edge.company.id != edge.party.id]

    @cached_property
    def ownership(self) -> Ownership:
        return describe_ownership(
            self.session,
            self.company,
            self.now,
            analysis=self.analysis,
            neighbors=self.neighbors,
            coverage=self.coverage,
            summary=self.assessment.summary,
        )

    @cached_property
    def group(self) -> Group:
        return load_group(self.session, self.analysis, self.neighbors)

    @cached_property
    def branch_status(self) -> BranchStatus:
        return get_branch_status(
            self.session, self.company, may_be_listed=self.references.is_named_by_link
        )

    @cached_property
    def source_names(self) -> dict[int, str]:
        return dict(fetch_rows(self.session, "SELECT id, name FROM sources"))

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
