"""A person's roles and holdings. Namesakes are listed apart."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime

from sqlmodel import Session, select

from diligo.companies.models import HOLDINGS, ROLES, Company, Source
from diligo.companies.normalization import normalize_text
from diligo.errors import NotFoundError
from diligo.ownership.nodes import Edge, Node, build_person_node, get_edge_order
from diligo.ownership.parties import build_person_reference, describe_parties, trim_percent
from diligo.ownership.party_edges import find_edges, load_party_edges
from diligo.ownership.schemas import Namesake, Person, PersonRole

MAX_COMPANY_COUNT = 100
MAX_NAMESAKE_COUNT = 20
# A namesake can have several links to one company.
MAX_NAMESAKE_LINK_COUNT = 200

LOCAL_CLAUSE = "WHERE l.company_id = %(company_id)s AND l.normalized_party_name = %(name)s"
NAMESAKE_CLAUSE = f"""
    WHERE l.normalized_party_name = %(name)s AND l.company_id NOT IN %(company_ids)s
    LIMIT {MAX_NAMESAKE_LINK_COUNT}
"""


def get_person(session: Session, company: Company, name: str, now: datetime) -> Person:
    """Return the person whom company's current records call name."""
    person, edges = _load_person(session, company, normalize_text(name))
    edges.sort(key=lambda edge: (edge.company.company_id != company.id, get_edge_order(edge)))
    role_groups = _group_by_company(edges)
    company_ids = [group[0].company.company_id for group in role_groups]
    namesake_edges = find_edges(
        session, NAMESAKE_CLAUSE, name=person.normalized_name, company_ids=company_ids
    )
    namesake_groups = _group_by_company(_filter_person_edges(namesake_edges))

    listed_edges = [edge for group in role_groups[:MAX_COMPANY_COUNT] for edge in group]
    listed_namesakes = namesake_groups[:MAX_NAMESAKE_COUNT]
    companies = [edge.company for edge in listed_edges + [group[0] for group in listed_namesakes]]
    parties = describe_parties(session, [person, *companies], now)
    source_names = dict(session.exec(select(Source.id, Source.name)).all())
    return Person(
        party=parties[person.id],
        is_identified=person.identifier is not None,
        roles=[
            PersonRole(
                company=parties[edge.company.id],
                role=edge.role,
                position=edge.position,
                share_ratio=trim_percent(edge.share_ratio),
                source=source_names[edge.source_id],
                as_of=edge.as_of,
            )
            for edge in listed_edges
        ],
        has_more_roles=len(role_groups) > MAX_COMPANY_COUNT,
        namesakes=[
            Namesake(
                person=build_person_reference(group[0].party),
                company=parties[group[0].company.id],
                roles=list(dict.fromkeys(edge.role for edge in group)),
            )
            for group in listed_namesakes
        ],
        has_more_namesakes=len(namesake_groups) > MAX_NAMESAKE_COUNT
        or len(namesake_edges) == MAX_NAMESAKE_LINK_COUNT,
    )


def _load_person(
    session: Session, company: Company, normalized_name: str
) -> tuple[Node, list[Edge]]:
    edges = _filter_person_edges(
        find_edges(session, LOCAL_CLAUSE, company_id=company.id, name=normalized_name)
    )
    if not edges:
        raise NotFoundError("person_not_found", "No current record of this company has this name")
    person = edges[0].party
    if any(edge.party.id != person.id for edge in edges):
        # The name has two identifiers in this company, so neither one's other roles apply.
        return build_person_node(edges[0].company, person.name, normalized_name), edges
    if person.identifier:
        edges = load_party_edges(session, [person], HOLDINGS + ROLES)[person.id]
    return person, edges


def _filter_person_edges(edges: Sequence[Edge]) -> list[Edge]:
    return [edge for edge in edges if edge.party.kind == "person"]


def _group_by_company(edges: Sequence[Edge]) -> list[list[Edge]]:
    groups = defaultdict(list)
    for edge in edges:
        groups[edge.company.id].append(edge)
    return list(groups.values())
