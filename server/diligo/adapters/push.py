"""Push notifications."""

from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol


class PushProvider(StrEnum):
    APNS = "apns"
    FCM = "fcm"
    HUAWEI = "huawei"


@dataclass(frozen=True)
class Device:
    id: str
    provider: PushProvider
    token: str


class DeviceStore(Protocol):
    def list_devices(self, user_id: str) -> Sequence[Device]:
        """Return the devices on which the user is signed in."""

    def delete_device(self, device: Device) -> None:
        """Delete a device whose token its provider has declared invalid."""


class PushError(Exception):
    """A delivery failed. settled_device_ids are the devices that a retry must skip."""

    def __init__(self, message: str, settled_device_ids: Collection[str] = ()) -> None:
        super().__init__(message)
        self.settled_device_ids = settled_device_ids


class PushSender(Protocol):
    def send(
        self,
        user_id: str,
        text: str,
        data: Mapping[str, str],
        skipped_device_ids: Collection[str] = (),
    ) -> None:
        """Deliver text to the user's devices, or raise PushError. data names the screen to open."""
