import pytest

from diligo.companies.catalogue import Tab
from diligo.reports.snapshot import build_snapshot
from tests.constants import START_TIME
from tests.factories import insert_records


@pytest.fixture
def add_record(session, company):
    def insert_company_records(dimension, record_count=1, **payload):
        return insert_records(session, company, dimension, record_count, **payload)[0]

    return insert_company_records


@pytest.fixture
def get_snapshot(session, company):
    def build_committed_snapshot(subject=company, groups=tuple(Tab), now=START_TIME):
        snapshot = build_snapshot(session, subject.credit_code, list(groups), now)
        session.commit()
        return snapshot

    return build_committed_snapshot


@pytest.fixture
def get_findings(get_snapshot):
    return lambda **options: {item.key: item for item in get_snapshot(**options).findings}
