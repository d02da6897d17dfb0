"""How the user learns that background work has changed a report."""

from datetime import datetime, timedelta

from sqlmodel import Session

from diligo.auth.models import User
from diligo.jobs import lock_leased_job
from diligo.notifications.events import publish_event
from diligo.notifications.models import EventTopic
from diligo.notifications.outbox import PushMessage, enqueue_pushes
from diligo.reports.content.translations import Translator
from diligo.reports.models import Report
from diligo.reports.schemas import ReportState

# After this long, the app tells the user to expect a notification.
PUSH_THRESHOLD = timedelta(seconds=30)


def lock_claimed_report(session: Session, claimed_report: Report) -> Report | None:
    """Lock the report as lock_leased_job does, for a change that will be announced."""
    # An announcement's foreign key locks the user. Requests lock the user before the report.
    session.get(User, claimed_report.user_id, with_for_update={"read": True})
    return lock_leased_job(session, claimed_report)


def announce_change(session: Session, report: Report) -> None:
    publish_event(session, EventTopic.REPORTS, [report.user_id])


def announce_result(session: Session, report: Report, now: datetime) -> None:
    """Announce a report that is ready or has failed, with a push if it was slow."""
    if now - report.queued_at >= PUSH_THRESHOLD:
        key = "push.failed" if report.state == ReportState.FAILED else "push.ready"
        text = Translator(report.language).get_text(key, company=report.company_name)
        data = {"type": "report", "reportId": report.id}
        enqueue_pushes(session, [PushMessage(report.user_id, text, data)], now)
    announce_change(session, report)
