"""Marks the companies of which ownership may drop or flag a holding.

A search for a party's investments loads the whole shareholder list of these companies only.
"""

from collections.abc import Collection

import sqlalchemy as sa

from diligo.bulk import match_ids
from diligo.companies.models import HOLDINGS, IrregularHolderList

INSERT_IRREGULAR_LISTS = """
    INSERT INTO irregular_holder_lists (company_id)
    SELECT company_id FROM party_links
    WHERE company_id IN %(company_ids)s AND relationship IN %(relationships)s
    GROUP BY company_id
    HAVING MIN(source_id) <> MAX(source_id) OR MIN(relationship) <> MAX(relationship)
    OR SUM(share_ratio) > 100
"""


def refresh_irregular_lists(connection: sa.Connection, company_ids: Collection[int]) -> None:
    """Call this in the transaction that changes the holdings in company_ids."""
    if not company_ids:
        return
    is_refreshed = match_ids(IrregularHolderList.company_id, company_ids)
    connection.execute(sa.delete(IrregularHolderList).where(is_refreshed))
    parameters = {"company_ids": list(company_ids), "relationships": list(map(str, HOLDINGS))}
    connection.exec_driver_sql(INSERT_IRREGULAR_LISTS, parameters)
