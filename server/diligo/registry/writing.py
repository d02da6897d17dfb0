"""Writes the difference between a batch's stored and edited states, and logs it."""

import json
from collections.abc import Sequence

import sqlalchemy as sa
from sqlalchemy.dialects.mysql import insert

from diligo.bulk import delete_rows, insert_rows
from diligo.companies.irregular_lists import refresh_irregular_lists
from diligo.companies.models import Company, CompanyAlias, DimensionRecord, PartyLink, RecordKey
from diligo.companies.overviews import refresh_overviews
from diligo.database import Table
from diligo.registry.changes import build_changes
from diligo.registry.digests import write_digests
from diligo.registry.fingerprints import compute_hash
from diligo.registry.models import PendingRows, RecordSource, RegistryChange
from diligo.registry.projections import Aliases, build_aliases, build_link, build_record_key
from diligo.registry.roles import update_company_roles
from diligo.registry.runs import Run
from diligo.registry.staging import CompanyRows
from diligo.registry.state import CompanyState, RecordState
from diligo.search.index import index_companies, index_new_companies


def write_companies(connection: sa.Connection, run: Run, companies: Sequence[CompanyState]) -> None:
    _write_states(connection, Company, companies)
    records = [record for company in companies for record in company.iterate_records()]
    _write_records(connection, records)
    relinked_ids = _write_links(connection, records)
    _write_record_keys(connection, records)
    write_digests(connection, run, companies)
    stored_companies = [company for company in companies if company.stored_row]
    if renamed_ids := _write_aliases(connection, stored_companies):
        update_company_roles(connection, renamed_ids)
    edited_ids = {record.row["company_id"] for record in records if record.row != record.stored_row}
    stored_ids = {company.row["id"] for company in stored_companies}
    # A new company has no holdings yet, and too few records for a stored overview.
    refresh_irregular_lists(connection, relinked_ids & stored_ids)
    refresh_overviews(connection, (edited_ids | relinked_ids | renamed_ids) & stored_ids)
    indexed_ids = renamed_ids | {
        company.row["id"] for company in stored_companies if company.is_changed
    }
    if indexed_ids:
        index_companies(connection, indexed_ids)
    changes = [change for company in stored_companies for change in build_changes(run, company)]
    insert_rows(connection, RegistryChange, changes)
    index_new_companies(connection, [item.row for item in companies if not item.stored_row])


def write_pending_rows(connection: sa.Connection, run: Run, groups: Sequence[CompanyRows]) -> None:
    entries = []
    for group in groups:
        contents = sorted(
            row.fingerprint + json.dumps(row.attributes, sort_keys=True) for row in group.rows
        )
        digest = compute_hash(run.source_id, run.dimension.key, group.company_key, *contents)
        entries.append(
            group.reference._asdict()
            | {"digest": digest, "run_id": run.id, "as_of": run.as_of}
            | {"company_key": group.company_key, "row_count": len(group.rows)}
            | {"rows": [[row.payload, row.attributes] for row in group.rows]}
        )
    if entries:
        statement = insert(PendingRows)
        is_newer = statement.inserted.as_of >= PendingRows.as_of
        updates = [
            (key, sa.case((is_newer, statement.inserted[key]), else_=getattr(PendingRows, key)))
            for key in ("run_id", "as_of")
        ]
        connection.execute(statement.on_duplicate_key_update(updates), entries)


def _write_states(
    connection: sa.Connection, table: type[Table], states: Sequence[CompanyState | RecordState]
) -> None:
    insert_rows(connection, table, [state.row for state in states if state.stored_row is None])
    changed_rows = [state.row for state in states if state.stored_row not in (None, state.row)]
    insert_rows(connection, table, changed_rows, replace=True)


def _write_records(connection: sa.Connection, records: Sequence[RecordState]) -> None:
    _write_states(connection, DimensionRecord, records)
    changed_sources = [
        source
        for record in records
        for source_id, source in record.sources.items()
        if source != record.stored_sources.get(source_id)
    ]
    insert_rows(connection, RecordSource, changed_sources, replace=True)


def _write_links(connection: sa.Connection, records: Sequence[RecordState]) -> set[int]:
    """Return the ids of the companies of which a link was written or deleted."""
    changed_links = []
    removed_keys = []
    for record in records:
        if record.row == record.stored_row and record.sources == record.stored_sources:
            continue
        if link := build_link(record.row, record.sources):
            changed_links.append(link)
        elif build_link(record.stored_row, record.stored_sources):
            removed_keys.append((record.row["company_id"], record.row["id"]))
    delete_rows(connection, PartyLink, removed_keys)
    insert_rows(connection, PartyLink, changed_links, replace=True)
    return {link["company_id"] for link in changed_links} | {key[0] for key in removed_keys}


def _write_record_keys(connection: sa.Connection, records: Sequence[RecordState]) -> None:
    changed_rows = []
    removed_keys = []
    for record in records:
        if record.row == record.stored_row:
            continue
        row, stored_row = build_record_key(record.row), build_record_key(record.stored_row)
        if row and row != stored_row:
            changed_rows.append(row)
        elif stored_row and not row:
            removed_keys.append((record.row["company_id"], record.row["id"]))
    delete_rows(connection, RecordKey, removed_keys)
    insert_rows(connection, RecordKey, changed_rows, replace=True)


def _write_aliases(connection: sa.Connection, companies: Sequence[CompanyState]) -> set[int]:
    """Return the ids of the companies whose aliases changed."""
    stored_aliases: Aliases = {}
    aliases: Aliases = {}
    for before, after in map(build_aliases, companies):
        stored_aliases |= before
        aliases |= after
    delete_rows(connection, CompanyAlias, stored_aliases.keys() - aliases.keys())
    added_rows = [
        {"company_id": company_id, "kind": kind, "normalized_value": normalized, "value": value}
        for (company_id, kind, normalized), value in aliases.items()
        if (company_id, kind, normalized) not in stored_aliases
    ]
    insert_rows(connection, CompanyAlias, added_rows, replace=True)
    return {company_id for company_id, _, _ in stored_aliases.keys() ^ aliases.keys()}
