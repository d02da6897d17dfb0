"""Party links, record keys and company aliases, which are functions of a company's records."""

from collections.abc import Mapping
from decimal import Decimal

from diligo.bulk import TableRow
from diligo.companies.match_keys import compute_record_key
from diligo.companies.models import MAX_NAME_LENGTH, AliasKind, Relationship
from diligo.companies.normalization import normalize_text
from diligo.registry.references import normalize_stock_code
from diligo.registry.registrations import MAX_WORDING_LENGTH
from diligo.registry.state import CompanyState

# By dimension: the relationship, and the field that names the party.
LINK_FIELDS = {
    "shareholders": (Relationship.SHAREHOLDER, "shareholder"),
    "top_shareholders": (Relationship.TOP_SHAREHOLDER, "shareholder"),
    "officers": (Relationship.OFFICER, "officer"),
    "legal_representative": (Relationship.REPRESENTATIVE, "representative"),
    "branches": (Relationship.BRANCH, "branch"),
}
# By dimension: the kind of alias that each field holds.
ALIAS_FIELDS = {
    "former_names": {"former_name": AliasKind.FORMER_NAME},
    "listing_details": {"stock_name": AliasKind.STOCK_NAME, "stock_code": AliasKind.STOCK_CODE},
}

# Aliases as registered, by company_id, kind and normalized_value.
Aliases = dict[tuple[int, AliasKind, str], str]


def build_link(record: TableRow | None, sources: Mapping[int, TableRow]) -> TableRow | None:
    """Return the record's link, credited to the newest source that lists it."""
    if record is None or record["removed_at"] or record["dimension"] not in LINK_FIELDS:
        return None
    relationship, party_field = LINK_FIELDS[record["dimension"]]
    payload = record["payload"]
    if party_field not in payload:
        return None
    current_sources = sorted(
        (source for source in sources.values() if source["is_current"]),
        key=lambda source: (source["as_of"], source["source_id"]),
        reverse=True,
    )
    identifiers = filter(None, (source["party_identifier"] for source in current_sources))
    party_type = payload.get("shareholder_type") or payload.get("representative_type", "")
    return {
        "company_id": record["company_id"],
        "record_id": record["id"],
        "relationship": relationship,
        "party_name": payload[party_field][:MAX_NAME_LENGTH],
        "normalized_party_name": normalize_text(payload[party_field])[:MAX_NAME_LENGTH],
        "party_identifier": next(identifiers, None),
        "party_type": party_type[:MAX_WORDING_LENGTH] or None,
        "position": payload.get("position", "")[:MAX_WORDING_LENGTH] or None,
        "share_ratio": round(Decimal(payload["share_ratio"]), 8)
        if "share_ratio" in payload
        else None,
        "source_id": current_sources[0]["source_id"],
        "as_of": current_sources[0]["as_of"],
    }


def build_record_key(record: TableRow | None) -> TableRow | None:
    if record is None:
        return None
    is_removed = record["removed_at"] is not None
    match_key = compute_record_key(record["dimension"], record["payload"], is_removed=is_removed)
    if match_key is None:
        return None
    return {"company_id": record["company_id"], "record_id": record["id"], "match_key": match_key}


def build_aliases(company: CompanyState) -> tuple[Aliases, Aliases]:
    """Return the aliases of the loaded records as stored and as edited, with a replaced name."""
    stored_aliases: Aliases = {}
    aliases: Aliases = {}
    for dimension_key in ALIAS_FIELDS.keys() & company.records.keys():
        for record in company.records[dimension_key].values():
            stored_aliases |= _build_record_aliases(record.stored_row)
            aliases |= _build_record_aliases(record.row)
    stored_row = company.stored_row
    if stored_row and stored_row["normalized_name"] != company.row["normalized_name"]:
        key = (stored_row["id"], AliasKind.FORMER_NAME, stored_row["normalized_name"])
        aliases[key] = stored_row["name"]
    return stored_aliases, aliases


def _build_record_aliases(record: TableRow | None) -> Aliases:
    if record is None or record["removed_at"]:
        return {}
    aliases = {}
    for field, kind in ALIAS_FIELDS[record["dimension"]].items():
        value = record["payload"].get(field, "")
        normalize = normalize_stock_code if kind == AliasKind.STOCK_CODE else normalize_text
        if normalized_value := normalize(value)[:MAX_NAME_LENGTH]:
            aliases[record["company_id"], kind, normalized_value] = value[:MAX_NAME_LENGTH]
    return aliases
