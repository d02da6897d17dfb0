"""The devices that receive a user's pushes."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import Engine
from sqlalchemy.exc import IntegrityError
from sqlmodel import Session, col, delete, select, text

from diligo.adapters.clock import Clock
from diligo.adapters.push import Device, PushProvider
from diligo.auth.models import AccessToken
from diligo.errors import UnauthorizedError
from diligo.notifications.models import PushToken


def register_device(
    session: Session, access_token_id: str, provider: PushProvider, token: str
) -> None:
    """Bind token to access_token_id, replacing any other binding of either. The caller commits."""
    statement = text(
        "REPLACE INTO push_tokens (access_token_id, provider, token) "
        "VALUES (:access_token_id, :provider, :token)"
    )
    values = {"access_token_id": access_token_id, "provider": provider.value, "token": token}
    try:
        session.connection().execute(statement, values)
    except IntegrityError:
        raise UnauthorizedError("invalid_token", "The bearer token was revoked") from None


@dataclass(frozen=True)
class DatabaseDeviceStore:
    engine: Engine
    clock: Clock

    def list_devices(self, user_id: str) -> Sequence[Device]:
        with Session(self.engine) as session:
            rows = session.exec(
                select(PushToken)
                .join(AccessToken)
                .where(AccessToken.user_id == user_id)
                .where(AccessToken.expires_at > self.clock.get_time())
            )
            return [Device(row.access_token_id, row.provider, row.token) for row in rows]

    def delete_device(self, device: Device) -> None:
        with self.engine.begin() as connection:
            connection.execute(
                delete(PushToken)
                .where(col(PushToken.access_token_id) == device.id)
                .where(col(PushToken.token) == device.token)
            )
