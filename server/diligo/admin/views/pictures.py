"""The pictures of articles and explainers."""

from collections.abc import Sequence
from typing import Any

from pydantic import Field
from sqlmodel import Session, col, select
from starlette.requests import Request
from starlette_admin.exceptions import ActionFailed
from starlette_admin.fields import FileField, ImageField, NumberField, StringField, TextAreaField

from diligo.admin.fields import Choices, LookupField, create_choice_field
from diligo.admin.forms import ConsoleForm, Position, create_field_error
from diligo.admin.middleware import get_context
from diligo.admin.texts import choose_text, get_text
from diligo.admin.views.articles import is_picture_missing
from diligo.admin.views.editable import ContentView
from diligo.errors import InvalidInputError
from diligo.learning.images import MAX_IMAGE_BYTES, MEDIA_TYPES, store_article_image
from diligo.learning.models import (
    ID_PATTERN,
    MAX_ALT_TEXT_LENGTH,
    MAX_SLUG_LENGTH,
    Article,
    ArticleImage,
)
from diligo.schemas import Language


class PictureForm(ConsoleForm):
    article_id: str = Field(pattern=ID_PATTERN)
    language: Language
    name: str = Field(max_length=MAX_SLUG_LENGTH)
    position: Position = 0
    alt_text: str = Field(max_length=MAX_ALT_TEXT_LENGTH)
    # FileField's value: the upload or None, and a deletion flag that this form does not offer.
    file: tuple[Any, bool] = (None, False)


def query_article_choices(session: Session) -> Choices:
    published_at = col(Article.published_at)
    rows = session.exec(
        select(Article.id, Article.title_en, Article.title_zh).order_by(
            published_at.is_not(None), published_at.desc()
        )
    )
    return [(article_id, choose_text(en, zh)) for article_id, en, zh in rows]


def describe_preview(request: Request, image: ArticleImage) -> dict[str, str]:
    url = request.url_for("admin:picture", image_id=image.id)
    return {"url": str(url), "filename": image.alt_text}


class PictureView(ContentView):
    table = ArticleImage
    form_model = PictureForm
    icon = "fa-solid fa-image"
    fields = (
        ImageField("preview", getter=describe_preview),
        LookupField("article_id", query_choices=query_article_choices),
        create_choice_field("language", ("zh", "en")),
        FileField("file", accept=",".join(MEDIA_TYPES.values()), exclude_from_detail=True),
        StringField("name"),
        NumberField("position"),
        TextAreaField("alt_text", rows=3),
    )
    form_layout = (("article_id", "language"), "file", ("name", "position"), "alt_text")
    list_fields = ("preview", "article_id", "language", "name", "position")
    searchable_fields = ("article_id", "language", "name", "alt_text")
    fields_default_sort = ("article_id", "language", "position")
    logged_columns = ("name", "article_id")

    def describe_row(self, row: ArticleImage) -> str:
        return row.name

    def save_row(self, session: Session, request: Request, row: Any, form: PictureForm) -> Any:
        storage = get_context(request).adapters.storage
        if upload := form.file[0]:
            content = upload.file.read(MAX_IMAGE_BYTES + 1)
        elif row:
            content = storage.read_file(row.file_key)
        else:
            raise create_field_error("file", "missing")
        if not session.get(Article, form.article_id, with_for_update=True):
            raise create_field_error("article_id", "invalid")
        if row:
            session.delete(row)
        # store_article_image would replace the other picture without a warning.
        key = form.model_dump(include={"article_id", "language", "name"})
        if session.exec(select(ArticleImage).filter_by(**key)).first():
            raise create_field_error("name", "already_used")
        try:
            image = store_article_image(
                session, storage, content, **form.model_dump(exclude={"file"})
            )
        except InvalidInputError as error:
            field_name = "name" if error.code == "invalid_image_name" else "file"
            raise create_field_error(field_name, error.code) from error
        if row and _is_any_picture_missing(session, [row]):
            raise create_field_error("language", "last_picture")
        return image

    def remove_rows(self, session: Session, rows: Sequence[Any]) -> None:
        super().remove_rows(session, rows)
        if _is_any_picture_missing(session, rows):
            raise ActionFailed(get_text("error.last_picture"))


def _is_any_picture_missing(session: Session, removed_images: Sequence[ArticleImage]) -> bool:
    """The articles' locks serialize this check with a publication and with other removals."""
    article_ids = {image.article_id for image in removed_images}
    statement = select(Article).where(col(Article.id).in_(article_ids)).with_for_update()
    return any(is_picture_missing(session, article) for article in session.exec(statement).all())
