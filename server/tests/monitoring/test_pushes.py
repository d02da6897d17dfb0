from datetime import timedelta

from diligo.registry.locks import hold_import_lock
from tests.registry.harness import FIRST_CODE, FIRST_NAME, create_cases


def import_three_changes(monitor):
    monitor.import_records("litigation", create_cases(1))
    monitor.import_records("dishonest_debtors", create_cases(1, amount="2380000"))
    monitor.import_records("case_filings", create_cases(1))


def test_batch_gives_one_push_led_by_its_most_severe_change(monitor, adapters):
    monitor.watch()
    import_three_changes(monitor)
    monitor.run_worker()
    (message,) = adapters.push.messages
    assert message.text.startswith(f"{FIRST_NAME}, 3 changes: Listed as a dishonest debtor")
    (alert,) = monitor.get_alerts(severities="high")
    assert (message.data["creditCode"], message.data["alertId"]) == (FIRST_CODE, str(alert["id"]))


def test_push_is_in_the_language_of_the_user(monitor, client):
    client.patch("/me", json={"language": "zh"})
    monitor.watch()
    monitor.refresh("dishonest_debtors", create_cases(1, amount="2380000"))
    (text,) = monitor.get_push_texts()
    assert text.startswith(f"{FIRST_NAME}：被列为失信被执行人，涉案金额238万元")


def test_muted_dimension_is_left_out_of_the_push_but_not_the_feed(monitor, client):
    client.patch("/me/notification-settings", json={"notifyPrefs": {"dishonest_debtors": False}})
    monitor.watch()
    import_three_changes(monitor)
    monitor.run_worker()
    monitor.refresh("dishonest_debtors", create_cases(2))
    (text,) = monitor.get_push_texts()
    assert "2 changes" in text
    assert "dishonest" not in text
    assert len(monitor.get_alerts()) == 4


def test_settings_update_keeps_omitted_dimensions(client):
    for prefs in ({"patents": False, "news": False}, {"news": True}):
        response = client.patch("/me/notification-settings", json={"notifyPrefs": prefs})
    settings = response.json()["notifyPrefs"]
    assert [key for key, is_enabled in settings.items() if not is_enabled] == ["patents"]


def test_push_waits_for_the_running_import_but_the_alert_does_not(monitor, context):
    monitor.watch()
    monitor.import_records("litigation", create_cases(1))
    with hold_import_lock(context.engine):
        monitor.run_worker()
    assert (len(monitor.get_alerts()), monitor.get_push_texts()) == (1, [])
    monitor.refresh("enforcements", create_cases(1))
    assert len(monitor.get_push_texts()) == 1


def test_later_long_import_does_not_hold_a_push_for_ever(monitor, context):
    monitor.watch()
    monitor.import_records("litigation", create_cases(1))
    context.adapters.clock.advance(timedelta(minutes=6))
    with hold_import_lock(context.engine):
        monitor.run_worker()
    assert len(monitor.get_push_texts()) == 1


def test_alert_appears_when_the_push_fails(monitor, adapters):
    adapters.push.is_failing = True
    monitor.watch()
    monitor.refresh("litigation", create_cases(1))
    assert (len(monitor.get_alerts()), monitor.get_push_texts()) == (1, [])


def test_batch_gives_one_push_for_each_company(monitor, adapters):
    credit_codes = monitor.import_companies(2)
    for credit_code in credit_codes:
        monitor.watch(credit_code)
        monitor.import_records("litigation", create_cases(2), credit_code)
    monitor.run_worker()
    assert sorted(message.data["creditCode"] for message in adapters.push.messages) == credit_codes
