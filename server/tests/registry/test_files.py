import pytest
from typer.testing import CliRunner

from diligo.cli import app
from diligo.companies.models import Company, CompanyCoverage, DimensionRecord, PartyLink
from diligo.registry import staging
from diligo.registry.errors import ImportRefusedError
from diligo.registry.options import get_imported_dimensions
from diligo.registry.summary import ImportListener
from tests.registry.harness import FIRST_CODE

CELLS_AND_VALUES = {
    "text": ("样例", "样例"),
    "party": ("李娜", "李娜"),
    "date": ("2025年3月4日", "2025-03-04"),
    "integer": ("2024", 2024),
    "money": ("1.5万元", {"amount": "15000", "currency": "CNY"}),
    "percent": ("35.50%", "35.5"),
}
CASES_TEXT = f"统一社会信用代码,案号,执行法院,执行标的(万元)\n{FIRST_CODE},执1号,甲法院,1.5\n"


@pytest.fixture
def path(tmp_path):
    return tmp_path / "input.csv"


@pytest.mark.parametrize("uses_labels", [False, True])
def test_the_header_identifies_and_loads_every_imported_dimension(registry, path, uses_labels):
    dimensions = get_imported_dimensions()
    assert len(dimensions) == 80
    for key, dimension in dimensions.items():
        fields = {name: field for name, field in dimension.fields.items() if name != "credit_code"}
        headers = [field.zh for field in fields.values()] if uses_labels else list(fields)
        cells = [CELLS_AND_VALUES[field.type][0] for field in fields.values()]
        path.write_text(f"credit_code,{','.join(headers)}\n{FIRST_CODE},{','.join(cells)}", "utf-8")
        # serious_violations has the same fields as abnormal_operations.
        is_ambiguous = key in ("abnormal_operations", "serious_violations")
        assert registry.import_file(path, dimension=key if is_ambiguous else None).dimension == key
        payload = registry.select_rows(DimensionRecord, dimension=key)[-1].payload
        payload.pop("credit_code", None)
        assert payload == {name: CELLS_AND_VALUES[field.type][1] for name, field in fields.items()}


@pytest.mark.parametrize(
    "content",
    [
        CASES_TEXT.encode("utf-8-sig"),
        CASES_TEXT.replace("甲法院", "甲法院\0").encode(),
        CASES_TEXT.replace("\n", "\r\r\n").encode("gb18030"),
        CASES_TEXT.replace(",", "\t").encode("utf-16"),
        ("被执行人名单\n\n" + CASES_TEXT.replace(",", ";")).encode(),
        ("单位：万元\n" + CASES_TEXT.replace("(万元)", "")).encode(),
    ],
)
def test_each_way_of_saving_gives_the_same_record(registry, path, content):
    path.write_bytes(content)
    registry.import_file(path, dimension="enforcements")
    (record,) = registry.get_current_records("enforcements")
    assert (record.payload["court"], record.payload["amount"]["amount"]) == ("甲法院", "15000")


def test_a_header_that_fits_two_dimensions_is_refused(registry, path):
    path.write_text(CASES_TEXT, "utf-8")
    with pytest.raises(ImportRefusedError, match="pass --dimension"):
        registry.import_file(path)


def test_a_dry_run_counts_and_changes_nothing(registry, path):
    path.write_text(CASES_TEXT, "utf-8")
    assert registry.import_file(path, dimension="enforcements", dry_run=True).outcomes["added"] == 1
    assert registry.get_current_records("enforcements") == registry.get_change_kinds() == []


def test_a_repeated_file_is_not_parsed_again(registry, path):
    path.write_text(CASES_TEXT, "utf-8")
    registry.import_file(path, dimension="enforcements")
    phases = []
    listener = ImportListener(on_progress=lambda phase, row_count: phases.append(phase))
    assert registry.import_file(path, listener, dimension="enforcements").outcomes["unchanged"] == 1
    assert phases == []


def test_a_repeated_file_is_applied_after_a_change(registry, path):
    for amount in ("1.5", "2", "1.5"):
        path.write_text(CASES_TEXT.replace("1.5", amount), "utf-8")
        registry.import_file(path, dimension="enforcements")
    assert registry.get_change_kinds() == ["added", "changed", "changed"]


def test_an_interrupted_import_is_completed_by_its_repeat(empty_registry, path, monkeypatch):
    def interrupt(phase, row_count):
        if phase == "applied":
            raise KeyboardInterrupt

    monkeypatch.setattr(staging, "BATCH_SIZE", 2)
    lines = [f"{FIRST_CODE[:-1]}{number},澄川{number}号店,王磊" for number in range(5)]
    path.write_text("\n".join(["credit_code,name,legal_rep", *lines]), "utf-8")
    with pytest.raises(KeyboardInterrupt):
        empty_registry.import_file(path, ImportListener(on_progress=interrupt))
    assert empty_registry.select_rows(CompanyCoverage) == []
    assert empty_registry.import_file(path).outcomes == {"unchanged": 2, "added": 3}
    tables = (Company, PartyLink, DimensionRecord, CompanyCoverage)
    assert [len(empty_registry.select_rows(table)) for table in tables] == [5, 5, 10, 10]
    assert empty_registry.get_change_kinds() == []


def test_the_command_writes_rejected_rows_and_exits_zero(registry, database_url, path, tmp_path):
    path.write_text(CASES_TEXT + "=1+1,执2号\n", "utf-8")
    rejects_path = tmp_path / "rejects.csv"
    result = CliRunner().invoke(
        app,
        ["registry", "import", str(path), "--dimension=enforcements", f"--rejects={rejects_path}"],
        env={"DATABASE_URL": database_url},
    )
    assert result.exit_code == 0
    assert "2 rows: 1 added" in result.stdout
    reject = rejects_path.read_text("utf-8").splitlines()[1]
    assert reject == "input.csv,3,the row has 2 columns and the header has 4,'=1+1,执2号"
