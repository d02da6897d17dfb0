"""Recomputes the controllers of the watched companies below those whose holders changed."""

from collections import defaultdict
from collections.abc import Collection
from datetime import datetime

import sqlalchemy as sa
from sqlmodel import Session, col, select

from diligo.bulk import match_ids
from diligo.companies.catalogue import get_catalogue
from diligo.companies.models import Company
from diligo.companies.normalization import normalize_text
from diligo.monitoring.controllers import CONTROLLER_DIMENSION, Controller, load_controllers
from diligo.monitoring.fan_out import build_event_row, create_alerts
from diligo.monitoring.models import AlertEvent, ControllerCheck, Watch
from diligo.monitoring.schemas import AlertContent, AlertTarget, ValueChange
from diligo.monitoring.sentences import compose_sentence, format_value
from diligo.ownership.nodes import get_company_node
from diligo.ownership.party_edges import load_party_edges
from diligo.ownership.structure import MAX_DEPTH
from diligo.registry.models import ChangeKind
from diligo.schemas import LocalizedText

CHECK_BATCH_SIZE = 100


def process_controller_checks(session: Session, last_run_id: int, now: datetime) -> int:
    """Process one batch of the checks of runs up to last_run_id, and return its size."""
    checks = session.exec(
        select(ControllerCheck)
        .where(ControllerCheck.run_id <= last_run_id)
        .order_by(col(ControllerCheck.id))
        .limit(CHECK_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    ).all()
    if not checks:
        return 0
    company_ids = _find_descendant_ids(session, {check.company_id for check in checks})
    _compare_controllers(session, company_ids, max(check.run_id for check in checks), now)
    is_claimed = match_ids(ControllerCheck.id, [check.id for check in checks])
    session.connection().execute(sa.delete(ControllerCheck).where(is_claimed))
    return len(checks)


def _find_descendant_ids(session: Session, company_ids: set[int]) -> set[int]:
    """Return company_ids and all companies that they hold, down to a structure's depth."""
    found_ids = set(company_ids)
    level = list(map(get_company_node, _load_companies(session, company_ids)))
    for _ in range(MAX_DEPTH):
        investees = {
            edge.company.company_id: edge.company
            for edges in load_party_edges(session, level).values()
            for edge in edges
            if edge.company.company_id and edge.company.company_id not in found_ids
        }
        if not investees:
            break
        found_ids.update(investees)
        level = list(investees.values())
    return found_ids


def _compare_controllers(
    session: Session, company_ids: set[int], run_id: int, now: datetime
) -> None:
    """The watches are locked before the computation, so a second worker finds them updated."""
    connection = session.connection()
    stored_columns = [getattr(Watch, name) for name in Controller().get_columns()]
    watches = connection.execute(
        sa.select(col(Watch.company_id), col(Watch.user_id), *stored_columns)
        .where(match_ids(Watch.company_id, company_ids))
        .order_by(col(Watch.company_id), col(Watch.user_id))
        .with_for_update()
    ).all()
    if not watches:
        return
    companies = _load_companies(session, {watch.company_id for watch in watches})
    controllers = load_controllers(session, companies)
    outdated_user_ids = defaultdict(list)
    for company_id, user_id, *stored_values in watches:
        if (stored := Controller(*stored_values)) != controllers[company_id]:
            outdated_user_ids[company_id, stored].append(user_id)

    recipients = {}
    for (company_id, stored), user_ids in outdated_user_ids.items():
        current = controllers[company_id]
        is_outdated = (col(Watch.company_id) == company_id) & col(Watch.user_id).in_(user_ids)
        connection.execute(sa.update(Watch).where(is_outdated).values(current.get_columns()))
        if not _is_same_party(stored, current):
            row = build_event_row(_describe_succession(stored, current, now), company_id, run_id)
            result = connection.execute(sa.insert(AlertEvent).values(**row, first_report_id=0))
            recipients[result.lastrowid] = user_ids
    if recipients:
        pairs = [(event_id, user_id) for event_id, ids in recipients.items() for user_id in ids]
        is_recipient = sa.tuple_(col(AlertEvent.id), col(Watch.user_id)).in_(pairs)
        create_alerts(session, match_ids(AlertEvent.id, recipients), is_recipient)


def _is_same_party(stored: Controller, current: Controller) -> bool:
    """A renamed company keeps its key. An organization that enters the registry keeps its name."""
    is_same_name = normalize_text(stored.name or "") == normalize_text(current.name or "")
    return stored.key == current.key or is_same_name


def _describe_succession(stored: Controller, current: Controller, now: datetime) -> AlertContent:
    dimension = get_catalogue()[CONTROLLER_DIMENSION]
    before, after = _describe_controller(stored), _describe_controller(current)
    key = f"{dimension.key}.{'changed' if current.key else 'undetermined'}"
    values = {"before": before if stored.key else None, "after": after}
    return AlertContent(
        dimension=dimension.key,
        dimension_label=dimension.label,
        severity=dimension.severity if stored.key else "medium",
        change_type=ChangeKind.CHANGED,
        summary=compose_sentence(key, values=values),
        changes=[
            ValueChange(label=compose_sentence("controller.label"), before=before, after=after)
        ],
        target=AlertTarget(tab=dimension.tab, dimension=dimension.key, item_id=None),
        occurred_at=now,
    )


def _describe_controller(controller: Controller) -> LocalizedText:
    if controller.name is None:
        return compose_sentence("controller.undetermined")
    text = format_value("party", controller.name)
    if controller.is_suspected:
        text = compose_sentence("controller.suspected", values={"name": text})
    if controller.is_incomplete:
        text = compose_sentence("controller.incomplete", values={"name": text})
    return text


def _load_companies(session: Session, company_ids: Collection[int]) -> list[Company]:
    return list(session.exec(select(Company).where(match_ids(Company.id, company_ids))))
