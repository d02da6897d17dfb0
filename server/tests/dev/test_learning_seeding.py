from sqlmodel import select

from dev.learning.seeding import LIVE_COURSES, seed_learning_content
from diligo.learning.models import Article, LiveSession, LiveState, Track


def test_repeated_seeding_adds_news_and_courses_once(context, session):
    seed_learning_content(context)
    seed_learning_content(context)

    states = session.exec(select(LiveSession.state)).all()
    assert (len(states), set(states)) == (len(LIVE_COURSES), set(LiveState))
    assert len(session.exec(select(Article).where(Article.track == Track.NEWS)).all()) == 3
