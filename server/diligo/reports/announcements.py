"""The push that announces a slow report."""

from datetime import datetime, timedelta

from sqlmodel import Session

from diligo.notifications.outbox import PushMessage, enqueue_pushes
from diligo.reports.content.translations import Translator
from diligo.reports.models import Report
from diligo.reports.schemas import ReportKind, ReportState

# After this long, the app tells the user to expect a notification.
PUSH_THRESHOLD = timedelta(seconds=30)


def announce_slow_report(session: Session, report: Report, now: datetime) -> None:
    """Queue a push for a report that is ready or has failed, if it took PUSH_THRESHOLD or more."""
    if now - report.queued_at < PUSH_THRESHOLD:
        return
    key = "push.failed" if report.state == ReportState.FAILED else "push.ready"
    if report.kind == ReportKind.FINANCIAL:
        key = f"financial.{key}"
    text = Translator(report.language).get_text(key, company=report.company_name)
    data = {"type": "report", "reportId": report.id}
    enqueue_pushes(session, [PushMessage(report.user_id, text, data)], now)
