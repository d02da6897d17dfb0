import pypdfium2
import pytest

from diligo.reports.schemas import ReportRequest
from diligo.reports.service import queue_report
from tests.factories import insert_company


@pytest.fixture
def company(session):
    return insert_company(session)


@pytest.fixture
def post_report(client, company):
    """The test client runs background tasks before it returns the response."""

    def post(headers=None, **fields):
        body = {"companyCode": company.credit_code, **fields}
        return client.post("/reports", json=body, headers=headers)

    return post


@pytest.fixture
def get_report(client):
    return lambda report_id: client.get(f"/reports/{report_id}").json()


@pytest.fixture
def create_report(post_report, get_report):
    return lambda **fields: get_report(post_report(**fields).json()["id"])


@pytest.fixture
def queued_report_id(context, user, company):
    """A committed report whose background task never started."""
    with context.open_session() as session:
        request = ReportRequest(company_code=company.credit_code)
        report = queue_report(session, user, request, None, context.adapters.clock.get_time())
        session.commit()
    return report.id


@pytest.fixture
def list_files(settings):
    return lambda: list(settings.storage_directory.glob("reports/*"))


@pytest.fixture
def read_pages(client, create_report):
    def read_pdf_pages(**fields):
        content = client.get(create_report(**fields)["fileUrl"]).content
        with pypdfium2.PdfDocument(content) as pdf:
            return [" ".join(page.get_textpage().get_text_range().split()) for page in pdf]

    return read_pdf_pages
