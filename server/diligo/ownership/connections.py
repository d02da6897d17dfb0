"""Describes the shortest paths between two companies."""

from dataclasses import replace
from datetime import datetime

from sqlmodel import Session

from diligo.companies.branches import BRANCH_NAME_PATTERN, get_branch_status
from diligo.companies.models import Company, Relationship
from diligo.errors import InvalidInputError
from diligo.ownership.nodes import Edge, Node, get_company_node
from diligo.ownership.parties import describe_link, describe_parties
from diligo.ownership.path_search import MAX_STEP_COUNT, Step, search_paths
from diligo.ownership.schemas import Connection, ConnectionPath, Link, Role

MAX_PATH_COUNT = 10
MAX_SKIPPED_PARTY_COUNT = 10
# A step with several edges is described by the first of these roles that it has.
ROLE_PRECEDENCE: tuple[Role, ...] = ("shareholder", "branch", "representative", "officer")


def find_connection(
    session: Session, company: Company, other_company: Company, now: datetime
) -> Connection:
    if company.id == other_company.id:
        raise InvalidInputError("same_company", "otherCreditCode must differ from creditCode")
    origin = get_company_node(company)
    result = search_paths(
        session,
        (origin, get_company_node(other_company)),
        MAX_PATH_COUNT + 1,
        _infer_branch_edges(session, [company, other_company]),
    )
    paths = [(_list_nodes(origin, steps), steps) for steps in result.paths[:MAX_PATH_COUNT]]
    skipped_nodes = result.skipped_nodes[:MAX_SKIPPED_PARTY_COUNT]
    path_nodes = [node for nodes, _steps in paths for node in nodes]
    parties = describe_parties(session, path_nodes + skipped_nodes, now)
    return Connection(
        paths=[
            ConnectionPath(
                parties=[parties[node.id] for node in nodes], links=list(map(_describe_step, steps))
            )
            for nodes, steps in paths
        ],
        has_more_paths=len(result.paths) > MAX_PATH_COUNT,
        max_step_count=MAX_STEP_COUNT,
        skipped_parties=[parties[node.id] for node in skipped_nodes],
        has_more_skipped_parties=len(result.skipped_nodes) > MAX_SKIPPED_PARTY_COUNT,
        is_limit_reached=result.is_limit_reached,
    )


def _infer_branch_edges(session: Session, companies: list[Company]) -> list[Edge]:
    """Join each branch to the head office in its profile, which may have no record of it."""
    edges = []
    for company in companies:
        if not BRANCH_NAME_PATTERN.search(company.normalized_name):
            continue
        if head_office := get_branch_status(session, company).head_office:
            edges.append(
                Edge(
                    party=get_company_node(company),
                    company=get_company_node(head_office),
                    relationship=Relationship.BRANCH,
                    share_ratio=None,
                    position=None,
                    record_id=0,
                    source_id=company.source_id,
                    as_of=company.as_of,
                )
            )
    return edges


def _list_nodes(origin: Node, steps: list[Step]) -> list[Node]:
    nodes = [origin]
    for edge, *_others in steps:
        nodes.append(edge.company if edge.party.id == nodes[-1].id else edge.party)
    return nodes


def _describe_step(step: Step) -> Link:
    """Return the step's main link, with every position that its source party holds."""
    main_edge = min(step, key=lambda edge: ROLE_PRECEDENCE.index(edge.role))
    positions = dict.fromkeys(
        edge.position for edge in step if edge.position and edge.party.id == main_edge.party.id
    )
    return describe_link(replace(main_edge, position="、".join(positions) or None))
