"""Rows that a source repeats verbatim are not parsed again, with the same result."""

import random
from datetime import UTC, datetime, timedelta

import pytest
import sqlalchemy as sa

from diligo.registry import digests, validation
from diligo.registry.importer import import_rows
from diligo.registry.options import ImportOptions
from tests.registry.contents import delete_contents, read_contents
from tests.registry.harness import FIRST_CODE, FIRST_NAME, JANUARY, MARCH, SECOND_CODE, create_cases

VARIANTS_BY_DIMENSION = {
    "business_registration": [
        [{"name": FIRST_NAME, "legal_rep": "王磊"}],
        [{"name": FIRST_NAME, "legal_rep": "李娜", "registration_status": "注销"}],
        [{"name": "澄江商行"}],
    ],
    "legal_representative": [[{"representative": "王磊"}], [{"representative": "赵敏"}]],
    "shareholders": [[{"shareholder": "赵敏"}], [{"shareholder": "赵敏"}, {"shareholder": "李娜"}]],
    "enforcements": [
        create_cases(1),
        create_cases(2, amount="5"),
        create_cases(2, status="已履行"),
        [*create_cases(1), {"case_number": "执9号", "filed_on": "soon"}],
    ],
}


def create_imports(seed):
    """Return random imports, of which about half repeat earlier rows on another date."""
    generator = random.Random(seed)
    dimension_keys = generator.choice(
        [["business_registration", "legal_representative"], ["shareholders"], ["enforcements"]]
    )
    imports = []
    for day in range(10):
        if imports and generator.random() < 0.55:
            dimension, rows, options = generator.choice(imports[-2:])
        else:
            dimension = generator.choice(dimension_keys)
            rows = generator.choice(VARIANTS_BY_DIMENSION[dimension])
            options = {"source": generator.choice(["Registrar"] * 5 + ["Vendor"])}
        as_of = MARCH + timedelta(days=day - generator.choice([0, 0, 0, 3]))
        options = options | {"as_of": as_of, "snapshot": generator.random() < 0.3}
        imports.append((dimension, rows, options))
    return imports


@pytest.mark.parametrize("seed", range(12))
def test_skipping_repeated_rows_gives_the_result_of_parsing_them(
    engine, empty_registry, monkeypatch, seed
):
    def run_imports():
        delete_contents(engine)
        empty_registry.import_company(FIRST_CODE, name=FIRST_NAME, legal_rep="王磊")
        counts = [
            empty_registry.import_records(dimension, rows, **options).get_counts()
            for dimension, rows, options in create_imports(seed)
        ]
        return counts, read_contents(engine)

    actual = run_imports()
    monkeypatch.setattr(digests, "_can_use_digests", lambda connection, run: False)
    assert actual == run_imports()


def test_only_the_rows_of_a_changed_company_are_parsed(registry, monkeypatch):
    registry.import_company(SECOND_CODE, name="澄江商行")
    rows = create_cases(1, credit_code=FIRST_CODE) + create_cases(1, credit_code=SECOND_CODE)
    registry.import_rows("enforcements", rows)
    parse_row, parsed_codes = validation.parse_row, []

    def record_call(row):
        parsed_codes.append(row.cells["credit_code"])
        return parse_row(row)

    monkeypatch.setattr(validation, "parse_row", record_call)
    registry.import_rows("enforcements", [rows[0], rows[1] | {"amount": "5"}], as_of=MARCH)
    assert parsed_codes == [SECOND_CODE]


def test_unchanged_rows_on_a_new_date_write_no_records(engine, registry):
    statements = []

    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    sa.event.listen(engine, "before_cursor_execute", record_statement)
    try:
        registry.import_company(FIRST_CODE, MARCH, name=FIRST_NAME, legal_rep="王磊")
    finally:
        sa.event.remove(engine, "before_cursor_execute", record_statement)
    writes = [statement for statement in statements if not statement.startswith("SELECT")]
    assert any("company_coverage" in statement for statement in writes)
    assert not any("dimension_records" in statement for statement in writes)


def test_a_repeated_row_is_resolved_when_its_removal_date_has_come(engine, registry):
    row = {"credit_code": FIRST_CODE, "listing_reason": "失联", "removed_on": "2026-02-15"}
    for day in (JANUARY, MARCH):
        now = datetime(day.year, day.month, day.day, tzinfo=UTC)
        import_rows(engine, now, ImportOptions(dimension="abnormal_operations"), [row])
    assert registry.get_change_kinds() == ["added", "removed"]
