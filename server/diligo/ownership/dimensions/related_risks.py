"""Related-party risks: the current risk records of the companies close to this one."""

from collections.abc import Collection
from functools import cache

from diligo.companies.catalogue import get_catalogue, get_score_rules
from diligo.companies.coverage import get_coverage
from diligo.companies.models import CompanyRole
from diligo.companies.queries import fetch_rows
from diligo.companies.risk_counts import FILTERED_DIMENSION
from diligo.companies.schemas import Coverage
from diligo.ownership.dimensions.entries import Derivation, Entry
from diligo.ownership.dimensions.investments import list_group_members
from diligo.ownership.dimensions.labels import RELATIONSHIP_LABELS
from diligo.ownership.dimensions.relations import Relations
from diligo.ownership.nodes import Edge, Node, get_company_node

MIN_RELATED_PERCENT = 5
MAX_RELATED_PARTY_COUNT = 100

# Each group cites the source of its last imported record.
SELECT_RISKS = f"""
    SELECT risks.company_id, risks.dimension, record_count, latest_event_on, source_id, as_of
    FROM (
        SELECT company_id, dimension, COUNT(*) AS record_count,
            MAX(event_date) AS latest_event_on, MAX(id) AS last_id
        FROM dimension_records FORCE INDEX (ix_dimension_records_listing)
        WHERE company_id IN %(company_ids)s AND {FILTERED_DIMENSION} IN %(dimensions)s
        AND removed_at IS NULL
        AND company_role IN ('{CompanyRole.RESPONDENT}', '{CompanyRole.UNKNOWN}')
        GROUP BY company_id, dimension
    ) AS risks STRAIGHT_JOIN dimension_records r ON r.id = last_id
    ORDER BY risks.company_id, risks.dimension
"""


def derive_related_party_risks(relations: Relations) -> Derivation:
    all_parties = _find_related_parties(relations)
    parties = {
        node.company_id: (node, relationship)
        for node, relationship in all_parties[:MAX_RELATED_PARTY_COUNT]
        if node.company_id is not None
    }
    group = relations.group
    is_cut = (
        len(all_parties) > MAX_RELATED_PARTY_COUNT
        or group.are_outside_roles_cut
        or any(family.is_cut for family in group.families)
    )
    # The risks of an organization outside the registry, or behind an incomplete chain, are unknown.
    is_known = not relations.analysis.control.is_incomplete and all(
        node.company_id for node, _ in all_parties
    )
    coverage = _get_risk_coverage(relations, parties) if is_known else []
    return Derivation(_load_entries(relations, parties) if parties else [], coverage, is_cut)


def _find_related_parties(relations: Relations) -> list[tuple[Node, str]]:
    """Return each related company or organization with its closest relationship, closest first."""
    members = [(item.node, item.relationship) for item in list_group_members(relations)]
    head_office = relations.branch_status.head_office
    candidates = [
        *([(get_company_node(head_office), "head_office")] if head_office else []),
        *(member for member in members if not member[1].endswith("sibling")),
        *((edge.party, "shareholder") for edge in filter(_is_major, relations.neighbors.holders)),
        *((edge.company, "investee") for edge in filter(_is_major, relations.investments)),
        *members,
        *(
            (edge.company, "officer_company")
            for edge in filter(_is_major, relations.group.outside_roles)
        ),
    ]
    parties: dict[str, tuple[Node, str]] = {}
    for node, relationship in candidates:
        if node.kind in ("company", "organization") and node.company_id != relations.company.id:
            parties.setdefault(node.id, (node, relationship))
    return list(parties.values())


def _is_major(edge: Edge) -> bool:
    """A position, or a holding of unknown size, counts as major."""
    return edge.share_ratio is None or edge.share_ratio >= MIN_RELATED_PERCENT


@cache
def _get_risk_dimension_keys() -> list[str]:
    """Return the dimensions that decide a company's risk level."""
    return [key for key, item in get_catalogue().items() if item.score or item.red_flag_level]


def _load_entries(relations: Relations, parties: dict[int, tuple[Node, str]]) -> list[Entry]:
    """Return the entries, red flags first and then by the closeness of the party."""
    catalogue = get_catalogue()
    rows = fetch_rows(
        relations.session,
        SELECT_RISKS,
        company_ids=list(parties),
        dimensions=_get_risk_dimension_keys(),
    )
    ranks = {company_id: rank for rank, company_id in enumerate(parties)}
    sorted_rows = sorted(
        rows, key=lambda row: (catalogue[row[1]].red_flag_level is None, ranks[row[0]])
    )
    entries = []
    for company_id, key, record_count, latest_event_on, source_id, as_of in sorted_rows:
        node, relationship = parties[company_id]
        values = {
            "related_party": node,
            "relationship": RELATIONSHIP_LABELS[relationship],
            "risk_dimension": catalogue[key].label,
            "record_count": record_count,
            "latest_event_on": latest_event_on,
        }
        entries.append(Entry((node.id, key), values, source_id, as_of))
    return entries


def _get_risk_coverage(relations: Relations, company_ids: Collection[int]) -> list[Coverage]:
    """Return each source's oldest check, or nothing if a holder list or score input has none."""
    holder_checks = relations.get_holder_coverage()
    if not holder_checks or not company_ids:
        return holder_checks
    keys = list(get_score_rules())
    coverage = get_coverage(relations.session, company_ids, relations.now, keys)
    inputs = [holder_checks, *(checks[key] for checks in coverage.values() for key in keys)]
    if not all(inputs):
        return []
    # An input is as current as its best check, and the result as current as its worst input.
    best_checks = [min(checks, key=lambda check: check.is_stale) for checks in inputs]
    checks = [check for check in best_checks if check.is_stale] or best_checks
    checks.sort(key=lambda check: check.as_of, reverse=True)
    return list({check.source: check for check in checks}.values())
