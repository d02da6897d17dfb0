from datetime import date, datetime, timedelta, timezone
from decimal import Decimal

import pytest
import sqlalchemy as sa

from diligo import bulk
from diligo.companies.models import PartyLink, Source

LINK = {
    "company_id": 1,
    "record_id": 2**40,
    "relationship": "shareholder",
    "party_name": "𠮷'\"\\%s\n null",
    "normalized_party_name": "null",
    "party_identifier": None,
    "party_type": "",
    "position": None,
    "share_ratio": Decimal("0E-8"),
    "source_id": 1,
    "as_of": date(2026, 1, 1),
}


@pytest.fixture
def connection(engine):
    with engine.connect() as connection:
        yield connection


@pytest.mark.parametrize("share_ratio", [Decimal("0E-8"), Decimal("33.33333333"), None])
def test_values_are_stored_unchanged(connection, share_ratio):
    row = LINK | {"share_ratio": share_ratio}
    bulk.insert_rows(connection, PartyLink, [row])
    assert connection.execute(sa.select(PartyLink)).mappings().all() == [row]


def test_a_time_keeps_its_instant(connection):
    time = datetime(2026, 1, 1, 3, tzinfo=timezone(timedelta(hours=8)))
    bulk.insert_rows(connection, Source, [{"name": "Court", "overdue_at": time}])
    assert connection.scalar(sa.select(Source.overdue_at)) == time


def test_an_overlong_value_is_refused(connection):
    with pytest.raises(sa.exc.DBAPIError):
        bulk.insert_rows(connection, PartyLink, [LINK | {"position": "长" * 300}])


def test_rows_beyond_one_document_are_all_inserted(connection, monkeypatch):
    monkeypatch.setattr(bulk, "MAX_DOCUMENT_BYTES", 200)
    bulk.insert_rows(connection, PartyLink, [LINK | {"record_id": number} for number in range(5)])
    assert sorted(connection.scalars(sa.select(PartyLink.record_id))) == [0, 1, 2, 3, 4]
