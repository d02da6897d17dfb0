"""Brings the whole index in line with the current regions, readings and ranking."""

from collections.abc import Iterator
from typing import NamedTuple

import sqlalchemy as sa
from sqlmodel import col

from diligo.companies.models import Company
from diligo.companies.overviews import refresh_overviews
from diligo.registry.locks import hold_import_lock
from diligo.search.index import index_companies

BATCH_SIZE = 5000


class ReindexedBatch(NamedTuple):
    last_company_id: int
    company_count: int
    changed_count: int


def reindex_companies(
    engine: sa.Engine, after_id: int = 0, batch_size: int = BATCH_SIZE
) -> Iterator[ReindexedBatch]:
    """Yield each committed batch of the companies whose id exceeds after_id.

    The import lock is held for one batch at a time, so imports run between batches.
    """
    query = sa.select(col(Company.id)).order_by(col(Company.id)).limit(batch_size)
    while True:
        with hold_import_lock(engine) as connection:
            company_ids = connection.scalars(query.where(col(Company.id) > after_id)).all()
            if not company_ids:
                return
            changed_count = index_companies(connection, company_ids)
            refresh_overviews(connection, company_ids)
            connection.commit()
        after_id = company_ids[-1]
        yield ReindexedBatch(after_id, len(company_ids), changed_count)
