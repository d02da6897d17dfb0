from datetime import timedelta

import pytest

from diligo.monitoring.jobs import delete_expired_alerts
from diligo.monitoring.models import Alert
from diligo.registry.models import RegistryChange
from tests.registry.harness import Registry, create_cases


@pytest.fixture
def alerts(monitor):
    """Three enforcements, then a lawsuit. Newest first."""
    monitor.watch()
    monitor.refresh("enforcements", create_cases(3))
    monitor.refresh("litigation", create_cases(1))
    return monitor.get_alerts()


def test_pages_run_from_newest_to_oldest(alerts, client):
    first_page = client.get("/alerts", params={"limit": 3}).json()
    last_page = client.get("/alerts", params={"cursor": first_page["nextCursor"]}).json()
    assert first_page["items"] + last_page["items"] == alerts
    assert alerts[0]["dimension"] == "litigation"
    assert last_page["nextCursor"] is None


def test_filters_select_alerts(alerts, monitor):
    (other_code,) = monitor.import_companies(1)
    assert monitor.get_alerts(dimensions=["litigation", "patents"]) == alerts[:1]
    assert monitor.get_alerts(severities=["high"]) == alerts[1:]
    assert monitor.get_alerts(companyCode=alerts[0]["companyCode"]) == alerts
    assert monitor.get_alerts(companyCode=other_code) == []


@pytest.mark.parametrize("parameters", [{"dimensions": "x"}, {"severities": "x"}, {"cursor": "x"}])
def test_invalid_filter_is_refused(client, parameters):
    assert client.get("/alerts", params=parameters).status_code == 422


def test_reading_an_alert_updates_the_counts(alerts, monitor, client):
    for _ in range(2):
        assert client.post(f"/alerts/{alerts[0]['id']}/read").json() == {"unread": 3}
    watch = monitor.get_watch()
    assert (watch["unread"], watch["latestUnreadAlert"]) == (3, alerts[1])


def test_mark_all_read_spares_newer_alerts_and_those_outside_the_filter(alerts, monitor, client):
    monitor.refresh("enforcements", create_cases(4))
    request = {"newestAlertId": alerts[0]["id"], "dimensions": ["enforcements"]}
    assert client.post("/alerts/read", json=request).json() == {"unread": 2}
    dimensions = [alert["dimension"] for alert in monitor.get_alerts(unread=True)]
    assert dimensions == ["enforcements", "litigation"]


def test_another_user_can_neither_see_nor_mark_alerts(alerts, monitor, client, other_client):
    assert monitor.get_alerts(other_client) == []
    assert other_client.post(f"/alerts/{alerts[0]['id']}/read").status_code == 404
    other_client.post("/alerts/read", json={"newestAlertId": alerts[0]["id"]})
    assert client.get("/alerts/unread-count").json() == {"unread": 4}


@pytest.mark.usefixtures("alerts")
@pytest.mark.parametrize(("day_count", "alert_count"), [(180, 4), (181, 0)])
def test_alerts_expire_after_180_days(context, day_count, alert_count):
    context.adapters.clock.advance(timedelta(days=day_count))
    delete_expired_alerts(context)
    assert len(Registry(context.engine).select_rows(Alert)) == alert_count


@pytest.mark.usefixtures("alerts")
def test_only_processed_changes_are_pruned(monitor, context):
    monitor.import_records("dishonest_debtors", create_cases(1))
    context.adapters.clock.advance(timedelta(days=31))
    delete_expired_alerts(context)
    (change,) = Registry(context.engine).select_rows(RegistryChange)
    assert change.dimension == "dishonest_debtors"
