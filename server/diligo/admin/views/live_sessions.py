"""Live courses."""

from typing import Any

from pydantic import Field
from sqlmodel import Session
from starlette.requests import Request
from starlette_admin.fields import StringField

from diligo.admin.fields import BeijingTimeField, create_choice_field
from diligo.admin.forms import BeijingTime, BilingualForm, HttpsUrl, create_field_error
from diligo.admin.texts import choose_text
from diligo.admin.views.editable import ContentView
from diligo.learning.models import MAX_SPEAKER_LENGTH, LiveSession, LiveState


class LiveSessionForm(BilingualForm):
    speaker: str = Field(max_length=MAX_SPEAKER_LENGTH)
    starts_at: BeijingTime
    state: LiveState
    stream_url: HttpsUrl | None = None
    replay_url: HttpsUrl | None = None


class LiveSessionView(ContentView):
    table = LiveSession
    form_model = LiveSessionForm
    icon = "fa-solid fa-video"
    fields = (
        StringField("title_zh"),
        StringField("title_en"),
        StringField("speaker"),
        BeijingTimeField("starts_at"),
        create_choice_field("state", LiveState),
        StringField("stream_url", input_type="url", placeholder="https://"),
        StringField("replay_url", input_type="url", placeholder="https://"),
    )
    form_layout = (
        ("title_zh", "title_en"),
        ("speaker", "starts_at", "state"),
        ("stream_url", "replay_url"),
    )
    list_fields = ("title_zh", "title_en", "speaker", "starts_at", "state")
    searchable_fields = ("title_zh", "title_en", "speaker", "state")
    fields_default_sort = (("starts_at", True),)
    logged_columns = ("starts_at", "state")

    def describe_row(self, row: LiveSession) -> str:
        return choose_text(row.title_en, row.title_zh)

    def save_row(self, session: Session, request: Request, row: Any, form: LiveSessionForm) -> Any:
        if form.state == LiveState.LIVE and form.stream_url is None:
            raise create_field_error("stream_url", "stream_required")
        return super().save_row(session, request, row, form)
