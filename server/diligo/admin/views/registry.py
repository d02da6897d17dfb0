"""The registry's sources, runs and rejected rows. All are read-only."""

from datetime import datetime
from typing import Any

from sqlmodel import Session, col, func, select
from starlette.requests import Request
from starlette_admin.actions import link_row_action
from starlette_admin.fields import IntegerField, StringField, TextAreaField

from diligo.admin.fields import (
    BeijingTimeField,
    ChoiceField,
    Choices,
    LookupField,
    create_choice_field,
)
from diligo.admin.middleware import BASE_URL, get_context, run_query
from diligo.admin.texts import create_lazy_text, get_language, get_text
from diligo.admin.views.base import ConsoleView
from diligo.companies.catalogue import get_catalogue
from diligo.companies.models import Source
from diligo.registry.models import ImportRun, RunStatus
from diligo.registry.refresh.models import RefreshRun, RefreshStatus, RejectedRow
from diligo.registry.summary import Outcome


def query_source_choices(session: Session) -> Choices:
    return session.exec(select(Source.id, Source.name).order_by(Source.name)).all()


def get_dimension_choices(_request: Request) -> Choices:
    return [(key, item.label.get_text(get_language())) for key, item in get_catalogue().items()]


def query_last_success_time(session: Session, source: Source) -> datetime | None:
    """Return the start of the last applied import, or of a later refresh that found no change."""
    imports = select(func.max(col(ImportRun.started_at))).where(
        ImportRun.source_id == source.id, ImportRun.status == RunStatus.APPLIED
    )
    refreshes = select(func.max(col(RefreshRun.started_at))).where(
        RefreshRun.source_id == source.id, RefreshRun.status == RefreshStatus.UNCHANGED
    )
    times = (session.exec(imports).one(), session.exec(refreshes).one())
    return max(filter(None, times), default=None)


def get_freshness(request: Request, source: Source) -> str:
    if source.overdue_at is None:
        return "manual"
    now = get_context(request).adapters.clock.get_time()
    return "overdue" if source.overdue_at <= now else "current"


def get_import_mode(_request: Request, run: ImportRun) -> str:
    return "snapshot" if run.is_snapshot else "incremental"


def describe_counts(_request: Request, run: ImportRun | RefreshRun) -> str | None:
    names = ("rows", *Outcome, "removed", "attached")
    texts = [
        get_text(f"count.{name}", count=run.counts[name]) for name in names if run.counts.get(name)
    ]
    return " · ".join(texts) or None


class SourceView(ConsoleView):
    table = Source
    icon = "fa-solid fa-database"
    fields = (
        StringField("name"),
        create_choice_field("freshness", ("current", "overdue", "manual"), getter=get_freshness),
        BeijingTimeField(
            "succeeded_at",
            getter=lambda request, source: run_query(request, query_last_success_time, source),
        ),
        BeijingTimeField("overdue_at"),
    )
    list_fields = ("name", "freshness", "succeeded_at", "overdue_at")
    searchable_fields = ("name",)
    fields_default_sort = ("name",)

    def describe_row(self, row: Source) -> str:
        return row.name


class ImportRunView(ConsoleView):
    """One row for each dimension of an import, whether the worker or the command ran it."""

    table = ImportRun
    icon = "fa-solid fa-file-import"
    fields = (
        BeijingTimeField("started_at"),
        LookupField("source_id", query_choices=query_source_choices),
        ChoiceField("dimension", choices_loader=get_dimension_choices),
        StringField("as_of"),
        create_choice_field("status", RunStatus),
        create_choice_field("mode", ("snapshot", "incremental"), getter=get_import_mode),
        TextAreaField("counts", getter=describe_counts),
        TextAreaField("error"),
        TextAreaField("summary"),
    )
    list_fields = ("started_at", "source_id", "dimension", "as_of", "status", "counts")
    searchable_fields = ("source_id", "dimension", "status", "error")
    fields_default_sort = (("id", True),)


class RefreshRunView(ConsoleView):
    table = RefreshRun
    icon = "fa-solid fa-rotate"
    fields = (
        BeijingTimeField("started_at"),
        BeijingTimeField("finished_at"),
        LookupField("source_id", query_choices=query_source_choices),
        StringField("file_name"),
        StringField("as_of"),
        create_choice_field("status", RefreshStatus),
        TextAreaField("counts", getter=describe_counts),
        TextAreaField("error"),
        TextAreaField("summary"),
    )
    list_fields = ("started_at", "source_id", "file_name", "status", "counts", "error")
    searchable_fields = ("source_id", "file_name", "status", "error")
    fields_default_sort = (("id", True),)
    row_actions = ("view", "rejected_rows")

    async def is_row_action_allowed_for_obj(self, request: Request, name: str, obj: Any) -> bool:
        return name != "rejected_rows" or bool(obj.counts.get(Outcome.REJECTED))

    @link_row_action(
        name="rejected_rows",
        text=create_lazy_text("table_name.rejected_rows"),
        icon_class="fa-solid fa-triangle-exclamation",
    )
    def get_rejected_rows_url(self, request: Request, pk: Any) -> str:
        return f"{BASE_URL}/rejected-rows/list?filter=run_id__eq%3D{pk}"


class RejectedRowView(ConsoleView):
    table = RejectedRow
    icon = "fa-solid fa-triangle-exclamation"
    fields = (
        IntegerField("run_id"),
        StringField("sheet_name"),
        IntegerField("line_number"),
        TextAreaField("reason"),
        TextAreaField("cells", getter=lambda _request, row: " | ".join(row.cells)),
    )
    list_fields = ("run_id", "sheet_name", "line_number", "reason", "cells")
    searchable_fields = ("run_id", "sheet_name", "reason")
    fields_default_sort = (("run_id", True), "line_number")
    is_exportable = True
