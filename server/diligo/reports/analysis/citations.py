"""Loads the records that the analysis cites."""

from collections import defaultdict
from collections.abc import Iterable

from sqlmodel import Session

from diligo.companies.records import load_records
from diligo.companies.schemas import Record
from diligo.reports.analysis.evidence import Evidence
from diligo.reports.schemas import Citation


def load_cited_records(
    session: Session, evidence: Evidence, citations: Iterable[Citation]
) -> dict[str, list[Record]]:
    """Return the records by dimension key, from the profile where it lists them."""
    item_ids: dict[str, set[str]] = defaultdict(set)
    for citation in citations:
        item_ids[citation.dimension].add(citation.item_id)
    listed_records = {}
    unlisted_ids = {}
    for key, ids in item_ids.items():
        listed_records[key] = [
            record for record in evidence.dimensions[key].records if record.item_id in ids
        ]
        ids -= {record.item_id for record in listed_records[key]}
        unlisted_ids[key] = [
            fact.record_id for fact in evidence.get_facts(key) if fact.item_id in ids
        ]
    unlisted_records = load_records(session, unlisted_ids)
    return {key: records + unlisted_records[key] for key, records in listed_records.items()}
