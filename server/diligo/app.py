"""The FastAPI application factory."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from anyio import CapacityLimiter
from fastapi import FastAPI

from diligo import health
from diligo.accounts.router import router as accounts_router
from diligo.admin.console import mount_console
from diligo.auth.router import router as auth_router
from diligo.body_limit import JsonBodyLimitMiddleware
from diligo.cache_control import NoStoreMiddleware
from diligo.companies.router import router as companies_router
from diligo.context import Adapters, Context
from diligo.database import create_database_engine
from diligo.errors import ErrorResponse, register_error_handlers
from diligo.feedback.router import router as feedback_router
from diligo.learning.router import articles_router, live_router
from diligo.lifecycle import run_process_resources
from diligo.monitoring.router import router as monitoring_router
from diligo.monitoring.watch_list_router import router as watch_list_router
from diligo.notifications.router import router as notifications_router
from diligo.ownership.connection_router import router as connections_router
from diligo.ownership.profile_router import router as profile_router
from diligo.ownership.router import router as ownership_router
from diligo.referrals.router import router as referrals_router
from diligo.reports.router import router as reports_router
from diligo.search.router import router as search_router
from diligo.settings import Settings
from diligo.statements.analysis.router import router as analysis_router
from diligo.statements.router import router as statements_router

MAX_JSON_BODY_BYTES = 1024 * 1024
CODE_DELIVERY_THREAD_COUNT = 8


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    app = create_api()
    app.state.context = Context(settings, adapters, create_database_engine(settings))
    app.state.connection_semaphore = asyncio.Semaphore(settings.database_pool_size)
    app.state.code_delivery_limiter = CapacityLimiter(CODE_DELIVERY_THREAD_COUNT)
    mount_console(app)
    return app


def create_api() -> FastAPI:
    """Return the routes without a context, which is all that the OpenAPI file needs."""
    app = FastAPI(
        title="Diligo",
        version=version("diligo"),
        lifespan=lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        openapi_url=None,
        telemetry={"auto_configure": False},
    )
    app.add_middleware(JsonBodyLimitMiddleware, max_body_size=MAX_JSON_BODY_BYTES)
    app.add_middleware(NoStoreMiddleware)
    register_error_handlers(app)
    app.include_router(health.router)
    app.include_router(search_router)
    app.include_router(companies_router)
    app.include_router(profile_router)
    app.include_router(connections_router)
    app.include_router(ownership_router)
    app.include_router(auth_router)
    app.include_router(accounts_router)
    app.include_router(feedback_router)
    app.include_router(statements_router)
    app.include_router(analysis_router)
    app.include_router(reports_router)
    app.include_router(notifications_router)
    app.include_router(monitoring_router)
    app.include_router(watch_list_router)
    app.include_router(articles_router)
    app.include_router(live_router)
    app.include_router(referrals_router)
    return app


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    with run_process_resources(app.state.context):
        yield
