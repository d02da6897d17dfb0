"""Errors that the API reports as {"code", "detail"}."""

import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from diligo.adapters.storage import StorageError
from diligo.outages import OUTAGE_ERRORS, describe_outage
from diligo.schemas import ApiModel

logger = logging.getLogger(__name__)


class ErrorResponse(ApiModel):
    code: str
    detail: str


class ApiError(Exception):
    """A refusal. The app chooses the user's text from code; detail is technical."""

    status_code = 400

    def __init__(self, code: str, detail: str) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail


class UnauthorizedError(ApiError):
    status_code = 401


class NotFoundError(ApiError):
    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class InvalidInputError(ApiError):
    status_code = 422


class RateLimitError(ApiError):
    status_code = 429


class UnavailableError(ApiError):
    status_code = 503


HTTP_ERROR_CODES = {404: "not_found", 405: "method_not_allowed", 413: "body_too_large"}


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error.status_code, error.code, error.detail)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        problems = [f"{'.'.join(map(str, item['loc']))}: {item['msg']}" for item in error.errors()]
        return create_error_response(422, "invalid_request", "; ".join(problems))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = HTTP_ERROR_CODES.get(error.status_code, "bad_request")
        response = create_error_response(error.status_code, code, error.detail)
        response.headers.update(error.headers or {})
        return response

    for error_class in OUTAGE_ERRORS:
        app.add_exception_handler(error_class, handle_outage)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, _error: Exception) -> JSONResponse:
        # Starlette raises the error again, and uvicorn logs its stack.
        route_template = getattr(request.scope.get("route"), "path", "(unknown route)")
        logger.error("%s %s failed", request.method, route_template)
        return create_error_response(500, "internal_error", "The server's log has the cause")


async def handle_outage(_request: Request, error: Exception) -> JSONResponse:
    code = "storage_unavailable" if isinstance(error, StorageError) else "database_unavailable"
    detail = describe_outage(error)
    logger.error(detail)
    return create_error_response(503, code, detail)


def create_error_response(status_code: int, code: str, detail: str) -> JSONResponse:
    headers = {"WWW-Authenticate": "Bearer"} if status_code == 401 else None
    return JSONResponse({"code": code, "detail": detail}, status_code, headers)
