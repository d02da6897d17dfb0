from sqlalchemy.exc import OperationalError

from diligo.admin import middleware
from tests.outages import disable_storage


def raise_connection_error(*_arguments):
    raise OperationalError("", None, Exception(2003))


def test_page_during_a_database_outage_gets_a_503(staff, monkeypatch):
    monkeypatch.setattr(middleware, "find_session_account", raise_connection_error)

    response = staff.get("/")

    assert response.status_code == 503
    assert "unavailable right now" in response.text


def test_file_during_a_storage_outage_gets_a_503(staff, settings, create_feedback):
    feedback = create_feedback(screenshot_key="feedback/one.png")

    with disable_storage(settings):
        assert staff.get(f"/files/screenshots/{feedback.id}").status_code == 503
