"""Articles and picture explainers, and their publication."""

from typing import Any

from pydantic import Field
from sqlalchemy.exc import IntegrityError
from sqlmodel import Session, col, select
from starlette.requests import Request
from starlette_admin.actions import link_row_action, row_action
from starlette_admin.exceptions import ActionFailed, FormValidationError
from starlette_admin.fields import NumberField, StringField, TextAreaField
from starlette_admin.flash import flash

from diligo.admin.fields import BeijingTimeField, create_choice_field
from diligo.admin.forms import BeijingTime, BilingualForm, Position, create_field_error
from diligo.admin.middleware import BASE_URL, get_context
from diligo.admin.texts import choose_text, create_lazy_text, get_text
from diligo.admin.views.editable import ContentView
from diligo.learning.models import (
    MAX_SLUG_LENGTH,
    MAX_SUMMARY_LENGTH,
    Article,
    ArticleImage,
    Track,
    generate_id,
)

MAX_BODY_LENGTH = 50_000


class ArticleForm(BilingualForm):
    track: Track
    published_at: BeijingTime | None = None
    position: Position = 0
    slug: str = Field(default_factory=generate_id, max_length=MAX_SLUG_LENGTH)
    summary_zh: str | None = Field(default=None, max_length=MAX_SUMMARY_LENGTH)
    summary_en: str | None = Field(default=None, max_length=MAX_SUMMARY_LENGTH)
    body_zh: str | None = Field(default=None, max_length=MAX_BODY_LENGTH)
    body_en: str | None = Field(default=None, max_length=MAX_BODY_LENGTH)


def get_publication_state(request: Request, article: Article) -> str:
    if article.published_at is None:
        return "draft"
    now = get_context(request).adapters.clock.get_time()
    return "scheduled" if article.published_at > now else "published"


class ArticleView(ContentView):
    table = Article
    form_model = ArticleForm
    icon = "fa-solid fa-book-open"
    fields = (
        StringField("title_zh"),
        StringField("title_en"),
        create_choice_field("track", Track),
        create_choice_field(
            "publication", ("draft", "scheduled", "published"), getter=get_publication_state
        ),
        BeijingTimeField("published_at"),
        NumberField("position"),
        StringField("slug"),
        TextAreaField("summary_zh", rows=2),
        TextAreaField("summary_en", rows=2),
        TextAreaField("body_zh", rows=16),
        TextAreaField("body_en", rows=16),
    )
    form_layout = (
        ("track", "published_at"),
        ("title_zh", "title_en"),
        ("summary_zh", "summary_en"),
        ("body_zh", "body_en"),
        ("position", "slug"),
    )
    list_fields = ("title_zh", "title_en", "track", "publication", "published_at", "position")
    searchable_fields = ("title_zh", "title_en", "track", "slug")
    fields_default_sort = (("published_at", True),)
    logged_columns = ("slug", "track", "published_at")
    row_actions = ("view", "edit", "add_picture", "publish", "delete")

    def describe_row(self, row: Article) -> str:
        return choose_text(row.title_en, row.title_zh)

    def build_order_clauses(self, request: Request, sorts: Any, stmt: Any) -> Any:
        # MySQL would put drafts after the oldest article.
        if sorts[0] == ("published_at", "desc"):
            stmt = stmt.order_by(col(Article.published_at).is_not(None))
        return super().build_order_clauses(request, sorts, stmt)

    def save_row(self, session: Session, request: Request, row: Any, form: ArticleForm) -> Any:
        article = super().save_row(session, request, row, form)
        try:
            session.flush()
        except IntegrityError as error:
            raise create_field_error("slug", "already_used") from error
        _validate_article(session, article)
        return article

    async def is_row_action_allowed_for_obj(self, request: Request, name: str, obj: Any) -> bool:
        return name != "publish" or get_publication_state(request, obj) != "published"

    @link_row_action(
        name="add_picture",
        text=create_lazy_text("action.add_picture"),
        icon_class="fa-solid fa-image",
    )
    def get_add_picture_url(self, request: Request, pk: Any) -> str:
        return f"{BASE_URL}/article-images/create?article_id={pk}"

    @row_action(
        name="publish",
        text=create_lazy_text("action.publish"),
        confirmation=create_lazy_text("action.publish_confirmation"),
        submit_btn_text=create_lazy_text("action.publish"),
        icon_class="fa-solid fa-paper-plane",
    )
    async def publish_article(self, request: Request, pk: Any) -> None:
        def set_publication_time(session: Session, article: Article) -> Article:
            article.published_at = get_context(request).adapters.clock.get_time()
            _validate_article(session, article)
            return article

        try:
            await self.update_row(request, pk, set_publication_time)
        except FormValidationError as error:
            raise ActionFailed(" ".join(error.errors.values())) from error
        flash(request, get_text("action.published"), "success")


def _validate_article(session: Session, article: Article) -> None:
    is_explainer = article.track == Track.PICTURE
    for language in ("zh", "en"):
        title, summary, body = (
            getattr(article, f"{name}_{language}") for name in ("title", "summary", "body")
        )
        if (summary or body) and not title:
            raise create_field_error(f"title_{language}", "missing")
        if title and article.published_at and not (body or is_explainer):
            raise create_field_error(f"body_{language}", "body_required")
    if is_picture_missing(session, article):
        raise create_field_error("published_at", "picture_required")


def is_picture_missing(session: Session, article: Article) -> bool:
    """Whether article is a published or scheduled explainer with a language that has no page."""
    if article.track != Track.PICTURE or article.published_at is None:
        return False
    languages = set(
        session.exec(select(ArticleImage.language).where(ArticleImage.article_id == article.id))
    )
    titles = {"zh": article.title_zh, "en": article.title_en}
    return any(title and language not in languages for language, title in titles.items())
