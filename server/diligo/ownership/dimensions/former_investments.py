"""Former outbound investments: the companies that list this one as a former shareholder."""

import json
from datetime import UTC, date

from diligo.adapters.clock import get_calendar_date
from diligo.companies.match_keys import compute_former_holder_key
from diligo.companies.parties import COMPANY_COLUMNS, resolve_companies
from diligo.companies.queries import fetch_rows
from diligo.ownership.dimensions.entries import Derivation, Entry
from diligo.ownership.dimensions.relations import Relations
from diligo.ownership.nodes import build_company_node

MAX_EXIT_COUNT = 500

# Imported exits come first. A record whose source identifies another holder is a namesake's.
SELECT_EXITS = f"""
    SELECT k.match_key, r.id, JSON_EXTRACT(r.payload, '$.share_ratio'), r.event_date, r.removed_at,
        r.source_id, r.as_of, {COMPANY_COLUMNS}
    FROM record_keys k
    STRAIGHT_JOIN dimension_records r ON r.id = k.record_id
    STRAIGHT_JOIN companies c ON c.id = k.company_id
    WHERE k.match_key IN %(keys)s AND k.company_id <> %(company_id)s AND NOT EXISTS (
        SELECT 1 FROM record_sources s WHERE s.company_id = r.company_id
        AND s.dimension = r.dimension AND s.item_id = r.item_id
        AND s.party_identifier <> %(credit_code)s
    )
    ORDER BY r.removed_at IS NOT NULL, r.id LIMIT {MAX_EXIT_COUNT + 1}
"""


def derive_former_investments(relations: Relations) -> Derivation:
    session, company = relations.session, relations.company
    former_names = relations.references.former_names or []
    if not former_names and not relations.references.is_named_as_former_holder:
        return _build_derivation(relations, [], is_truncated=False)
    names = {
        compute_former_holder_key(name): name for name in (company.normalized_name, *former_names)
    }
    rows = fetch_rows(
        session,
        SELECT_EXITS,
        keys=list(names),
        company_id=company.id,
        credit_code=company.credit_code,
    )
    holders = resolve_companies(session, {names[row[0]] for row in rows}).by_name
    # A removed row is no exit if the holding goes on under a new name, and no second exit.
    known_ids = {edge.company.id for edge in relations.investments}
    exits: dict[tuple[str, ...], tuple[date, Entry]] = {}
    for key, record_id, ratio, exited_on, removed_at, source_id, as_of, *columns in rows:
        node = build_company_node(*columns)
        is_namesake = names[key] not in holders or holders[names[key]].id != company.id
        if is_namesake or (removed_at and node.id in known_ids):
            continue
        known_ids.add(node.id)
        exit_date = get_calendar_date(removed_at.replace(tzinfo=UTC)) if removed_at else exited_on
        identity = (node.id, str(exit_date))
        values = {
            "investee": node,
            "share_ratio": json.loads(ratio or "null"),
            "exited_on": exit_date,
        }
        entry = Entry(identity, values, source_id, as_of, node.company_id, record_id)
        exits[identity] = (exit_date or date.min, entry)
    entries = [entry for _, entry in sorted(exits.values(), key=lambda item: item[0], reverse=True)]
    return _build_derivation(relations, entries, is_truncated=len(rows) > MAX_EXIT_COUNT)


def _build_derivation(
    relations: Relations, entries: list[Entry], *, is_truncated: bool
) -> Derivation:
    coverage = relations.get_search_coverage(["former_shareholders"], has_results=bool(entries))
    return Derivation(entries, coverage, is_truncated)
