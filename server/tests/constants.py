from datetime import UTC, date, datetime

START_TIME = datetime(2026, 3, 2, 4, 0, tzinfo=UTC)
TODAY = date(2026, 3, 2)
