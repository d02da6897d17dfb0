"""Users' feedback, and the gifts that staff record for it."""

from pydantic import Field
from starlette.requests import Request
from starlette_admin.fields import ImageField, StringField, TextAreaField

from diligo.admin.fields import BeijingTimeField, create_choice_field
from diligo.admin.forms import ConsoleForm
from diligo.admin.texts import get_text
from diligo.admin.views.editable import EditableView
from diligo.admin.views.users import load_account_contact
from diligo.feedback.models import MAX_GIFT_NOTE_LENGTH, Feedback, FeedbackCategory

DESCRIPTION_LENGTH = 40


class GiftForm(ConsoleForm):
    gift_note: str | None = Field(default=None, max_length=MAX_GIFT_NOTE_LENGTH)


def describe_screenshot(request: Request, feedback: Feedback) -> dict[str, str] | None:
    if feedback.screenshot_key is None:
        return None
    url = request.url_for("admin:screenshot", feedback_id=feedback.id)
    return {"url": str(url), "filename": get_text("field.screenshot")}


class FeedbackView(EditableView):
    table = Feedback
    form_model = GiftForm
    icon = "fa-solid fa-comment-dots"
    fields = (
        BeijingTimeField("created_at"),
        create_choice_field("category", FeedbackCategory),
        TextAreaField("text"),
        ImageField("screenshot", getter=describe_screenshot, exclude_from_export=True),
        StringField("account", getter=load_account_contact, exclude_from_export=True),
        TextAreaField("gift_note", rows=3),
    )
    list_fields = ("created_at", "category", "text", "screenshot", "gift_note")
    searchable_fields = ("category", "text", "gift_note")
    fields_default_sort = (("created_at", True),)
    is_exportable = True

    def describe_row(self, row: Feedback) -> str:
        ellipsis = "…" if len(row.text) > DESCRIPTION_LENGTH else ""
        return row.text[:DESCRIPTION_LENGTH] + ellipsis
