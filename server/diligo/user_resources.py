"""Queries for the resources that belong to one user: reports, statements and referrals."""

from typing import TypeVar

from sqlalchemy import ColumnElement, inspect
from sqlmodel import Session, select

from diligo.idempotency import IdempotentResource, ResourceT
from diligo.schemas import ApiModel, Page

SummaryT = TypeVar("SummaryT", bound=ApiModel)


def find_user_resource(
    session: Session, model: type[ResourceT], user_id: str, resource_id: str, *, for_update: bool
) -> ResourceT | None:
    """Return None if the resource does not exist or belongs to another user."""
    # The database refuses to compare an ASCII column with other characters.
    if not resource_id.isascii():
        return None
    resource = session.get(model, resource_id, with_for_update=for_update or None)
    return resource if resource is not None and resource.user_id == user_id else None


def load_user_page(
    session: Session,
    model: type[IdempotentResource],
    summary_class: type[SummaryT],
    user_id: str,
    cursor: str | None,
    page_size: int,
    *conditions: ColumnElement[bool],
) -> Page[SummaryT]:
    """Return the user's resources newest first. cursor is the last id of the previous page."""
    [id_column] = inspect(model).primary_key
    query = select(id_column, model).where(model.user_id == user_id, *conditions)
    if cursor is not None:
        query = query.where(id_column < cursor)
    rows = session.exec(query.order_by(id_column.desc()).limit(page_size + 1)).all()
    items = [summary_class.model_validate(resource) for _id, resource in rows[:page_size]]
    return Page(items=items, next_cursor=rows[page_size - 1][0] if len(rows) > page_size else None)
