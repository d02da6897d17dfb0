"""The work of a monitoring request does not grow with the account."""

import pytest
import sqlalchemy as sa

from tests.factories import insert_company


@pytest.fixture
def count_statements(context):
    """Return a function that sends a request and returns its number of SQL statements."""
    statements = []
    sa.event.listen(context.engine, "before_cursor_execute", lambda *call: statements.append(call))

    def count(send_request):
        statements.clear()
        send_request().raise_for_status()
        return len(statements)

    return count


@pytest.fixture
def credit_codes(session):
    return [insert_company(session, f"第{number}号有限公司").credit_code for number in range(11)]


def watch_batch(client, credit_codes):
    return client.post("/watches/batch", json={"companyCodes": credit_codes})


def test_batch_of_ten_takes_as_many_statements_as_one(client, credit_codes, count_statements):
    expected_count = count_statements(lambda: watch_batch(client, credit_codes[:1]))

    assert count_statements(lambda: watch_batch(client, credit_codes[1:])) == expected_count


@pytest.mark.parametrize("path", ["/watches", "/watches/export"])
def test_statement_count_is_independent_of_the_watch_count(
    client, credit_codes, count_statements, path
):
    watch_batch(client, credit_codes[:1])
    expected_count = count_statements(lambda: client.get(path))
    watch_batch(client, credit_codes)

    assert count_statements(lambda: client.get(path)) == expected_count
