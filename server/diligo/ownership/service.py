"""Assembles a company's ownership response."""

from collections.abc import Mapping, Sequence
from datetime import date, datetime
from decimal import Decimal

from sqlmodel import Session

from diligo.companies.coverage import CoverageByDimension
from diligo.companies.models import Company, Source
from diligo.companies.queries import fetch_rows
from diligo.companies.schemas import CompanySummary, Coverage, Money
from diligo.ownership.analysis import Analysis, Owner
from diligo.ownership.chains import Path, describe_chain, find_paths
from diligo.ownership.neighborhood import NeighborEdges, describe_neighborhood
from diligo.ownership.nodes import Edge, Node
from diligo.ownership.parties import convert_to_percent, describe_parties
from diligo.ownership.schemas import (
    BeneficialOwner,
    Controller,
    Ownership,
    OwnershipWarning,
    Party,
)

HOLDER_DIMENSIONS = ("top_shareholders", "shareholders")
SELECT_PERIOD_END = "SELECT MAX(event_date) FROM dimension_records WHERE id IN %(ids)s"


def describe_ownership(
    session: Session,
    company: Company,
    now: datetime,
    *,
    analysis: Analysis,
    neighbors: NeighborEdges,
    coverage: CoverageByDimension,
    summary: CompanySummary,
) -> Ownership:
    structure, stakes, holders = analysis.structure, analysis.stakes, neighbors.holders
    owners = [_identify_representative(owner, neighbors.roles) for owner in analysis.owners]
    control_paths = _find_control_paths(analysis)
    owner_paths = [_find_owner_paths(analysis, owner) for owner in owners]

    nodes = neighbors.get_listed_nodes() + [owner.node for owner in owners]
    for paths in (control_paths, *(paths for paths, _ in owner_paths)):
        nodes += [structure.nodes[node_id] for path in paths for node_id in path]
    parties = describe_parties(session, nodes, now, structure.matched_ids, [summary])
    untraced_ratio = convert_to_percent(stakes.untraced / (stakes.traced + stakes.untraced))
    is_top_ten = any(edge.is_top_ten for edge in holders)
    return Ownership(
        coverage=_get_holder_coverage(session, coverage, holders),
        is_top_ten=is_top_ten,
        period_end=_get_period_end(session, holders) if is_top_ten else None,
        registered_capital=_get_capital(company),
        neighborhood=describe_neighborhood(neighbors, parties),
        controller=_describe_controller(analysis, control_paths, parties),
        beneficial_owners=[
            BeneficialOwner(
                party=parties[owner.node.id],
                basis=owner.basis,
                total_share_ratio=_get_total_ratio(analysis, owner.node),
                chains=[describe_chain(path, stakes.direct, parties) for path in paths],
                has_more_chains=has_more_paths,
            )
            for owner, (paths, has_more_paths) in zip(owners, owner_paths, strict=True)
        ],
        traced_ratio=100 - untraced_ratio,
        untraced_ratio=untraced_ratio,
        warnings=list_warnings(analysis),
    )


def list_warnings(analysis: Analysis) -> list[OwnershipWarning]:
    edges = [edge for holders in analysis.structure.holders.values() for edge in holders]
    conditions: dict[OwnershipWarning, bool] = {
        "over_100_percent": any(edge.is_over_100_percent for edge in edges),
        "unknown_stakes": any(edge.share_ratio is None for edge in edges),
        "cross_holding": analysis.stakes.has_cross_holding,
        "limit_reached": analysis.structure.is_cut,
    }
    return [warning for warning, is_present in conditions.items() if is_present]


def _identify_representative(owner: Owner, roles: Sequence[Edge]) -> Owner:
    """Use the node of the representative's own record, which may have an identifier."""
    if owner.basis == "representative":
        for edge in roles:
            if edge.party.normalized_name == owner.node.normalized_name:
                return owner._replace(node=edge.party)
    return owner


def _find_control_paths(analysis: Analysis) -> list[Path]:
    structure, stakes, control, _ = analysis
    if control.node is None:
        return []
    return find_paths(stakes.direct, control.node.id, structure.root.id, control.member_ids)[0]


def _find_owner_paths(analysis: Analysis, owner: Owner) -> tuple[list[Path], bool]:
    structure, stakes, control, _ = analysis
    if owner.basis == "representative":
        return [], False
    solved_ids = stakes.direct.keys() - stakes.unsolved_ids
    intermediary_ids = control.member_ids if owner.basis == "control" else solved_ids
    return find_paths(stakes.direct, owner.node.id, structure.root.id, intermediary_ids)


def _describe_controller(
    analysis: Analysis, paths: Sequence[Path], parties: Mapping[str, Party]
) -> Controller:
    control = analysis.control
    node, voting_ratio = control.node, control.voting_ratio
    return Controller(
        state=control.state,
        party=parties[node.id] if node else None,
        voting_ratio=None if voting_ratio is None else convert_to_percent(voting_ratio),
        total_share_ratio=_get_total_ratio(analysis, node) if node else None,
        chains=[describe_chain(path, analysis.stakes.direct, parties) for path in paths],
        is_incomplete=control.is_incomplete,
    )


def _get_total_ratio(analysis: Analysis, node: Node) -> Decimal | None:
    total = analysis.stakes.totals.get(node.id)
    # Inside a cross-holding, equity passes through a company repeatedly.
    return None if total is None or total > 1 else convert_to_percent(total)


def _get_holder_coverage(
    session: Session, coverage: CoverageByDimension, holders: Sequence[Edge]
) -> list[Coverage]:
    """Return the check of the source that holders come from, or all checks if there are none."""
    top_ten_checks, checks = (coverage[key] for key in HOLDER_DIMENSIONS)
    if not holders:
        return checks or top_ten_checks
    checks = top_ten_checks if holders[0].is_top_ten else checks
    if len(checks) <= 1:
        return checks
    source_name = session.get_one(Source, holders[0].source_id).name
    return [check for check in checks if check.source == source_name] or checks


def _get_period_end(session: Session, holders: Sequence[Edge]) -> date | None:
    record_ids = [edge.record_id for edge in holders]
    period_end: date | None = fetch_rows(session, SELECT_PERIOD_END, ids=record_ids)[0][0]
    return period_end


def _get_capital(company: Company) -> Money | None:
    if company.registered_capital is None or company.capital_currency is None:
        return None
    return Money(amount=company.registered_capital, currency=company.capital_currency)
