"""Referrals, feedback and the log of their changes."""

import pytest
from sqlmodel import select

from diligo.admin.models import StaffChange
from diligo.referrals.anonymization import anonymize_user_referrals
from tests.admin.browser import USERNAME, get_field_errors


@pytest.fixture
def referral(create_referral):
    return create_referral()


@pytest.fixture
def path(referral):
    return f"/referrals/edit?pk={referral.id}"


def list_changes(session):
    return session.exec(select(StaffChange).filter_by(username=USERNAME).order_by("id")).all()


def test_referrer_sees_the_timeline_and_the_reward(staff, client, referral, path):
    staff.submit_form(path, status="reviewing", assignee=USERNAME)
    staff.submit_form(path, status="matched", assignee=USERNAME)
    staff.submit_form(path, status="closed_success", assignee=USERNAME, reward="8000.50")
    detail = client.get(f"/referrals/{referral.id}").json()
    statuses = [entry["status"] for entry in detail["timeline"]]
    assert statuses == ["submitted", "reviewing", "matched", "closed_success"]
    assert detail["reward"] == "8000.50"


@pytest.mark.parametrize(
    ("values", "expected_field"),
    [
        ({"status": "closed_success"}, "status"),
        ({"status": "reviewing", "reward": "100"}, "reward"),
        ({"status": "closed_success", "reward": "-1"}, "reward"),
        ({"status": "closed_success", "reward": "NaN"}, "reward"),
        ({"status": "closed_success", "reward": "1万"}, "reward"),
    ],
)
def test_refused_change_is_neither_saved_nor_logged(
    staff, session, referral, path, values, expected_field
):
    assert list(get_field_errors(staff.submit_form(path, **values))) == [expected_field]
    session.refresh(referral)
    assert (referral.status, list_changes(session)) == ("submitted", [])


def test_staff_cannot_change_what_the_user_wrote(staff, session, referral, path):
    staff.submit_form(path, status="reviewing", project_name="Changed")
    session.refresh(referral)
    assert (referral.status, referral.project_name) == ("reviewing", "Cold storage expansion")


def test_stale_form_does_not_undo_another_change(staff, session, referral, path):
    staff.submit_form(path, status="reviewing")
    stale_form = staff.open_form(path)
    staff.submit_form(path, status="matched")
    response = staff.post(path, data={**stale_form, "status": "reviewing"})
    assert "changed after you opened it" in response.text
    session.refresh(referral)
    assert referral.status == "matched"


def test_referral_of_a_deleted_account_can_be_closed(staff, session, user, referral, path):
    anonymize_user_referrals(session, user.id)
    session.commit()
    assert staff.submit_form(path, status="closed_declined").status_code == 303
    assert "Deleted account" in staff.get(f"/referrals/detail?pk={referral.id}").text


def test_feedback_shows_its_sender_and_screenshot(staff, adapters, user, create_feedback, png):
    adapters.storage.write_file("feedback/one.png", png)
    feedback = create_feedback(screenshot_key="feedback/one.png")
    html = staff.get(f"/feedback/detail?pk={feedback.id}").text
    assert user.email in html
    assert f"/files/screenshots/{feedback.id}" in html
    response = staff.get(f"/files/screenshots/{feedback.id}")
    assert (response.headers["content-type"], response.content) == ("image/png", png)


def test_gift_is_recorded_but_its_text_is_not_logged(staff, session, create_feedback):
    feedback = create_feedback()
    staff.submit_form(f"/feedback/edit?pk={feedback.id}", gift_note="A book, to 1 Example Road")
    session.refresh(feedback)
    assert feedback.gift_note == "A book, to 1 Example Road"
    (change,) = list_changes(session)
    assert (change.row_id, change.changes) == (feedback.id, {"gift_note": None})


def test_log_shows_who_changed_a_status(staff, session, path):
    staff.submit_form(path, status="reviewing")
    (change,) = list_changes(session)
    assert change.changes == {"status": ["submitted", "reviewing"]}
    assert "Status: Submitted → Under review" in staff.get("/staff-changes/list").text


def test_creation_deletion_and_export_are_logged(staff, session):
    staff.submit_form("/articles/create", track="news", title_en="Title")
    staff.run_action("articles/action?name=delete&all=1")
    staff.export_rows("referrals")
    entries = [(change.action, change.table_name) for change in list_changes(session)]
    assert entries == [("create", "articles"), ("delete", "articles"), ("export", "referrals")]


def test_log_holds_nothing_of_a_deleted_user(staff, client, session, user, path, create_feedback):
    feedback = create_feedback()
    staff.submit_form(f"/feedback/edit?pk={feedback.id}", gift_note=f"A book for {user.email}")
    staff.submit_form(path, status="reviewing")
    assert client.delete("/me").status_code == 204
    changes = list_changes(session)
    assert len(changes) == 2
    log_text = "".join(change.model_dump_json() for change in changes)
    for value in (user.id, user.email, feedback.text, "13800138000", "Cold storage"):
        assert value not in log_text
