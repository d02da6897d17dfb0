"""Loads the starter library, and adds fictional news and live courses."""

from datetime import datetime, timedelta
from pathlib import Path

from diligo.context import Context
from diligo.learning.library.loading import load_articles
from diligo.learning.library.sources import LIBRARY_DIRECTORY, read_sources
from diligo.learning.models import LiveSession, LiveState

# The offset from the current hour, the state, and the titles in English and Chinese.
LIVE_COURSES = (
    (timedelta(0), LiveState.LIVE, "Reading enforcement records", "被执行记录实例解读"),
    (timedelta(days=1), LiveState.SCHEDULED, "Tracing the actual controller", "穿透识别实际控制人"),
    (timedelta(days=6), LiveState.SCHEDULED, "Verifying revenue on site", "现场调查如何核实收入"),
    (timedelta(days=-7), LiveState.ENDED, "The Company Law for lenders", "新公司法与信贷实务"),
)


def seed_learning_content(context: Context) -> None:
    now = context.adapters.clock.get_time()
    storage = context.adapters.storage
    load_articles(context.engine, storage, read_sources(LIBRARY_DIRECTORY), now)
    for index, news_item in enumerate(read_sources(Path(__file__).parent)):
        load_articles(context.engine, storage, [news_item], now - timedelta(days=index, hours=2))
    _schedule_live_courses(context, now.replace(minute=0, second=0, microsecond=0))


def _schedule_live_courses(context: Context, current_hour: datetime) -> None:
    """Reset the courses on each start, so that every state stays represented."""
    with context.open_session() as session:
        for index, (offset, state, title_en, title_zh) in enumerate(LIVE_COURSES, start=1):
            url = f"https://example.com/courses/{index}"
            session.merge(
                LiveSession(
                    id=f"{index:032x}",
                    title_en=title_en,
                    title_zh=title_zh,
                    speaker="示例培训中心 Example Academy",
                    starts_at=current_hour + offset,
                    state=state,
                    stream_url=url,
                    replay_url=f"{url}/replay" if state is LiveState.ENDED else None,
                )
            )
        session.commit()
