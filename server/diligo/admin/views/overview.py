"""The console's first page: counts of what needs attention, each linked to its list."""

from datetime import timedelta
from typing import Any

from sqlmodel import Session, col, func, select
from starlette.requests import Request
from starlette_admin.views import CustomView
from starlette_admin.widgets import BaseWidget, CardRowWidget, ColumnWidget, StatWidget

from diligo.admin.middleware import BASE_URL, get_context, run_query
from diligo.admin.texts import create_lazy_text, get_text
from diligo.companies.models import Source
from diligo.feedback.models import Feedback
from diligo.learning.models import Article, LiveSession, LiveState, Track
from diligo.referrals.models import Referral
from diligo.referrals.schemas import ReferralStatus
from diligo.registry.refresh.models import RefreshRun, RefreshStatus


def create_overview() -> CustomView:
    return CustomView(
        menu_label=create_lazy_text("overview"),
        icon="fa-solid fa-gauge",
        route_name="index",
        widget=_create_widget,
    )


async def _create_widget(request: Request) -> BaseWidget:
    now = get_context(request).adapters.clock.get_time()
    week_start = now - timedelta(days=7)
    cards = [
        _create_card(
            "new_referrals",
            "referrals/list?filter=status__eq%3Dsubmitted",
            Referral.status == ReferralStatus.SUBMITTED,
        ),
        _create_card("recent_feedback", "feedback/list", Feedback.created_at > week_start),
        _create_card(
            "scheduled_explainers",
            "articles/list?filter=track__eq%3Dpicture",
            (col(Article.track) == Track.PICTURE) & (col(Article.published_at) > now),
        ),
        _create_card(
            "open_live_sessions", "live-sessions/list", LiveSession.state != LiveState.ENDED
        ),
        _create_card("overdue_sources", "sources/list", col(Source.overdue_at) <= now),
        _create_card(
            "failed_refreshes",
            "refresh-runs/list?filter=status__in%3Dfailed,refused",
            col(RefreshRun.status).in_((RefreshStatus.FAILED, RefreshStatus.REFUSED))
            & (col(RefreshRun.started_at) > week_start),
        ),
    ]
    return ColumnWidget(
        children=[CardRowWidget(children=[*cards[:3]]), CardRowWidget(children=[*cards[3:]])]
    )


def _create_card(name: str, path: str, condition: Any) -> StatWidget:
    def count_rows(session: Session) -> int:
        return session.exec(select(func.count()).where(condition)).one()

    return StatWidget(
        title=get_text(f"overview.{name}"),
        link=f"{BASE_URL}/{path}",
        value_callback=lambda request: run_query(request, count_rows),
    )
