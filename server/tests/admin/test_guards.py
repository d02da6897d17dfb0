import asyncio
import csv
import re
import threading

import httpx
import pytest
from sqlalchemy import event
from sqlmodel import SQLModel, select

from diligo.admin.console import VIEW_CLASSES
from diligo.admin.middleware import MAX_CONNECTION_COUNT, SESSION_COOKIE_NAME
from diligo.learning.models import Article
from tests.admin.browser import PASSWORD, USERNAME, ConsoleBrowser

VIEW_KEYS = [view.table.__tablename__.replace("_", "-") for view in VIEW_CLASSES]
READ_ONLY_KEYS = ["sources", "import-runs", "refresh-runs", "rejected-rows", "staff-changes"]
MARKUP = '"><script>alert(1)</script>'


def list_requests(app):
    """Return the method and a path of every console route except the static files."""
    (console,) = [route for route in app.routes if getattr(route, "name", None) == "admin"]
    return [
        (method, re.sub(r"\{.*?\}", "articles", route.path))
        for route in console.routes
        for method in getattr(route, "methods", set()) - {"HEAD"}
    ]


def test_app_token_opens_no_route(app, browser, client):
    browser.headers["Authorization"] = client.headers["Authorization"]
    browser.headers["X-CSRFToken"] = browser.open_form("/login")["csrftoken"]
    browser.cookies.set(SESSION_COOKIE_NAME, client.headers["Authorization"].split()[1])
    requests = [request for request in list_requests(app) if request[1] != "/login"]
    assert len(requests) > 10
    for method, path in requests:
        assert "/admin/login?" in browser.request(method, path).headers["location"], path


def test_session_token_is_no_app_token(staff, anonymous_client):
    headers = {"Authorization": f"Bearer {staff.cookies[SESSION_COOKIE_NAME]}"}
    assert anonymous_client.get("/referrals", headers=headers).status_code == 401


def test_every_changing_route_requires_a_csrf_token(app, staff):
    paths = [path for method, path in list_requests(app) if method != "GET"]
    assert {"/login", "/logout", "/articles/create"} <= set(paths)
    for path in paths:
        assert staff.post(path, data={"username": USERNAME}).status_code == 403, path


def test_csrf_token_of_another_browser_is_refused(app, staff, session):
    values = {"track": "news", "title_en": "Title", **ConsoleBrowser(app).open_form("/login")}
    assert staff.post("/articles/create", data=values).status_code == 403
    assert not session.exec(select(Article)).all()


def test_large_body_is_refused_before_sign_in(browser):
    files = {"file": bytes(2 * 1024 * 1024)}
    response = browser.submit_form("/login", files, username=USERNAME, password=PASSWORD)
    assert response.status_code == 413


def test_only_the_expected_tables_have_pages_or_json(staff):
    keys = [name.replace("_", "-") for name in SQLModel.metadata.tables]
    assert {"reports", "watches", "statements", "users"} <= set(keys)
    expected_keys = {"articles", "article-images", "live-sessions", "referrals", "feedback"}
    for template in ("/{}/list", "/_api/{}/relation-lookup"):
        served_keys = {key for key in keys if staff.get(template.format(key)).status_code != 404}
        assert served_keys == expected_keys | set(READ_ONLY_KEYS)


def test_json_has_no_undeclared_column(staff, create_referral, user):
    create_referral()
    response = staff.get("/_api/referrals/relation-lookup")
    assert response.json()["total"] == 1
    assert user.id not in response.text


@pytest.mark.parametrize("key", [*READ_ONLY_KEYS, "referrals", "feedback"])
def test_rows_cannot_be_created_imported_or_deleted(staff, key):
    assert staff.get(f"/{key}/create").status_code == 403
    assert staff.run_action(f"{key}/import").status_code == 403
    for path in ("action?name=delete&pks=1", "row-action?name=delete&pk=1"):
        assert staff.run_action(f"{key}/{path}").json() == {"msg": "Forbidden"}


