import pytest

from tests.monitoring.harness import create_credit_code
from tests.registry.harness import FIRST_CODE

PARENT, GRANDPARENT = create_credit_code(0), create_credit_code(1)
PARENT_NAME, GRANDPARENT_NAME = "岚序0000000有限公司", "岚序0000001有限公司"


def set_holders(monitor, credit_code, stakes):
    rows = [{"shareholder": name, "share_ratio": str(ratio)} for name, ratio in stakes.items()]
    monitor.import_records("shareholders", rows, credit_code)


def get_controller_summaries(monitor, client=None):
    monitor.run_worker()
    return monitor.get_summaries(client, dimensions="actual_controllers")


@pytest.fixture(autouse=True)
def watched_chain(monitor):
    monitor.import_companies(2)
    set_holders(monitor, FIRST_CODE, {PARENT_NAME: 100})
    set_holders(monitor, PARENT, {GRANDPARENT_NAME: 100})
    set_holders(monitor, GRANDPARENT, {"沈知远": 70, "陆晚舟": 30})
    monitor.watch()


def test_change_three_levels_up_alerts_once(monitor):
    for ratio in (30, 20):
        set_holders(monitor, GRANDPARENT, {"沈知远": ratio, "陆晚舟": 100 - ratio})
        assert get_controller_summaries(monitor) == [
            "Shareholder records now show 陆晚舟 as the actual controller, instead of 沈知远"
        ]
    assert len(monitor.get_push_texts()) == 1


def test_same_person_through_another_chain_is_no_change(monitor):
    set_holders(monitor, PARENT, {"沈知远": 100})
    assert get_controller_summaries(monitor) == []


def test_change_before_the_watch_raises_no_alert(monitor, other_client):
    set_holders(monitor, PARENT, {"陆晚舟": 100})
    monitor.watch(client=other_client)
    assert get_controller_summaries(monitor, other_client) == []
    assert len(get_controller_summaries(monitor)) == 1


def test_suspected_controller_is_labelled(monitor):
    set_holders(monitor, PARENT, {"陆晚舟": 40, "沈知远": 30, "顾南亭": 30})
    (summary,) = get_controller_summaries(monitor)
    assert "陆晚舟 (suspected)" in summary


def test_incomplete_chain_is_labelled(monitor):
    set_holders(monitor, PARENT, {"Northbay Holdings Ltd": 100})
    (summary,) = get_controller_summaries(monitor)
    assert "Northbay Holdings Ltd (chain incomplete)" in summary


def test_lost_controller_is_reported(monitor):
    set_holders(monitor, FIRST_CODE, {"陆晚舟": 50, "沈知远": 50})
    assert get_controller_summaries(monitor) == [
        "The actual controller can no longer be determined; it was 沈知远"
    ]
