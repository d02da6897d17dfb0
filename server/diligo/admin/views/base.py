"""The base of all console views: read-only, and limited to the fields that a view declares."""

import re
from codecs import BOM_UTF8
from collections.abc import Sequence
from typing import Any, ClassVar
from urllib.parse import quote

from anyio.lowlevel import checkpoint
from sqlalchemy import String, cast, false, or_
from sqlmodel import Session
from starlette.requests import Request
from starlette_admin.contrib.sqla import ModelView
from starlette_admin.export import CsvExporter, ExportContext
from starlette_admin.fields import BaseField, EnumField, StringField
from starlette_admin.filters import FilterGroup

from diligo.admin.fields import LookupField
from diligo.admin.middleware import get_context, run_query
from diligo.admin.models import StaffAction, StaffChange
from diligo.admin.texts import create_lazy_text, get_text, has_text

KEY_PATTERNS = {int: re.compile(r"[0-9]{1,18}"), str: re.compile(r"[0-9a-z]{1,32}")}
MAX_OFFSET = 2**31


class SpreadsheetCsvExporter(CsvExporter):
    """Excel needs the byte order mark to read UTF-8."""

    async def generate(self, fields: list[BaseField], rows: list[dict[str, Any]]) -> bytes:
        return BOM_UTF8 + await super().generate(fields, rows)


class ConsoleView(ModelView):
    """Labels are the texts field.<name>, and hints the texts hint.<table>.<name>."""

    table: ClassVar[type[Any]]
    list_fields: ClassVar[Sequence[str]]
    # The columns whose values the change log may hold. Never free text.
    logged_columns: ClassVar[Sequence[str]] = ()
    is_exportable: ClassVar[bool] = False

    exporters = (SpreadsheetCsvExporter(escape_formulas=True),)
    page_size = 25

    def __init__(self) -> None:
        table_name = self.table.__tablename__
        for field in self.fields:
            field.label = create_lazy_text(f"field.{field.name}")
            field.exclude_from_list = field.name not in self.list_fields
            if has_text(hint_key := f"hint.{table_name}.{field.name}"):
                field.help_text = create_lazy_text(hint_key)
        self.sortable_fields = [name for name in self.list_fields if self._is_column(name)]
        super().__init__(
            self.table,
            key=table_name.replace("_", "-"),
            menu_label=create_lazy_text(f"table_name.{table_name}"),
            display_name=create_lazy_text(f"row_name.{table_name}"),
        )

    def can_create(self, request: Request) -> bool:
        return False

    def can_edit(self, request: Request) -> bool:
        return False

    def can_delete(self, request: Request) -> bool:
        return False

    def can_import(self, request: Request) -> bool:
        return False

    def can_export(self, request: Request) -> bool:
        return self.is_exportable

    def describe_row(self, row: Any) -> str:
        return f"{get_text(f'row_name.{self.table.__tablename__}')} #{row.id}"

    async def repr(self, obj: Any, request: Request) -> str:
        # Awaited for each serialized row, so a long export lets other requests run.
        await checkpoint()
        return self.describe_row(obj)

    def get_search_query(self, request: Request, term: str) -> Any:
        columns = [
            getattr(self.table, field.name)
            for field in self.fields
            if field.searchable
            and isinstance(field, StringField)
            and not isinstance(field, EnumField)
        ]
        matches = (cast(column, String).icontains(term, autoescape=True) for column in columns)
        return or_(false(), *matches)

    async def find_all(
        self,
        request: Request,
        skip: int = 0,
        limit: int = 100,
        q: str | None = None,
        sorts: Sequence[tuple[str, str]] | None = None,
        filters: FilterGroup | None = None,
    ) -> Sequence[Any]:
        for field in self.fields:
            if isinstance(field, LookupField):
                await field.load_choices(request)
        # The id makes the order total, so that no row is missing from all pages.
        sorts = [*(sorts or ()), ("id", "desc")]
        return await super().find_all(request, min(skip, MAX_OFFSET), limit, q, sorts, filters)

    async def find_by_pk(self, request: Request, pk: Any) -> Any:
        return await super().find_by_pk(request, pk) if self._is_valid_key(pk) else None

    async def find_by_pks(self, request: Request, pks: list[Any]) -> Sequence[Any]:
        return await super().find_by_pks(request, list(filter(self._is_valid_key, pks)))

    async def before_export(self, request: Request, ctx: ExportContext) -> None:
        # The library puts the name into a header, which cannot hold Chinese characters.
        ctx.filename = quote(ctx.filename)

        def log_export(session: Session) -> None:
            self.log_change(request, StaffAction.EXPORT)
            session.commit()

        await run_query(request, log_export)

    def log_change(
        self,
        request: Request,
        action: StaffAction,
        row_id: str | None = None,
        changes: dict[str, list[str | None] | None] | None = None,
    ) -> None:
        request.state.session.add(
            StaffChange(
                created_at=get_context(request).adapters.clock.get_time(),
                username=request.state.account.username,
                action=action,
                table_name=self.table.__tablename__,
                row_id=row_id,
                changes=changes or {},
            )
        )

    def _is_column(self, name: str) -> bool:
        return name in self.table.model_fields

    def _is_valid_key(self, pk: Any) -> bool:
        return bool(KEY_PATTERNS[self.table.model_fields["id"].annotation].fullmatch(str(pk)))
