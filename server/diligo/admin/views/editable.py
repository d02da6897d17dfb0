"""The views that change rows. A change and its log entry share one transaction."""

import hashlib
from collections.abc import Callable, Collection, Sequence
from datetime import datetime
from typing import Any, ClassVar

from sqlmodel import Session
from starlette.exceptions import HTTPException
from starlette.requests import Request

from diligo.admin.fields import format_beijing_time
from diligo.admin.forms import ConsoleForm, create_field_error
from diligo.admin.middleware import run_query
from diligo.admin.models import StaffAction
from diligo.admin.views.base import ConsoleView


class EditableView(ConsoleView):
    """The form has the fields that form_model declares."""

    form_model: ClassVar[type[ConsoleForm]]

    def __init__(self) -> None:
        for field in self.fields:
            model_field = self.form_model.model_fields.get(field.name)
            field.exclude_from_create = field.exclude_from_edit = model_field is None
            field.required = model_field is not None and model_field.is_required()
        super().__init__()

    def can_edit(self, request: Request) -> bool:
        return True

    def save_row(self, session: Session, request: Request, row: Any, form: Any) -> Any:
        """Apply form to the locked row, or to a new one if row is None. Runs in a thread."""
        row = row or self.table()
        row.sqlmodel_update(form.model_dump())
        session.add(row)
        return row

    def lock_row(self, session: Session, row: Any) -> bool:
        """Lock and reload row. Return False if it has been deleted."""
        return bool(session.get(self.table, row.id, with_for_update=True, populate_existing=True))

    def compute_revision(self, row: Any) -> str:
        return hashlib.sha256(repr(sorted(self._get_values(row).items())).encode()).hexdigest()

    async def validate_fields(
        self, request: Request, data: dict[str, Any], exclude: Collection[str] = ()
    ) -> None:
        """form_model validates instead, after the revision check."""

    async def create(self, request: Request, data: dict[str, Any]) -> Any:
        def create_row(session: Session) -> Any:
            row = self.save_row(session, request, None, self.form_model.parse_data(data))
            changes = self._compare_values({"id": row.id}, row)
            self.log_change(request, StaffAction.CREATE, row.id, changes)
            session.commit()
            return row

        return await run_query(request, create_row)

    async def edit(self, request: Request, pk: Any, data: dict[str, Any]) -> Any:
        revision = (await request.form()).get("revision")

        def apply_form(session: Session, row: Any) -> Any:
            if revision != self.compute_revision(row):
                raise create_field_error("revision", "revision_conflict")
            return self.save_row(session, request, row, self.form_model.parse_data(data))

        return await self.update_row(request, pk, apply_form)

    async def update_row(
        self, request: Request, pk: Any, apply_change: Callable[[Session, Any], Any]
    ) -> Any:
        """Lock the row, call apply_change in a thread, log what it changed and commit."""
        if (row := await self.find_by_pk(request, pk)) is None:
            raise HTTPException(404)

        def update(session: Session) -> Any:
            if not self.lock_row(session, row):
                raise HTTPException(404)
            old_values = self._get_values(row)
            try:
                saved_row = apply_change(session, row)
            except Exception:
                # The form renders row again, and must not load it on the event loop.
                session.rollback()
                session.get(self.table, pk)
                raise
            if changes := self._compare_values(old_values, saved_row):
                self.log_change(request, StaffAction.UPDATE, saved_row.id, changes)
            session.commit()
            return saved_row

        return await run_query(request, update)

    def _get_values(self, row: Any) -> dict[str, Any]:
        names = [field.name for field in self.fields if self._is_column(field.name)]
        return {name: getattr(row, name) for name in ("id", *names)}

    def _compare_values(
        self, old_values: dict[str, Any], row: Any
    ) -> dict[str, list[str | None] | None]:
        return {
            name: [_format_value(old_values.get(name)), _format_value(value)]
            if name in self.logged_columns
            else None
            for name, value in self._get_values(row).items()
            if value != old_values.get(name)
        }


class ContentView(EditableView):
    """Rows that staff also create and delete."""

    def can_create(self, request: Request) -> bool:
        return True

    def can_delete(self, request: Request) -> bool:
        return True

    def remove_rows(self, session: Session, rows: Sequence[Any]) -> None:
        """Delete rows without committing. Runs in a thread, and may raise ActionFailed."""
        for row in rows:
            session.delete(row)

    async def delete(self, request: Request, pks: list[Any]) -> int:
        rows = await self.find_by_pks(request, pks)

        def delete_rows(session: Session) -> None:
            for row in rows:
                values = self._get_values(row)
                changes: dict[str, list[str | None] | None] = {
                    name: [_format_value(values[name]), None] for name in self.logged_columns
                }
                self.log_change(request, StaffAction.DELETE, row.id, changes)
            self.remove_rows(session, rows)
            session.commit()

        await run_query(request, delete_rows)
        return len(rows)


def _format_value(value: object) -> str | None:
    if isinstance(value, datetime):
        return format_beijing_time(value)
    return None if value is None else str(value)
