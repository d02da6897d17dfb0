import pytest

from diligo.adapters.push import PushError
from diligo.production import create_production_adapters

DATA = {"type": "report", "reportId": "1"}


@pytest.mark.parametrize(
    ("provider", "expected_fields"),
    [
        ("apns", {"platform": 1, "topic": "com.diligo.app", "data": {"body": DATA}}),
        ("fcm", {"platform": 2, "data": DATA}),
        ("huawei", {"platform": 3, "huawei_data": '{"type": "report", "reportId": "1"}'}),
    ],
)
def test_notification_has_the_fields_of_its_provider(
    sender, gorush, register_device, user, provider, expected_fields
):
    register_device("phone", provider)

    sender.send(user.id, "报告已生成", DATA)

    [notification] = gorush.notifications
    expected = {"tokens": ["phone"], "message": "报告已生成", **expected_fields}
    assert {key: notification[key] for key in expected} == expected


@pytest.mark.parametrize(
    ("provider", "error"),
    [
        ("apns", "Unregistered"),
        ("apns", "BadDeviceToken"),
        ("fcm", "Requested entity was not found."),
        ("huawei", "80300007-All the tokens are invalid"),
    ],
)
def test_only_the_invalid_token_is_deleted(sender, gorush, register_device, user, provider, error):
    register_device("invalid", provider)
    register_device("current", provider)
    gorush.errors_by_token["invalid"] = error
    sender.send(user.id, "first", DATA)

    gorush.errors_by_token.clear()
    sender.send(user.id, "second", DATA)

    assert gorush.list_delivered_tokens() == ["current", "current"]


@pytest.mark.parametrize(
    ("provider", "get_collapse_id"),
    [
        ("apns", lambda notification: notification["collapse_id"]),
        ("fcm", lambda notification: notification["android"]["notification"]["tag"]),
    ],
)
def test_only_a_repeated_message_has_the_same_collapse_id(
    sender, gorush, register_device, user, provider, get_collapse_id
):
    register_device("phone", provider)

    for data in (DATA, DATA, DATA | {"reportId": "2"}):
        sender.send(user.id, "text", data)

    first_id, repeated_id, other_id = map(get_collapse_id, gorush.notifications)
    assert first_id == repeated_id != other_id


def test_failed_delivery_in_a_200_response_raises_without_the_token(
    sender, gorush, register_device, user
):
    register_device("abc123", "apns")
    gorush.errors_by_token["abc123"] = "Post /3/device/abc123: timeout"

    with pytest.raises(PushError, match=r"^apns: Post /3/device/\[token\]: timeout$"):
        sender.send(user.id, "text", DATA)


def test_disabled_platform_is_a_failure_for_its_device_only(sender, gorush, register_device, user):
    register_device("android", "fcm")
    register_device("iphone", "apns")
    gorush.disabled_platforms.add(2)

    with pytest.raises(PushError, match=r"^fcm: The platform is disabled"):
        sender.send(user.id, "text", DATA)

    assert gorush.list_delivered_tokens() == ["iphone"]


@pytest.mark.parametrize(
    ("response", "expected_error"), [((400, {}), "status 400"), ((200, "ok"), "GORUSH_URL")]
)
def test_unexpected_response_is_a_failure(
    sender, gorush, register_device, user, response, expected_error
):
    register_device("phone")
    gorush.response_override = response

    with pytest.raises(PushError, match=expected_error):
        sender.send(user.id, "text", DATA)


def test_stopped_server_is_a_failure(sender, gorush, register_device, user):
    register_device("phone")
    gorush.shutdown()
    gorush.server_close()

    with pytest.raises(PushError, match="ConnectError"):
        sender.send(user.id, "text", DATA)


def test_no_sender_exists_without_a_gorush_url(settings):
    assert create_production_adapters(settings).push is None
