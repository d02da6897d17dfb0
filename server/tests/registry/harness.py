"""Short ways to import rows and to read the resulting tables."""

from datetime import UTC, date, datetime

import sqlalchemy as sa

from diligo.companies.models import DimensionRecord
from diligo.registry.importer import import_files, import_rows
from diligo.registry.models import RegistryChange
from diligo.registry.options import ImportOptions

NOW = datetime(2026, 6, 1, tzinfo=UTC)
JANUARY, FEBRUARY, MARCH = (date(2026, month, 1) for month in (1, 2, 3))
FIRST_CODE = "91110108MA01KX7PA0"
FIRST_NAME = "澄川（上海）贸易有限公司"
SECOND_CODE = "91350203M000XK7P27"


def create_cases(count, **fields):
    return [{"case_number": f"（2025）沪01执{number}号"} | fields for number in range(count)]


class Registry:
    def __init__(self, engine):
        self.engine = engine

    def import_rows(self, dimension, rows, **options):
        options = ImportOptions(**{"dimension": dimension, "as_of": FEBRUARY} | options)
        return import_rows(self.engine, NOW, options, rows)

    def import_records(self, dimension, rows, **options):
        rows = [{"credit_code": FIRST_CODE} | row for row in rows]
        return self.import_rows(dimension, rows, **options)

    def import_company(self, credit_code, as_of=FEBRUARY, source="Registrar", **fields):
        rows = [{"credit_code": credit_code} | fields]
        return self.import_rows("business_registration", rows, as_of=as_of, source=source)

    def import_file(self, path, listener=None, **options):
        (summary,) = import_files(self.engine, NOW, ImportOptions(**options), [path], listener)
        return summary

    def select_rows(self, table, **filters):
        query = sa.select(table).filter_by(**filters).order_by(*sa.inspect(table).primary_key)
        with self.engine.connect() as connection:
            return connection.execute(query).all()

    def get_current_records(self, dimension):
        return self.select_rows(DimensionRecord, dimension=dimension, removed_at=None)

    def get_change_kinds(self):
        return [change.kind for change in self.select_rows(RegistryChange)]
