"""Daily limits on reports and their e-mails."""

from datetime import date, datetime, timedelta

from sqlmodel import Session

from diligo.adapters.clock import get_calendar_date, get_day_start
from diligo.errors import RateLimitError
from diligo.reports.models import ReportUsage
from diligo.reports.schemas import ReportQuota

DAILY_REPORT_LIMIT = 20
DAILY_MAIL_LIMIT = 50


def get_quota(session: Session, user_id: str, today: date) -> ReportQuota:
    report_count = _get_usage(session, user_id, today).report_count
    return ReportQuota(
        limit=DAILY_REPORT_LIMIT,
        used=report_count,
        remaining=DAILY_REPORT_LIMIT - report_count,
        resets_at=get_day_start(today + timedelta(days=1)),
    )


def reserve_report(session: Session, user_id: str, now: datetime) -> None:
    """Count one report, or raise RateLimitError. Requires the lock on the user's row."""
    usage = _get_usage(session, user_id, get_calendar_date(now))
    if usage.report_count >= DAILY_REPORT_LIMIT:
        raise RateLimitError(
            "daily_limit_reached", f"The limit of {DAILY_REPORT_LIMIT} reports a day is reached"
        )
    usage.report_count += 1
    session.add(usage)


def try_reserve_mail(session: Session, user_id: str, now: datetime) -> bool:
    """Count one e-mail, or return False at the limit. Requires the lock on the user's row."""
    usage = _get_usage(session, user_id, get_calendar_date(now))
    if usage.mail_count >= DAILY_MAIL_LIMIT:
        return False
    usage.mail_count += 1
    session.add(usage)
    return True


def _get_usage(session: Session, user_id: str, day: date) -> ReportUsage:
    return session.get(ReportUsage, (user_id, day)) or ReportUsage(user_id=user_id, day=day)
