"""The current time and the calendar day."""

from datetime import UTC, date, datetime
from typing import Protocol
from zoneinfo import ZoneInfo

CALENDAR_TIME_ZONE = ZoneInfo("Asia/Shanghai")


class Clock(Protocol):
    def get_time(self) -> datetime:
        """Return the current UTC time in whole seconds, the precision of DATETIME columns."""


class SystemClock:
    def get_time(self) -> datetime:
        return datetime.now(UTC).replace(microsecond=0)


def get_calendar_date(time: datetime) -> date:
    return time.astimezone(CALENDAR_TIME_ZONE).date()


def get_day_start(day: date) -> datetime:
    return datetime(day.year, day.month, day.day, tzinfo=CALENDAR_TIME_ZONE)
