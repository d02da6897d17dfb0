"""Connects starlette-admin's sign-in pages to staff sessions."""

from starlette.requests import Request
from starlette.responses import RedirectResponse, Response
from starlette_admin.auth import AdminUser, AuthProvider
from starlette_admin.exceptions import LoginFailed
from starlette_admin.helpers import index_url, safe_redirect_url

from diligo.admin.middleware import BASE_URL, SESSION_COOKIE_NAME, get_context, run_query
from diligo.admin.sessions import SESSION_LIFETIME, sign_in, sign_out
from diligo.admin.texts import get_text
from diligo.errors import ApiError


class StaffAuthProvider(AuthProvider):
    async def authenticate(self, request: Request) -> AdminUser | None:
        account = request.state.account
        return AdminUser(username=account.username) if account else None

    async def login(
        self, username: str, password: str, remember_me: bool, request: Request
    ) -> Response:
        host = request.client.host if request.client else ""
        try:
            token = await run_query(
                request, sign_in, get_context(request), username, password, host
            )
        except ApiError as error:
            raise LoginFailed(get_text(f"error.{error.code}")) from error
        home_url = index_url(request)
        url = safe_redirect_url(request.query_params.get("next") or home_url, request, home_url)
        response = RedirectResponse(url, 303)
        response.set_cookie(
            SESSION_COOKIE_NAME,
            token,
            max_age=int(SESSION_LIFETIME.total_seconds()) if remember_me else None,
            path=BASE_URL,
            secure=request.url.scheme == "https",
            httponly=True,
            samesite="lax",
        )
        return response

    async def logout(self, request: Request) -> Response:
        token = request.cookies[SESSION_COOKIE_NAME]
        await run_query(request, sign_out, get_context(request), token)
        response = RedirectResponse(index_url(request), 303)
        response.delete_cookie(SESSION_COOKIE_NAME, path=BASE_URL)
        return response
