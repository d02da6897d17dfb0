"""Suspected affiliates: companies with the same phone number, e-mail address or address."""

import json
from collections.abc import Sequence
from typing import Any

from diligo.companies.match_keys import CONTACT_FIELDS, parse_contact
from diligo.companies.parties import COMPANY_COLUMNS
from diligo.companies.queries import fetch_rows
from diligo.ownership.dimensions.entries import Derivation, Entry
from diligo.ownership.dimensions.labels import CONTACT_LABELS
from diligo.ownership.dimensions.relations import Relations
from diligo.ownership.nodes import build_company_node

# A value in more records belongs to a bookkeeping agent or a serviced office.
MAX_SHARING_RECORD_COUNT = 50
MAX_MATCH_COUNT = 200

SELECT_MATCHES = f"""
    SELECT r.dimension, r.payload, r.source_id, r.as_of, {COMPANY_COLUMNS}
    FROM record_keys own
    STRAIGHT_JOIN record_keys other
        ON other.match_key = own.match_key AND other.company_id <> own.company_id
    STRAIGHT_JOIN dimension_records r ON r.id = other.record_id
    STRAIGHT_JOIN companies c ON c.id = other.company_id
    WHERE own.company_id = %(company_id)s AND r.dimension IN %(dimensions)s AND (
        SELECT excess.company_id FROM record_keys excess WHERE excess.match_key = own.match_key
        LIMIT 1 OFFSET {MAX_SHARING_RECORD_COUNT}
    ) IS NULL
    ORDER BY other.company_id, other.record_id LIMIT {MAX_MATCH_COUNT + 1}
"""


def derive_suspected_affiliates(relations: Relations) -> Derivation:
    rows = _fetch_matches(relations) if relations.references.shares_record_key else []
    entries: dict[tuple[str, ...], Entry] = {}
    for dimension_key, payload_text, source_id, as_of, *columns in rows[:MAX_MATCH_COUNT]:
        payload = json.loads(payload_text)
        node = build_company_node(*columns)
        contact = parse_contact(dimension_key, payload)
        if contact and node.kind == "company":
            identity = (node.id, contact.kind)
            values = {
                "affiliate": node,
                "match_type": CONTACT_LABELS[contact.kind],
                "shared_value": payload[CONTACT_FIELDS[dimension_key]],
            }
            entries.setdefault(identity, Entry(identity, values, source_id, as_of, node.company_id))
    coverage = relations.get_search_coverage(["contact_details"], has_results=bool(entries))
    return Derivation(list(entries.values()), coverage, len(rows) > MAX_MATCH_COUNT)


def _fetch_matches(relations: Relations) -> Sequence[Any]:
    return fetch_rows(
        relations.session,
        SELECT_MATCHES,
        company_id=relations.company.id,
        dimensions=list(CONTACT_FIELDS),
    )
