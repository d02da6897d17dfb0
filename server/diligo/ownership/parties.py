"""Describes nodes and edges for responses, with each company's status and risk."""

from collections.abc import Collection, Iterable
from datetime import datetime
from decimal import Decimal
from fractions import Fraction

from sqlmodel import Session, col, select

from diligo.companies.models import Company
from diligo.companies.schemas import CompanySummary
from diligo.companies.summaries import summarize_companies
from diligo.ownership.nodes import Edge, Node
from diligo.ownership.schemas import Link, Party, PersonReference

PERCENT_DECIMAL_PLACES = 6


def describe_parties(
    session: Session,
    nodes: Iterable[Node],
    now: datetime,
    matched_ids: Collection[str] = (),
    known_summaries: Iterable[CompanySummary] = (),
) -> dict[str, Party]:
    """Return parties by node id. matched_ids are the persons that were matched by name.

    The companies of known_summaries are not assessed again.
    """
    unique_nodes: dict[str, Node] = {}
    for node in nodes:
        unique_nodes.setdefault(node.id, node)
    summaries = {item.credit_code: item for item in known_summaries}
    company_ids = [
        node.company_id
        for node in unique_nodes.values()
        if node.company_id and node.credit_code not in summaries
    ]
    statement = select(Company).where(col(Company.id).in_(company_ids))
    companies = session.exec(statement).all() if company_ids else []
    summaries |= {item.credit_code: item for item in summarize_companies(session, companies, now)}
    return {
        node.id: _describe_party(
            node, summaries.get(node.credit_code or ""), node.id in matched_ids
        )
        for node in unique_nodes.values()
    }


def build_person_reference(node: Node) -> PersonReference | None:
    return PersonReference(node.person_credit_code, node.name) if node.person_credit_code else None


def describe_link(edge: Edge) -> Link:
    return Link(
        source_id=edge.party.id,
        target_id=edge.company.id,
        role=edge.role,
        share_ratio=trim_percent(edge.share_ratio),
        position=edge.position,
    )


def convert_to_percent(fraction: Fraction) -> Decimal:
    """Round a fraction of 1 to a percentage for display. Thresholds use the fraction."""
    scaled_percent = round(fraction * 100 * 10**PERCENT_DECIMAL_PLACES)
    return _strip_zeros(Decimal(scaled_percent).scaleb(-PERCENT_DECIMAL_PLACES))


def trim_percent(percent: Decimal | None) -> Decimal | None:
    """Return a stored percentage for display, such as 28.69 for 28.69000000."""
    return None if percent is None else _strip_zeros(round(percent, PERCENT_DECIMAL_PLACES))


def _strip_zeros(value: Decimal) -> Decimal:
    return Decimal(f"{value.normalize():f}")


def _describe_party(node: Node, summary: CompanySummary | None, is_matched: bool) -> Party:
    party = Party(id=node.id, kind=node.kind, name=node.name, is_matched_by_name=is_matched)
    party.person = build_person_reference(node)
    if summary:
        party.credit_code = summary.credit_code
        party.status = summary.status
        party.risk_level = summary.risk_level
        party.risk_record_count = sum(summary.risk_counts.values())
    return party
