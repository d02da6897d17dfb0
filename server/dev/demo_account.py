"""Gives the test login a watch list, and alerts that the real importer and worker produce.

The source starts in an earlier state and reaches the content of its CSV files in two steps.
"""

from datetime import timedelta
from typing import NamedTuple

from dev.fakes import FakeClock
from dev.registry.source import InMemoryRegistrySource, Row
from dev.settings import TEST_LOGIN
from diligo.auth.identifiers import Identifier
from diligo.auth.users import find_user, get_or_create_user
from diligo.companies.service import get_company
from diligo.context import Context
from diligo.monitoring.jobs import process_alerts
from diligo.monitoring.watches import watch_companies

LANYU, QIJI, LANXU = "91330108MA2XK7LY4R", "91370214MAFD1YM20K", "91420100MA1PN9LJ00"
YANCHUAN, HELI, TINGZHOU = "91330212MA5NQ72J6J", "91320214MAXEB97RX0", "91310115MAD1TJ3Y96"
TROUBLED_COMPANY = "91410100MA6Q94P783"
WATCHED_CREDIT_CODES = (LANYU, QIJI, LANXU, YANCHUAN, HELI, TINGZHOU, TROUBLED_COMPANY)


class EarlierState(NamedTuple):
    credit_code: str
    dimension: str
    # The earlier values by row index. None means that the row did not exist.
    rows: dict[int, Row | None]


YESTERDAY_CHANGES = (
    EarlierState(LANYU, "abnormal_operations", {0: None}),
    EarlierState(LANYU, "enforcements", {2: {"status": "执行中"}}),
    EarlierState(TROUBLED_COMPANY, "business_registration", {0: {"registered_capital": "2亿元"}}),
    EarlierState(TROUBLED_COMPANY, "enforcements", {2: None}),
)
TODAY_CHANGES = (
    EarlierState(YANCHUAN, "patents", {0: {"status": "实质审查"}}),
    EarlierState(YANCHUAN, "shareholders", {0: {"share_ratio": "69"}, 2: {"share_ratio": "8"}}),
    EarlierState(HELI, "enforcements", {0: None}),
    EarlierState(QIJI, "administrative_penalties", {0: None}),
    EarlierState(LANYU, "dishonest_debtors", {0: None}),
)


def create_demo_account(context: Context, source: InMemoryRegistrySource, clock: FakeClock) -> None:
    """Do nothing if the account exists."""
    identifier = Identifier("email", TEST_LOGIN)
    with context.open_session() as session:
        if find_user(session, identifier):
            return
    final_rows = {}
    for credit_code, dimension, overrides in (*YESTERDAY_CHANGES, *TODAY_CHANGES):
        rows = final_rows[credit_code, dimension] = source.get_rows(credit_code, dimension)
        earlier_rows = [
            row | override
            for index, row in enumerate(rows)
            if (override := overrides.get(index, {})) is not None
        ]
        source.set_rows(credit_code, dimension, earlier_rows)

    clock.advance(timedelta(days=-1))
    source.refresh(context)
    with context.open_session() as session:
        user = get_or_create_user(session, identifier, "en", clock.get_time())
        companies = [get_company(session, code) for code in WATCHED_CREDIT_CODES]
        watch_companies(session, user.id, companies, clock.get_time())
        session.commit()

    def apply_changes(changes: tuple[EarlierState, ...]) -> None:
        for credit_code, dimension, _ in changes:
            source.set_rows(credit_code, dimension, final_rows[credit_code, dimension])
        source.refresh(context)
        process_alerts(context)

    apply_changes(YESTERDAY_CHANGES)
    clock.advance(timedelta(days=1))
    apply_changes(TODAY_CHANGES)
