"""Links the parties that records name to companies in the registry."""

from typing import NamedTuple

from pydantic import BaseModel
from sqlmodel import Session

from diligo.companies.parties import resolve_companies
from diligo.companies.schemas import Record


class Mention(NamedTuple):
    """A party field of the record records[dimension_key][record_index]."""

    dimension_key: str
    record_index: int
    field_key: str
    normalized_name: str
    # The source's own identifier for the party, which overrules a match by name.
    identifier: str | None
    # The company that the record is about, which does not link to itself.
    company_id: int


class UnlinkedRecords(BaseModel):
    # By dimension key. Each record's links are empty.
    records: dict[str, list[Record]]
    mentions: list[Mention]


def link_records(session: Session, unlinked: UnlinkedRecords) -> dict[str, list[Record]]:
    """Fill the links of the records in place, and return the records by dimension key."""
    names = {mention.normalized_name for mention in unlinked.mentions}
    companies = resolve_companies(session, names).by_name
    for key, index, field_key, name, identifier, company_id in unlinked.mentions:
        party = companies.get(name)
        if party and party.id != company_id and identifier in (None, party.credit_code):
            unlinked.records[key][index].links[field_key] = party.credit_code
    return unlinked.records
