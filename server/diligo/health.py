"""Health checks for process supervisors and load balancers."""

from typing import Literal

from fastapi import APIRouter

from diligo.database import is_database_migrated
from diligo.dependencies import SessionDep
from diligo.errors import UnavailableError
from diligo.schemas import ApiModel

router = APIRouter(prefix="/health", tags=["health"])


class Health(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/live")
async def check_liveness() -> Health:
    return Health()


@router.get("/ready")
def check_readiness(session: SessionDep) -> Health:
    if not is_database_migrated(session.connection()):
        raise UnavailableError("database_not_migrated", "Run `diligo migrate`")
    return Health()
