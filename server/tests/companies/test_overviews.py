"""A stored overview must equal a recomputed one after every kind of write."""

from datetime import timedelta

import pytest
import sqlalchemy as sa
from sqlmodel import select

from diligo.companies import overviews
from diligo.companies.models import Company, StoredOverview
from diligo.companies.overviews import Overview, compute_stored_overview
from diligo.companies.service import get_company
from diligo.ownership.profiles import build_profile
from diligo.registry import writing
from diligo.registry.reindexing import reindex_companies
from tests.registry.harness import (
    FIRST_CODE,
    FIRST_NAME,
    JANUARY,
    MARCH,
    NOW,
    SECOND_CODE,
    Registry,
    create_cases,
)

OTHER_NAME = "北岸物流有限公司"


@pytest.fixture
def registry(engine, monkeypatch):
    """A registry whose one company has a stored overview."""
    monkeypatch.setattr(overviews, "MIN_STORED_RECORD_COUNT", 5)
    monkeypatch.setattr(overviews, "MIN_STORED_LINK_COUNT", 1)
    registry = Registry(engine)
    registry.import_company(FIRST_CODE, name=FIRST_NAME, legal_rep="王磊")
    registry.import_records("enforcements", create_cases(6))
    return registry


@pytest.fixture
def load_overviews(context):
    """Return a function that returns a company's stored overview and a recomputed one."""

    def load(credit_code=FIRST_CODE):
        with context.open_session() as session:
            company_id = get_company(session, credit_code).id
            stored = Overview.model_validate_json(session.get(StoredOverview, company_id).content)
            return stored, compute_stored_overview(session, company_id)

    return load


@pytest.fixture
def load_profile(context):
    def load(now=NOW):
        with context.open_session() as session:
            return build_profile(session, get_company(session, FIRST_CODE), now)

    return load


def get_first_record(profile, key):
    return next(item for item in profile.dimensions if item.key == key).records[0]


WRITES = {
    "addition": lambda registry: registry.import_records("litigation", create_cases(2)),
    "edit": lambda registry: registry.import_records(
        "enforcements", create_cases(6, court="上海市第一中级人民法院"), as_of=MARCH
    ),
    "snapshot_removal": lambda registry: registry.import_records(
        "enforcements", create_cases(4), as_of=MARCH, snapshot=True
    ),
    "replaced_representative": lambda registry: registry.import_company(
        FIRST_CODE, as_of=MARCH, legal_rep="李娜"
    ),
    "merged_penalty": lambda registry: registry.import_records(
        "environmental_penalties", [{"decision_number": "环罚7号"}]
    ),
}


@pytest.mark.parametrize("write", WRITES.values(), ids=WRITES)
def test_write_updates_the_stored_overview(registry, load_overviews, write):
    previous, _ = load_overviews()
    write(registry)
    stored, recomputed = load_overviews()
    assert stored == recomputed != previous


def test_rename_that_changes_a_role_updates_the_stored_overview(registry, load_overviews):
    case = {"applicant": OTHER_NAME, "respondent": "南岸物流有限公司"}
    registry.import_records("bankruptcy_cases", create_cases(1, **case))
    registry.import_records("former_names", [{"former_name": OTHER_NAME}])
    stored, recomputed = load_overviews()
    assert stored == recomputed
    assert stored.risk_totals.current["bankruptcy_cases"]["claimant"] == 1


def test_new_party_identifier_updates_the_stored_overview(registry, load_overviews):
    holder = {"shareholder": OTHER_NAME}
    registry.import_records("shareholders", [holder], as_of=JANUARY)
    previous, _ = load_overviews()
    registry.import_records("shareholders", [holder | {"party_identifier": SECOND_CODE}])
    stored, recomputed = load_overviews()
    assert stored == recomputed != previous


def test_unchanged_import_advances_the_dates_of_stored_links(registry, load_overviews):
    for as_of in (JANUARY, MARCH):
        registry.import_records("shareholders", [{"shareholder": OTHER_NAME}], as_of=as_of)
    stored, recomputed = load_overviews()
    assert stored == recomputed
    assert stored.links[-1].as_of == MARCH


def test_stored_overview_gives_the_same_profile_as_a_computed_one(registry, engine, load_profile):
    registry.import_records("shareholders", [{"shareholder": "ALEX", "shareholder_type": "自然人"}])
    registry.import_records("litigation", create_cases(2, judged_on="2020-01-01"))
    profile = load_profile()
    with engine.begin() as connection:
        connection.execute(sa.delete(StoredOverview))
    assert profile == load_profile()


def test_late_attachment_stores_an_overview(registry, load_overviews):
    registry.import_records("enforcements", create_cases(7, credit_code=SECOND_CODE))
    registry.import_company(SECOND_CODE, name=OTHER_NAME)
    stored, recomputed = load_overviews(SECOND_CODE)
    assert stored == recomputed
    assert stored.record_counts["enforcements"] == 7


def test_interrupted_import_keeps_the_stored_overview(registry, load_overviews, monkeypatch):
    def interrupt(*_arguments):
        raise KeyboardInterrupt

    previous, _ = load_overviews()
    # The last write of a batch's transaction.
    monkeypatch.setattr(writing, "index_new_companies", interrupt)
    with pytest.raises(KeyboardInterrupt):
        registry.import_records("litigation", create_cases(2))
    assert load_overviews() == (previous, previous)


def test_dry_run_keeps_the_stored_overview(registry, load_overviews):
    previous, _ = load_overviews()
    registry.import_records("litigation", create_cases(2), dry_run=True)
    assert load_overviews() == (previous, previous)


def test_company_with_few_records_has_no_stored_overview(registry, session):
    registry.import_company(SECOND_CODE, name=OTHER_NAME)
    registry.import_records("enforcements", create_cases(1, credit_code=SECOND_CODE))
    stored_codes = select(Company.credit_code).where(Company.id == StoredOverview.company_id)
    assert session.exec(stored_codes).all() == [FIRST_CODE]


def test_overview_over_the_size_limit_is_not_stored(registry, monkeypatch):
    monkeypatch.setattr(overviews, "MAX_STORED_BYTES", 100)
    registry.import_records("litigation", create_cases(1))
    assert registry.select_rows(StoredOverview) == []


def test_reindex_stores_missing_overviews(registry, engine):
    expected = registry.select_rows(StoredOverview)
    with engine.begin() as connection:
        connection.execute(sa.delete(StoredOverview))
    list(reindex_companies(engine))
    assert registry.select_rows(StoredOverview) == expected


def test_profile_does_not_recompute_a_stored_overview(registry, load_profile, monkeypatch):
    monkeypatch.delattr(overviews, "compute_overview")
    assert load_profile().risk_counts["enforcements"] == 6


def test_overview_of_another_release_is_ignored(registry, engine, load_profile):
    expected = load_profile()
    with engine.begin() as connection:
        connection.execute(sa.update(StoredOverview).values(format_hash="0", content=b"{}"))
    assert load_profile() == expected


def test_case_leaves_the_time_window_without_an_import(registry, load_profile):
    registry.import_records("litigation", create_cases(1, judged_on="2023-06-01"))
    scores = [load_profile(now).risk_score for now in (NOW, NOW + timedelta(days=1))]
    assert scores == [31, 30]


def test_stored_preview_links_to_a_company_that_is_imported_later(registry, load_profile):
    registry.import_records("shareholders", [{"shareholder": OTHER_NAME}])
    registry.import_company(SECOND_CODE, name=OTHER_NAME)
    assert get_first_record(load_profile(), "shareholders").links == {"shareholder": SECOND_CODE}
