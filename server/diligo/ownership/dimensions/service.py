"""Serves the dimensions that are computed from links, in the form of stored ones."""

from collections.abc import Callable
from typing import Annotated

from pydantic import Field, TypeAdapter

from diligo.companies.cursors import decode_cursor, encode_cursor
from diligo.companies.records import PAGE_SIZE
from diligo.companies.schemas import DimensionSummary, Record
from diligo.errors import NotFoundError
from diligo.ownership.dimensions import holders, investments, roles
from diligo.ownership.dimensions.affiliates import derive_suspected_affiliates
from diligo.ownership.dimensions.entries import Derivation
from diligo.ownership.dimensions.former_investments import derive_former_investments
from diligo.ownership.dimensions.records import build_records, compute_item_id
from diligo.ownership.dimensions.related_risks import derive_related_party_risks
from diligo.ownership.dimensions.relations import Relations
from diligo.schemas import Page

DERIVERS: dict[str, Callable[[Relations], Derivation]] = {
    "head_office": holders.derive_head_office,
    "related_party_risks": derive_related_party_risks,
    "outbound_investments": investments.derive_outbound_investments,
    "equity_structure": holders.derive_equity_structure,
    "relationship_graph": roles.derive_relationship_graph,
    "actual_controllers": holders.derive_actual_controllers,
    "beneficial_owners": holders.derive_beneficial_owners,
    "controlled_companies": investments.derive_controlled_companies,
    "group_members": investments.derive_group_members,
    "officer_external_roles": roles.derive_officer_external_roles,
    "suspected_affiliates": derive_suspected_affiliates,
    "former_outbound_investments": derive_former_investments,
}
OFFSET_CURSOR: TypeAdapter[tuple[int]] = TypeAdapter(tuple[Annotated[int, Field(ge=0)]])


def summarize_dimensions(relations: Relations, record_limit: int) -> list[DimensionSummary]:
    derivations = {key: derive(relations) for key, derive in DERIVERS.items()}
    entries = {key: item.entries[:record_limit] for key, item in derivations.items()}
    records = build_records(relations, entries)
    return [
        DimensionSummary(
            key=key,
            count=len(item.entries),
            is_truncated=item.is_truncated,
            is_undetermined=item.is_undetermined,
            coverage=item.coverage,
            records=records[key],
        )
        for key, item in derivations.items()
    ]


def list_records(relations: Relations, key: str, cursor: str | None) -> Page[Record]:
    (offset,) = (0,) if cursor is None else decode_cursor(OFFSET_CURSOR, cursor)
    entries = DERIVERS[key](relations).entries
    end = offset + PAGE_SIZE
    records = build_records(relations, {key: entries[offset:end]})
    next_cursor = encode_cursor(OFFSET_CURSOR, (end,)) if end < len(entries) else None
    return Page(items=records[key], next_cursor=next_cursor)


def get_record(relations: Relations, key: str, item_id: str) -> Record:
    for entry in DERIVERS[key](relations).entries:
        if compute_item_id(entry) == item_id:
            return build_records(relations, {key: [entry]})[key][0]
    raise NotFoundError("record_not_found", f"itemId names no record of {key}")
