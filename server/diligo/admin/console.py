"""The staff console, mounted at /admin."""

from pathlib import Path

from fastapi import FastAPI
from starlette.middleware import Middleware
from starlette_admin import BaseAdmin
from starlette_admin.export import ExportConfig
from starlette_admin.i18n import I18nConfig

from diligo.admin.auth_provider import StaffAuthProvider
from diligo.admin.files import FILE_ROUTES
from diligo.admin.middleware import (
    BASE_URL,
    ConsoleDatabase,
    DatabaseSessionMiddleware,
    OutageMiddleware,
    StaffMiddleware,
)
from diligo.admin.texts import create_lazy_text, get_text
from diligo.admin.views.articles import ArticleView
from diligo.admin.views.changes import StaffChangeView
from diligo.admin.views.feedback import FeedbackView
from diligo.admin.views.live_sessions import LiveSessionView
from diligo.admin.views.overview import create_overview
from diligo.admin.views.pictures import PictureView
from diligo.admin.views.referrals import ReferralView
from diligo.admin.views.registry import ImportRunView, RefreshRunView, RejectedRowView, SourceView
from diligo.auth.hashing import compute_hmac
from diligo.registry.refresh.runs import MAX_STORED_REJECTED_ROWS

VIEW_CLASSES = (
    ReferralView,
    FeedbackView,
    ArticleView,
    PictureView,
    LiveSessionView,
    SourceView,
    ImportRunView,
    RefreshRunView,
    RejectedRowView,
    StaffChangeView,
)


def mount_console(app: FastAPI) -> None:
    context = app.state.context
    database = ConsoleDatabase(context, app.state.connection_semaphore)
    # The library's SQLAlchemy Admin would open sessions without regard to the connection slots.
    admin = BaseAdmin(
        title=create_lazy_text("title"),
        base_url=BASE_URL,
        templates_dir=str(Path(__file__).with_name("templates")),
        static_dir=str(Path(__file__).with_name("static")),
        index_view=create_overview(),
        auth_provider=StaffAuthProvider(),
        secret_key=compute_hmac(context.settings, "console-cookies"),
        middlewares=[Middleware(OutageMiddleware), Middleware(StaffMiddleware, database=database)],
        i18n_config=I18nConfig(default_locale="zh", language_switcher=["zh", "en"]),
        timezone_config=None,
        export_config=ExportConfig(max_rows=MAX_STORED_REJECTED_ROWS),
    )
    # Innermost, so that a request without a CSRF token or an account gets no session.
    admin.middlewares.append(Middleware(DatabaseSessionMiddleware, database=database))
    admin.routes.extend(FILE_ROUTES)
    admin.templates.env.globals["get_text"] = get_text
    for view_class in VIEW_CLASSES:
        admin.add_view(view_class())
    admin.mount_to(app)
