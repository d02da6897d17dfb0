from datetime import timedelta

import pytest

from diligo.companies.catalogue import get_catalogue
from diligo.companies.models import CompanyRole, RemovalReason
from diligo.monitoring.contents import describe_change
from diligo.monitoring.sentences import PLACEHOLDER_PATTERN, TEMPLATES_PATH
from diligo.registry.errors import ImportRefusedError
from diligo.registry.models import ChangeKind, RegistryChange
from diligo.texts import load_text_files
from tests.constants import START_TIME
from tests.registry.harness import FIRST_CODE, create_cases


def test_changed_lawsuit_gives_one_alert_one_push_and_one_unread(monitor):
    monitor.import_records("litigation", create_cases(1, amount="100000", judged_on="2024-05-06"))
    monitor.watch()
    monitor.refresh("litigation", create_cases(1, amount="2380000", judged_on="2024-05-06"))
    (alert,) = monitor.get_alerts()
    (change,) = alert["changes"]
    assert change["before"] == {"en": "¥100,000", "zh": "10万元"}
    assert change["after"] == {"en": "¥2,380,000", "zh": "238万元"}
    assert "¥100,000 → ¥2,380,000" in alert["summary"]["en"]
    assert (alert["eventDate"], alert["isHistorical"]) == ("2024-05-06", False)
    assert len(monitor.get_push_texts()) == monitor.get_watch()["unread"] == 1


def test_reordered_and_respelled_records_raise_nothing(monitor, context):
    rows = [{"case_number": "（2025）沪01民初7号"}, {"case_number": "（2025）沪01民初8号"}]
    monitor.import_records("litigation", rows)
    monitor.watch()
    context.adapters.clock.advance(timedelta(days=1))
    monitor.refresh("litigation", [rows[1], {"case_number": "(2025)沪01民初7号"}])
    assert monitor.get_alerts() == monitor.get_push_texts() == []


def test_repeated_refreshes_alert_once(monitor, context):
    monitor.watch()
    for _ in range(3):
        monitor.refresh("enforcements", create_cases(1), snapshot=True)
        context.adapters.clock.advance(timedelta(days=1))
        context.engine.dispose()
    assert len(monitor.get_alerts()) == len(monitor.get_push_texts()) == 1
    assert monitor.get_watch()["unread"] == 1


def test_old_event_is_labelled_and_dated_in_the_alert_and_the_push(monitor):
    monitor.watch()
    monitor.refresh("liquidations", [{"reason": "股东会决议解散", "filed_on": "2018-06-11"}])
    (alert,) = monitor.get_alerts()
    assert (alert["eventDate"], alert["isHistorical"]) == ("2018-06-11", True)
    (text,) = monitor.get_push_texts()
    assert "newly collected historical record, dated 2018-06-11" in text


def test_resolved_listing_gives_one_removal_that_opens_history(monitor, client):
    listing = {"listing_reason": "未公示年度报告", "listed_on": "2025-07-08"}
    monitor.import_records("abnormal_operations", [listing])
    assert monitor.watch().json()["company"]["riskScore"] == 4
    monitor.refresh("abnormal_operations", [listing | {"removed_on": "2025-09-01"}])
    (alert,) = monitor.get_alerts()
    assert (alert["changeType"], alert["removalReason"]) == ("removed", "resolved")
    assert (alert["eventDate"], alert["target"]["tab"]) == ("2025-09-01", "history")
    assert monitor.get_watch()["company"]["riskScore"] == 0
    path = "/companies/{code}/dimensions/{dimension}/{itemId}"
    assert client.get(path.format(code=FIRST_CODE, **alert["target"])).is_success


def test_record_that_leaves_a_snapshot_is_not_called_resolved(monitor):
    monitor.import_records("dishonest_debtors", create_cases(2), snapshot=True)
    monitor.watch()
    monitor.refresh("dishonest_debtors", create_cases(1), snapshot=True, allow_removals=True)
    (alert,) = monitor.get_alerts()
    assert alert["summary"]["en"].startswith("No longer published")
    assert (alert["removalReason"], alert["eventDate"]) == ("unpublished", None)


def test_empty_snapshot_raises_no_removals_and_hides_no_addition(monitor):
    monitor.import_records("dishonest_debtors", create_cases(200), snapshot=True)
    monitor.watch()
    with pytest.raises(ImportRefusedError):
        monitor.import_records("dishonest_debtors", [], snapshot=True)
    monitor.refresh("dishonest_debtors", create_cases(201), snapshot=True)
    assert [alert["changeType"] for alert in monitor.get_alerts()] == ["added"]


@pytest.mark.parametrize(
    ("role", "expected_start", "severity"),
    [("原告", "Named as the claimant", "low"), ("被告", "Named as a defendant", "medium")],
)
def test_lawsuit_states_the_side_of_the_company(monitor, role, expected_start, severity):
    monitor.watch()
    monitor.refresh("litigation", create_cases(1, role=role, cause="{amount}[纠纷]"))
    (alert,) = monitor.get_alerts()
    assert alert["summary"]["en"].startswith(expected_start)
    assert "{amount}[纠纷]" in alert["summary"]["zh"]
    assert alert["severity"] == severity


def test_every_dimension_has_a_sentence_without_any_optional_field():
    events = [(ChangeKind.ADDED, None), *((ChangeKind.REMOVED, item) for item in RemovalReason)]
    for key in get_catalogue():
        for kind, reason in events:
            change = RegistryChange(
                dimension=key, kind=kind, removal_reason=reason, title="甲", item_id="1"
            )
            change.values_after, change.created_at = {}, START_TIME
            for role in CompanyRole:
                summary = describe_change(change, role).summary
                assert not set(summary.en + summary.zh) & set("[]{}")


def test_templates_name_only_fields_of_their_dimension():
    for key, template in load_text_files(TEMPLATES_PATH).items():
        dimension = get_catalogue().get(key.split(".")[0])
        if dimension and dimension.origin == "imported":
            names = set(PLACEHOLDER_PATTERN.findall(template.en + template.zh))
            assert names <= {"subject", "differences", *dimension.fields}, key


def test_changed_record_is_the_subject(monitor):
    monitor.import_records("shareholders", [{"shareholder": "顾远舟", "share_ratio": "8"}])
    monitor.watch()
    monitor.refresh("shareholders", [{"shareholder": "顾远舟", "share_ratio": "15"}])
    (alert,) = monitor.get_alerts()
    assert alert["subject"] == "顾远舟"
