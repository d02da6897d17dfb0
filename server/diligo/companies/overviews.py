"""What a profile shows of a company's own records: counts, previews and risk totals.

An overview depends on neither the date nor other companies. That of a company with many records is
stored by the transaction that changes them. Any other is computed when it is read.
"""

from collections.abc import Collection
from functools import cache
from hashlib import blake2b

import sqlalchemy as sa
from pydantic import BaseModel
from pydantic_core import to_json
from sqlmodel import Session, col

from diligo.bulk import match_ids
from diligo.companies.catalogue import get_catalogue, get_risk_keys
from diligo.companies.link_rows import LinkRow, classify_link, fetch_company_links
from diligo.companies.listings import summarize_listings
from diligo.companies.models import HOLDINGS, ROLES, DimensionRecord, StoredOverview
from diligo.companies.party_kinds import WORDINGS
from diligo.companies.queries import fetch_rows
from diligo.companies.record_links import UnlinkedRecords
from diligo.companies.records import load_unlinked_records
from diligo.companies.risk_counts import RiskTotals, count_risk_totals

# Raise this when a change to the code alters the overview of the same records.
FORMAT_VERSION = 1
PREVIEW_RECORD_COUNT = 3
MIN_STORED_RECORD_COUNT = 100
MIN_STORED_LINK_COUNT = 100
# Keeps an insert below the server's max_allowed_packet.
MAX_STORED_BYTES = 2_000_000

SELECT_CONTENT = """
    SELECT content FROM stored_overviews
    WHERE company_id = %(company_id)s AND format_hash = %(format_hash)s
"""


class Overview(BaseModel):
    # By dimension key. A dimension without a record may be absent.
    record_counts: dict[str, int]
    previews: UnlinkedRecords
    risk_totals: RiskTotals
    # The classified holdings and roles, in the stored overview of a company that has many.
    links: list[LinkRow] | None = None


def get_overview(session: Session, company_id: int, record_limit: int) -> Overview:
    """Return the overview whose previews have at most record_limit records a dimension."""
    if record_limit == PREVIEW_RECORD_COUNT:
        format_hash = compute_format_hash()
        if rows := fetch_rows(
            session, SELECT_CONTENT, company_id=company_id, format_hash=format_hash
        ):
            return Overview.model_validate_json(rows[0].content)
    return compute_overview(session, company_id, record_limit)


def compute_overview(session: Session, company_id: int, record_limit: int) -> Overview:
    counts, record_ids = summarize_listings(session, company_id, record_limit)
    has_risks = any(counts[key] for key in get_risk_keys())
    return Overview(
        record_counts=counts,
        previews=load_unlinked_records(session, record_ids),
        risk_totals=count_risk_totals(session, company_id) if has_risks else RiskTotals(),
    )


def compute_stored_overview(session: Session, company_id: int) -> Overview:
    overview = compute_overview(session, company_id, PREVIEW_RECORD_COUNT)
    links = fetch_company_links(session, [company_id], HOLDINGS + ROLES)
    if len(links) >= MIN_STORED_LINK_COUNT:
        overview.links = [
            link._replace(party_kind=classify_link(link), party_type=None) for link in links
        ]
    return overview


def refresh_overviews(connection: sa.Connection, company_ids: Collection[int]) -> None:
    """Replace the stored overviews of company_ids. The caller holds the import lock and commits."""
    if not company_ids:
        return
    large_company_ids = connection.scalars(
        sa.select(col(DimensionRecord.company_id))
        .where(match_ids(DimensionRecord.company_id, company_ids))
        .group_by(col(DimensionRecord.company_id))
        .having(sa.func.count() >= MIN_STORED_RECORD_COUNT)
    ).all()
    connection.execute(
        sa.delete(StoredOverview).where(match_ids(StoredOverview.company_id, company_ids))
    )
    with Session(connection) as session:
        for company_id in large_company_ids:
            overview = compute_stored_overview(session, company_id)
            content = to_json(overview, by_alias=True)
            if len(content) <= MAX_STORED_BYTES:
                statement = sa.insert(StoredOverview).values(
                    company_id=company_id,
                    format_hash=compute_format_hash(),
                    has_links=overview.links is not None,
                    content=content,
                )
                connection.execute(statement)


def refresh_stored_links(connection: sa.Connection, company_ids: Collection[int]) -> None:
    """Refresh the overviews that store links, after a change to nothing but the links' dates."""
    statement = sa.select(col(StoredOverview.company_id)).where(
        match_ids(StoredOverview.company_id, company_ids), col(StoredOverview.has_links)
    )
    refresh_overviews(connection, connection.scalars(statement).all())


@cache
def compute_format_hash() -> str:
    """Hash what an overview depends on besides records, so that a release ignores older ones."""
    inputs = [
        FORMAT_VERSION,
        get_catalogue(),
        WORDINGS,
        Overview.model_json_schema(),
        PREVIEW_RECORD_COUNT,
    ]
    return blake2b(to_json(inputs), digest_size=16).hexdigest()
