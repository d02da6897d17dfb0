"""Control routes that change the in-memory registry source."""

from threading import Lock
from typing import Annotated

from fastapi import APIRouter, Depends, Request

from dev.control.schemas import RegistryRows
from dev.registry.source import InMemoryRegistrySource
from diligo.context import Context
from diligo.dependencies import ContextDep
from diligo.errors import InvalidInputError, NotFoundError
from diligo.monitoring.jobs import process_alerts
from diligo.notifications.delivery import deliver_pending_pushes
from diligo.registry.errors import ImportRefusedError

router = APIRouter(prefix="/registry")

# A change made during another request's refresh would be marked as imported.
source_lock = Lock()


async def get_source(request: Request) -> InMemoryRegistrySource:
    source: InMemoryRegistrySource = request.app.state.registry_source
    return source


SourceDep = Annotated[InMemoryRegistrySource, Depends(get_source)]


@router.put("/{credit_code}/{dimension}", status_code=204)
def replace_rows(
    credit_code: str, dimension: str, body: RegistryRows, source: SourceDep, context: ContextDep
) -> None:
    with source_lock:
        try:
            source.set_rows(credit_code, dimension, body.rows)
        except KeyError as error:
            raise NotFoundError("dimension_not_found", f"The source has no {dimension}") from error
        _import_changes(source, context)


@router.post("/refresh", status_code=204)
def refresh_registry(source: SourceDep, context: ContextDep) -> None:
    with source_lock:
        _import_changes(source, context)


def _import_changes(source: InMemoryRegistrySource, context: Context) -> None:
    try:
        source.refresh(context)
    except (ValueError, ImportRefusedError) as error:
        raise InvalidInputError("invalid_rows", str(error)) from error
    process_alerts(context)
    deliver_pending_pushes(context)
