import re
from concurrent.futures import ThreadPoolExecutor

import pytest
import sqlalchemy as sa
from pymysql.constants.ER import LOCK_DEADLOCK
from pymysql.err import OperationalError
from sqlmodel import SQLModel

from diligo.accounts.deletion import delete_user
from diligo.auth.dependencies import CurrentTokenId, get_current_user
from diligo.auth.hashing import hash_identifier
from diligo.auth.identifiers import parse_identifier
from diligo.dependencies import ContextDep, SessionDep
from diligo.statements.recognition.recognizer import recognize_files
from tests.accounts.activity import CONTACT_PHONE
from tests.responses import get_error
from tests.statements.api.builders import build_recognition

# Their rows are keyed by a hash of the identifier, without a foreign key.
SIGN_IN_TABLES = {"sign_in_challenges", "code_usage"}


def is_user_table(table):
    """Whether table's rows cascade, directly or not, from a row of users."""
    return table.name == "users" or any(
        key.ondelete == "CASCADE" and is_user_table(key.column.table) for key in table.foreign_keys
    )


USER_TABLES = {table.name for table in SQLModel.metadata.sorted_tables if is_user_table(table)}


def find_tables(dump, text):
    return {name for name, rows in dump.items() if any(text in row for row in rows)}


def request_code(client, identifier):
    client.post("/auth/code", json={"identifier": identifier}).raise_for_status()


@pytest.fixture
def delete_account(create_client, user):
    """Delete user from another device."""
    device = create_client(user)
    return lambda: device.delete("/me").raise_for_status()


def test_deletion_removes_all_of_one_user_and_nothing_of_another(
    activity, settings, client, user, other_client, other_user
):
    request_code(other_client, other_user.email)
    activity.use_all_features(other_client)
    expected_files = activity.list_files()
    request_code(client, user.email)
    activity.use_all_features(client)
    activity.raise_alerts()
    before = activity.dump_tables()
    # A table that use_all_features does not fill would pass unchecked.
    assert {name for name in USER_TABLES if not before[name]} == set()
    assert len(activity.list_files()) == 2 * len(expected_files) == 8

    assert client.delete("/me").status_code == 204

    after = activity.dump_tables()
    for trace in (user.id, user.email, hash_identifier(settings, parse_identifier(user.email))):
        assert find_tables(before, trace)
        assert find_tables(after, trace) == set()
    changed_tables = {name for name in before if before[name] != after[name]}
    assert changed_tables == USER_TABLES | SIGN_IN_TABLES | {"referrals"}
    for name in USER_TABLES:
        assert set(after[name]) < set(before[name]), name
        assert len(after[name]) * 2 == len(before[name]), name
    assert find_tables(after, other_user.id) == find_tables(before, other_user.id)
    assert activity.list_files() == expected_files


def test_referral_stays_without_the_contact_phone(activity, client, delete_account):
    activity.build_requests(client)["referral"]().raise_for_status()

    delete_account()

    dump = activity.dump_tables()
    assert len(dump["referrals"]) == 1
    assert find_tables(dump, CONTACT_PHONE) == set()


def test_phone_account_loses_its_sign_in_rows(activity, settings, create_user, create_client):
    phone = "+8613800138000"
    client = create_client(create_user(phone=phone))
    request_code(client, phone)
    phone_hash = hash_identifier(settings, parse_identifier(phone))
    assert find_tables(activity.dump_tables(), phone_hash) == SIGN_IN_TABLES

    client.delete("/me")

    assert find_tables(activity.dump_tables(), phone_hash) == set()


def test_tokens_of_other_devices_stop_working(client, delete_account):
    delete_account()

    assert get_error(client.get("/me")) == (401, "invalid_token")


def test_next_sign_in_creates_a_new_account(anonymous_client, adapters, user, delete_account):
    request_code(anonymous_client, user.email)
    delete_account()

    request_code(anonymous_client, user.email)
    [code] = re.findall(r"\d{6}", adapters.mail.messages[-1].text)
    response = anonymous_client.post("/auth/verify", json={"identifier": user.email, "code": code})

    assert response.json()["user"]["id"] != user.id


def assert_nothing_remains(activity):
    dump = activity.dump_tables()
    assert {name for name in USER_TABLES if dump[name]} == set()
    assert activity.list_files() == set()


def test_report_in_flight_leaves_nothing(activity, adapters, client, delete_account):
    adapters.process_pool.before_task = delete_account

    activity.build_requests(client)["report"]().raise_for_status()

    assert_nothing_remains(activity)
    assert adapters.mail.messages == []


def test_word_download_in_flight_leaves_nothing(activity, adapters, client, delete_account):
    report_id = activity.build_requests(client)["report"]().json()["id"]
    adapters.process_pool.before_task = delete_account

    response = client.get(f"/reports/{report_id}/file", params={"format": "docx"})

    assert get_error(response) == (404, "report_not_found")
    assert_nothing_remains(activity)


def test_recognition_in_flight_leaves_nothing(activity, adapters, client, delete_account):
    def recognize_after_deletion(_paths):
        delete_account()
        return build_recognition()

    adapters.isolated_runner.replacements[recognize_files] = recognize_after_deletion

    activity.build_requests(client)["upload"]().raise_for_status()

    assert_nothing_remains(activity)


def test_deletion_after_authentication_makes_every_write_a_401(
    activity, app, create_user, create_client
):
    def authenticate_then_delete(
        token_id: CurrentTokenId, context: ContextDep, session: SessionDep
    ):
        user = get_current_user(token_id, context, session)
        with context.open_session() as other_session:
            delete_user(other_session, context, user)
        return user

    app.dependency_overrides[get_current_user] = authenticate_then_delete
    status_codes = {}
    for name in activity.build_requests(None):
        client = create_client(create_user(report_email="loans@example.com"))
        status_codes[name] = activity.build_requests(client)[name]().status_code
    status_codes["deletion"] = create_client(create_user()).delete("/me").status_code

    assert status_codes == dict.fromkeys(status_codes, 401)
    assert_nothing_remains(activity)


def test_concurrent_requests_leave_nothing(activity, client):
    requests = list(activity.build_requests(client).values())
    requests.insert(len(requests) // 2, lambda: client.delete("/me"))

    with ThreadPoolExecutor(len(requests)) as executor:
        responses = list(executor.map(lambda send_request: send_request(), requests))

    assert [response.text for response in responses if response.is_server_error] == []
    assert_nothing_remains(activity)


def test_deletion_is_retried_after_a_deadlock(activity, context, client):
    errors = [OperationalError(LOCK_DEADLOCK, "Deadlock found")]

    @sa.event.listens_for(context.engine, "do_execute")
    def fail_once(_cursor, statement, *_arguments):
        if errors and statement.startswith("DELETE FROM users"):
            raise errors.pop()

    assert client.delete("/me").status_code == 204
    assert errors == []
    assert_nothing_remains(activity)


def test_undeletable_file_does_not_fail_the_deletion(activity, client):
    activity.use_all_features(client)
    [pdf_path] = [path for path in activity.list_files() if path.suffix == ".pdf"]
    # unlink refuses a directory, also for root.
    pdf_path.unlink()
    pdf_path.mkdir()

    assert client.delete("/me").status_code == 204
    assert activity.list_files() == set()
