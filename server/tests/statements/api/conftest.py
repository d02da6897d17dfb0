from io import BytesIO

import pytest
from fastapi import UploadFile

from diligo.statements.recognition.recognizer import recognize_files
from diligo.statements.uploads import queue_statement
from tests.constants import START_TIME
from tests.factories import insert_company
from tests.statements.api.builders import build_recognition, build_update


@pytest.fixture
def company(session):
    return insert_company(session)


@pytest.fixture
def runner(adapters):
    adapters.isolated_runner.replacements[recognize_files] = lambda _paths: build_recognition()
    return adapters.isolated_runner


@pytest.fixture
def post_files(client, company, runner):
    """Upload (name, content) pairs. The test client runs the job before it returns."""

    def post(*files, headers=None, client=client, company_code=company.credit_code):
        parts = [("files", file) for file in files or [("balance.csv", b"content")]]
        data = {"companyCode": company_code}
        return client.post("/statements/uploads", data=data, files=parts, headers=headers)

    return post


@pytest.fixture
def post_statement(client, company):
    def post(headers=None, **fields):
        body = {"companyCode": company.credit_code, **fields}
        return client.post("/statements", json=body, headers=headers)

    return post


@pytest.fixture
def get_statement(client):
    return lambda statement_id: client.get(f"/statements/{statement_id}").json()


@pytest.fixture
def put_statement(client):
    def put(statement_id, *line_items, **fields):
        return client.put(f"/statements/{statement_id}", json=build_update(*line_items, **fields))

    return put


@pytest.fixture
def upload_statement(post_files, get_statement):
    return lambda *files: get_statement(post_files(*files).json()["id"])


@pytest.fixture
def queued_statement_id(context, user, company, runner):
    """A committed upload whose background task never started."""
    files = [UploadFile(BytesIO(b"content"), size=7, filename="balance.csv")]
    with context.open_session() as session:
        statement = queue_statement(
            session, context.adapters.storage, user.id, company.credit_code, files, None, START_TIME
        )
        session.commit()
    return statement.id


@pytest.fixture
def list_files(settings):
    return lambda: list(settings.storage_directory.glob("statements/*"))
