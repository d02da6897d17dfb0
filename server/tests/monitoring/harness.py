"""Imports rows through the real importer, runs the worker's jobs and reads the results."""

from diligo.monitoring.jobs import process_alerts
from diligo.notifications.delivery import deliver_pending_pushes
from diligo.registry.importer import import_rows
from diligo.registry.options import ImportOptions
from tests.registry.harness import FIRST_CODE


def create_credit_code(number):
    return f"91330106MA{number:07d}X"


class Monitor:
    def __init__(self, context, client):
        self.context = context
        self.client = client

    def import_records(self, dimension, rows, credit_code=FIRST_CODE, **options):
        rows = [{"credit_code": credit_code} | row for row in rows]
        options = ImportOptions(dimension=dimension, **options)
        return import_rows(
            self.context.engine, self.context.adapters.clock.get_time(), options, rows
        )

    def import_companies(self, count):
        credit_codes = [create_credit_code(number) for number in range(count)]
        rows = [
            {"credit_code": code, "name": f"岚序{code[10:17]}有限公司"} for code in credit_codes
        ]
        self.import_records("business_registration", rows)
        return credit_codes

    def refresh(self, dimension, rows, **options):
        self.import_records(dimension, rows, **options)
        self.run_worker()

    def run_worker(self):
        process_alerts(self.context)
        deliver_pending_pushes(self.context)

    def watch(self, credit_code=FIRST_CODE, client=None):
        return (client or self.client).post("/watches", json={"companyCode": credit_code})

    def get_alerts(self, client=None, **parameters):
        response = (client or self.client).get("/alerts", params=parameters)
        return response.raise_for_status().json()["items"]

    def get_summaries(self, client=None, **parameters):
        return [alert["summary"]["en"] for alert in self.get_alerts(client, **parameters)]

    def get_watch(self):
        (watch,) = self.client.get("/watches").json()["items"]
        return watch

    def get_push_texts(self):
        return [message.text for message in self.context.adapters.push.messages]
