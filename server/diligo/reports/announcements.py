"""How the user learns that background work has changed a report."""

from datetime import datetime, timedelta

from sqlmodel import Session

from diligo.notifications.events import lock_announced_job, publish_event
from diligo.notifications.models import EventTopic
from diligo.notifications.outbox import PushMessage, enqueue_pushes
from diligo.reports.content.translations import Translator
from diligo.reports.models import Report
from diligo.reports.schemas import ReportKind, ReportState

# After this long, the app tells the user to expect a notification.
PUSH_THRESHOLD = timedelta(seconds=30)


def lock_claimed_report(session: Session, claimed_report: Report) -> Report | None:
    return lock_announced_job(session, claimed_report, claimed_report.user_id)


def announce_change(session: Session, report: Report) -> None:
    publish_event(session, EventTopic.REPORTS, [report.user_id])


def announce_result(session: Session, report: Report, now: datetime) -> None:
    """Announce a report that is ready or has failed, with a push if it was slow."""
    if now - report.queued_at >= PUSH_THRESHOLD:
        key = "push.failed" if report.state == ReportState.FAILED else "push.ready"
        if report.kind == ReportKind.FINANCIAL:
            key = f"financial.{key}"
        text = Translator(report.language).get_text(key, company=report.company_name)
        data = {"type": "report", "reportId": report.id}
        enqueue_pushes(session, [PushMessage(report.user_id, text, data)], now)
    announce_change(session, report)
