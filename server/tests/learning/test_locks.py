"""A row that staff could delete is locked before a user's row that references it is inserted."""

import pytest
from sqlalchemy.exc import OperationalError

from diligo.learning.articles import save_progress
from diligo.learning.live import save_reminder
from diligo.learning.reader import Reader
from diligo.learning.schemas import ProgressUpdate
from tests.constants import START_TIME
from tests.learning.factories import insert_article, insert_live_session


def assert_locked(context, row):
    with context.open_session() as session, pytest.raises(OperationalError, match=r"(?i)lock"):
        session.get(type(row), row.id, with_for_update={"nowait": True})


def test_progress_locks_its_article(context, session, user):
    article = insert_article(session)

    save_progress(
        session, Reader(user.id, "en", START_TIME), article.id, ProgressUpdate(completed=True)
    )

    assert_locked(context, article)


def test_reminder_locks_its_live_session(context, session, user):
    live_session = insert_live_session(session)

    save_reminder(session, Reader(user.id, "en", START_TIME), live_session.id, is_enabled=True)

    assert_locked(context, live_session)
