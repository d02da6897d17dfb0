"""The read-only log of staff changes."""

from starlette.requests import Request
from starlette_admin.fields import StringField, TextAreaField

from diligo.admin.fields import BeijingTimeField, create_choice_field
from diligo.admin.models import StaffAction, StaffChange
from diligo.admin.texts import get_text, has_text
from diligo.admin.views.base import ConsoleView

LOGGED_TABLE_NAMES = (
    "articles",
    "article_images",
    "live_sessions",
    "referrals",
    "feedback",
    "rejected_rows",
    "staff_accounts",
)


def describe_changes(_request: Request, change: StaffChange) -> str | None:
    lines = []
    for name, values in sorted(change.changes.items(), key=lambda item: item[1] is None):
        label = _get_label("field", name)
        texts = (_get_label(name, value) if value else "–" for value in values or ())
        lines.append(f"{label}: {' → '.join(texts)}" if values else label)
    return "; ".join(lines) or None


def _get_label(prefix: str, name: str) -> str:
    return get_text(f"{prefix}.{name}") if has_text(f"{prefix}.{name}") else name


class StaffChangeView(ConsoleView):
    table = StaffChange
    icon = "fa-solid fa-clock-rotate-left"
    fields = (
        BeijingTimeField("created_at"),
        StringField(
            "username", getter=lambda _request, row: row.username or get_text("command_line")
        ),
        create_choice_field("action", StaffAction),
        create_choice_field("table_name", LOGGED_TABLE_NAMES),
        TextAreaField("changes", getter=describe_changes),
        StringField("row_id"),
    )
    list_fields = ("created_at", "username", "action", "table_name", "changes")
    searchable_fields = ("username", "action", "table_name", "row_id")
    fields_default_sort = (("id", True),)