@pytest.mark.parametrize("key", READ_ONLY_KEYS)
def test_read_only_rows_cannot_be_edited(staff, key):
    assert staff.get(f"/{key}/edit?pk=1").status_code == 403


def test_users_text_is_escaped_in_every_page(staff, create_referral, create_feedback):
    referral = create_referral(project_name=MARKUP, company_name=MARKUP, description=MARKUP)
    for key, row in (("referrals", referral), ("feedback", create_feedback(MARKUP))):
        # The next page shows the row's text in a notice.
        staff.submit_form(f"/{key}/edit?pk={row.id}", status="reviewing")
        for page in ("list", f"detail?pk={row.id}", f"edit?pk={row.id}"):
            html = staff.get(f"/{key}/{page}").text
            assert "&lt;script&gt;alert(1)" in html
            assert "<script>alert(1)" not in html


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1+1", "@SUM(A1)", "\t=1+1"])
def test_formula_stays_text_in_an_export(staff, create_feedback, text):
    create_feedback(text)
    (row,) = csv.DictReader(staff.export_rows("feedback").content.decode("utf-8-sig").splitlines())
    assert row["Text"] == f"'{text}"


def test_export_accepts_a_chinese_file_name(staff, create_referral):
    create_referral()
    response = staff.export_rows("referrals", filename="推荐")
    assert "%E6%8E%A8%E8%8D%90.csv" in response.headers["content-disposition"]
    assert "示例冷链有限公司" in response.text


@pytest.mark.parametrize("language", ["en", "zh"])
def test_pages_load_nothing_from_another_host(staff, language):
    staff.cookies.set("language", language)
    for path in ("/", "/articles/create", *(f"/{key}/list?q=中" for key in VIEW_KEYS)):
        response = staff.get(path)
        hosts = set(re.findall(r"""(?:src=|href=|url\()["']?https?://([^/]+)""", response.text))
        assert (response.status_code, hosts) == (200, {"testserver"}), path


def test_pages_are_neither_cached_nor_framed(staff):
    headers = staff.get("/referrals/list").headers
    assert headers["cache-control"] == "no-store"
    assert "frame-ancestors 'none'" in headers["content-security-policy"]


@pytest.mark.parametrize(
    "path", ["/sources/detail?pk=x", "/articles/edit?pk=文", "/files/screenshots/文"]
)
def test_malformed_id_is_not_found(staff, path):
    assert staff.get(path).status_code == 404


def test_console_is_not_in_the_openapi_description(app):
    assert not [path for path in app.openapi()["paths"] if "admin" in path]


def test_no_statement_runs_on_the_event_loop(staff, context, create_referral):
    path = f"/referrals/edit?pk={create_referral().id}"
    thread_names = set()

    @event.listens_for(context.engine, "before_cursor_execute")
    def record_thread_name(*_arguments):
        thread_names.add(threading.current_thread().name)

    assert staff.submit_form(path, status="matched").status_code == 422
    assert staff.submit_form(path, status="reviewing").status_code == 303
    assert staff.submit_form("/articles/create", track="news", title_en="A").status_code == 303
    staff.export_rows("referrals")
    for page in ("/", path.replace("edit", "detail"), *(f"/{key}/list" for key in VIEW_KEYS)):
        staff.get(page)
    assert thread_names == {"AnyIO worker thread"}


def test_burst_of_requests_stays_within_the_connection_limit(app, staff, context):
    connection_counts = []

    @event.listens_for(context.engine, "checkout")
    def record_connection_count(*_arguments):
        connection_counts.append(context.engine.pool.checkedout())

    async def send_requests():
        transport = httpx.ASGITransport(app)
        async with httpx.AsyncClient(transport=transport, cookies=dict(staff.cookies)) as client:
            url = "https://testserver/admin/sources/list"
            return await asyncio.gather(*(client.get(url) for _ in range(50)))

    assert {response.status_code for response in asyncio.run(send_requests())} == {200}
    assert max(connection_counts) <= MAX_CONNECTION_COUNT
