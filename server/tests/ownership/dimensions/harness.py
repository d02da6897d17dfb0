"""Imports a network of companies, and reads its derived dimensions through the API."""

from diligo.registry.importer import import_rows
from diligo.registry.options import ImportOptions
from tests.constants import START_TIME, TODAY

BORROWER = "澄川科技有限公司"
PARENT = "澄川控股有限公司"
SUBSIDIARY = "澄川贸易有限公司"
SIBLING = "澄川物流有限公司"
GOVERNMENT = "杭州市人民政府国有资产监督管理委员会"


class Network:
    def __init__(self, engine, client):
        self.engine = engine
        self.client = client
        self.credit_codes = {}
        self.add_companies([BORROWER, PARENT, SUBSIDIARY, SIBLING])

    def add_companies(self, names, **fields):
        for name in names:
            self.credit_codes.setdefault(name, f"91330106MA{len(self.credit_codes):07}X")
        rows = [(name, {"name": name, "registration_status": "存续"} | fields) for name in names]
        self.import_records("business_registration", rows)

    def import_records(self, dimension, rows, **options):
        """rows are pairs of a company's name and a record's fields."""
        options = ImportOptions(**{"dimension": dimension, "as_of": TODAY} | options)
        rows = [{"credit_code": self.credit_codes[name]} | fields for name, fields in rows]
        assert import_rows(self.engine, START_TIME, options, rows).rejected_count == 0

    def import_holdings(self, *holdings, **options):
        """holdings are triples of a holder, a percentage and the company held."""
        rows = [
            (company, {"shareholder": holder, "share_ratio": str(ratio)})
            for holder, ratio, company in holdings
        ]
        self.import_records("shareholders", rows, **options)

    def get_path(self, company):
        return f"/companies/{self.credit_codes[company]}"

    def get_summary(self, key, company=BORROWER):
        dimensions = self.client.get(self.get_path(company)).json()["dimensions"]
        return next(item for item in dimensions if item["key"] == key)

    def get_page(self, key, company=BORROWER, **parameters):
        return self.client.get(
            f"{self.get_path(company)}/dimensions/{key}", params=parameters
        ).json()

    def list_payloads(self, key, company=BORROWER):
        return [item["payload"] for item in self.get_page(key, company)["items"]]

    def list_titles(self, key, company=BORROWER):
        return [item["title"] for item in self.get_page(key, company)["items"]]
