import pytest

from tests.monitoring.harness import Monitor
from tests.registry.harness import FIRST_NAME


@pytest.fixture
def monitor(context, client):
    """A registry that holds one company, which nobody watches yet."""
    monitor = Monitor(context, client)
    registration = {"name": FIRST_NAME, "legal_rep": "王磊", "registration_status": "存续"}
    registration |= {"registered_capital": "500万元", "approved_on": "2020-01-06"}
    monitor.import_records("business_registration", [registration])
    return monitor
