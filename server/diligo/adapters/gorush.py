"""Push notifications through the operator's Gorush server."""

import hashlib
import json
from collections.abc import Collection, Mapping
from typing import Any

import httpx
from pydantic import BaseModel, ValidationError

from diligo.adapters.push import Device, DeviceStore, PushError, PushProvider

TITLE = "Diligo"
PLATFORM_NUMBERS = {PushProvider.APNS: 1, PushProvider.FCM: 2, PushProvider.HUAWEI: 3}
# Gorush passes on the provider's error as free text. After any other error the token is kept.
INVALID_TOKEN_ERRORS = {
    PushProvider.APNS: ("Unregistered", "BadDeviceToken"),
    PushProvider.FCM: ("Requested entity was not found",),
    PushProvider.HUAWEI: ("80300007-",),
}


class LogEntry(BaseModel):
    type: str
    error: str = ""


class PushResponse(BaseModel):
    counts: int
    logs: list[LogEntry] | None = None


class GorushPushSender:
    """Sends one request per device, since a response identifies neither the token that failed
    (it is masked) nor the notification that a disabled platform dropped."""

    def __init__(
        self, url: str, apns_topic: str, timeout_seconds: float, device_store: DeviceStore
    ) -> None:
        self._client = httpx.Client(base_url=url, timeout=timeout_seconds)
        self._apns_topic = apns_topic
        self._device_store = device_store

    def send(
        self,
        user_id: str,
        text: str,
        data: Mapping[str, str],
        skipped_device_ids: Collection[str] = (),
    ) -> None:
        settled_device_ids: list[str] = []
        errors: list[str] = []
        for device in self._device_store.list_devices(user_id):
            if device.id in skipped_device_ids:
                continue
            try:
                self._send_to_device(device, text, data)
            except PushError as error:
                errors.append(f"{device.provider}: {error}")
            else:
                settled_device_ids.append(device.id)
        if errors:
            raise PushError("; ".join(errors), settled_device_ids)

    def _send_to_device(self, device: Device, text: str, data: Mapping[str, str]) -> None:
        response = self._post_notification(self._build_notification(device, text, data))
        if response.counts == 0:
            raise PushError("The platform is disabled in Gorush")
        failure = next(
            (entry for entry in response.logs or () if entry.type == "failed-push"), None
        )
        if failure is None:
            return
        if not any(marker in failure.error for marker in INVALID_TOKEN_ERRORS[device.provider]):
            # A transport error quotes the provider's URL, which contains an APNs token.
            raise PushError(failure.error.replace(device.token, "[token]"))
        self._device_store.delete_device(device)

    def _build_notification(
        self, device: Device, text: str, data: Mapping[str, str]
    ) -> dict[str, Any]:
        # A phone replaces a displayed notification that has the same id, so a repeat shows once.
        content = json.dumps([text, dict(data)], sort_keys=True)
        collapse_id = hashlib.blake2s(content.encode(), digest_size=16).hexdigest()
        provider_fields: dict[PushProvider, dict[str, Any]] = {
            # On iOS, expo-notifications reads a remote notification's data from the key "body".
            PushProvider.APNS: {
                "topic": self._apns_topic,
                "sound": "default",
                "collapse_id": collapse_id,
                "data": {"body": dict(data)},
            },
            PushProvider.FCM: {
                "priority": "high",
                "android": {"notification": {"tag": collapse_id}},
                "data": dict(data),
            },
            PushProvider.HUAWEI: {"huawei_data": json.dumps(dict(data))},
        }
        return {
            "tokens": [device.token],
            "platform": PLATFORM_NUMBERS[device.provider],
            "title": TITLE,
            "message": text,
            **provider_fields[device.provider],
        }

    def _post_notification(self, notification: Mapping[str, Any]) -> PushResponse:
        try:
            response = self._client.post("/api/push", json={"notifications": [notification]})
        except httpx.HTTPError as error:
            raise PushError(f"The Gorush request failed with {type(error).__name__}") from None
        if not response.is_success:
            raise PushError(f"Gorush answered with status {response.status_code}")
        try:
            return PushResponse.model_validate_json(response.content)
        except ValidationError:
            raise PushError("The response is not Gorush's JSON; check GORUSH_URL") from None
