import pytest

from tests.registry.harness import FIRST_NAME

NEW_NAME = "澄川（上海）实业有限公司"


def create_history(item, before, after):
    return "change_history", [{"change_item": item, "value_before": before, "value_after": after}]


def create_registration(**fields):
    return "business_registration", [{"name": FIRST_NAME} | fields]


REPRESENTATIVE_IMPORTS = [
    create_registration(legal_rep="李娜", approved_on="2026-02-27"),
    ("legal_representative", [{"representative": "李娜", "position": "董事长"}]),
    create_history("法定代表人变更", "王磊", "李娜"),
]
NAME_IMPORTS = [
    create_registration(name=NEW_NAME),
    create_history("名称变更", FIRST_NAME, NEW_NAME),
]
CAPITAL_IMPORTS = [
    create_registration(registered_capital="1000000元"),
    create_history("注册资本变更", "500万元", "100万元人民币"),
]
STATUS_IMPORTS = [
    create_registration(registration_status="吊销"),
    create_history("登记状态变更", "存续", "吊销"),
]


@pytest.mark.parametrize("step", [1, -1])
@pytest.mark.parametrize(
    "imports", [REPRESENTATIVE_IMPORTS, NAME_IMPORTS, CAPITAL_IMPORTS, STATUS_IMPORTS]
)
def test_change_reported_by_several_dimensions_alerts_once(monitor, imports, step):
    monitor.watch()
    for dimension, rows in imports[::step]:
        monitor.refresh(dimension, rows)
    assert len(monitor.get_alerts()) == len(monitor.get_push_texts()) == 1


@pytest.mark.parametrize(("dimension", "rows"), REPRESENTATIVE_IMPORTS[:2])
def test_new_representative_is_one_change_with_both_names(monitor, dimension, rows):
    monitor.watch()
    monitor.refresh(dimension, rows)
    (alert,) = monitor.get_alerts()
    assert alert["dimension"] == "legal_representative"
    assert alert["summary"] == {
        "en": "Legal representative: 王磊 → 李娜",
        "zh": "法定代表人由王磊变更为李娜",
    }


def test_value_that_changes_back_and_again_alerts_each_time(monitor):
    monitor.watch()
    for index, name in [(0, "李娜"), (0, "王磊"), (1, "李娜")]:
        imports = [
            create_registration(legal_rep=name),
            ("legal_representative", [{"representative": name}]),
        ]
        monitor.refresh(*imports[index])
    assert len(monitor.get_alerts()) == 3


def test_watcher_who_missed_the_first_report_gets_the_second(monitor, other_client):
    monitor.watch(client=other_client)
    monitor.refresh(*NAME_IMPORTS[1])
    monitor.watch()
    monitor.refresh(*NAME_IMPORTS[0])
    assert monitor.get_summaries() == [f"Name: {FIRST_NAME} → {NEW_NAME}"]
    assert len(monitor.get_alerts(other_client)) == 1


@pytest.mark.parametrize(("dimension", "rows"), STATUS_IMPORTS)
def test_revocation_is_severe_and_not_dated_by_an_old_approval(monitor, dimension, rows):
    monitor.watch()
    monitor.refresh(dimension, rows)
    (alert,) = monitor.get_alerts()
    assert (alert["severity"], alert["eventDate"]) == ("high", None)
