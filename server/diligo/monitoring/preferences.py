"""Notification settings. They silence pushes, and never alerts in the app."""

from sqlmodel import Session, select

from diligo.bulk import delete_rows, insert_rows
from diligo.companies.catalogue import get_catalogue
from diligo.monitoring.controllers import CONTROLLER_DIMENSION
from diligo.monitoring.models import MutedDimension
from diligo.monitoring.schemas import NotificationSettings


def get_settings(session: Session, user_id: str) -> NotificationSettings:
    """Return a setting for each dimension that can raise an alert."""
    query = select(MutedDimension.dimension).where(MutedDimension.user_id == user_id)
    muted_keys = set(session.exec(query))
    return NotificationSettings(
        notify_prefs={
            key: key not in muted_keys
            for key, dimension in get_catalogue().items()
            if dimension.origin == "imported" or key == CONTROLLER_DIMENSION
        }
    )


def update_settings(session: Session, user_id: str, settings: NotificationSettings) -> None:
    entries = sorted(settings.notify_prefs.items())
    enabled_keys = [(user_id, key) for key, is_enabled in entries if is_enabled]
    muted_rows = [
        {"user_id": user_id, "dimension": key} for key, is_enabled in entries if not is_enabled
    ]
    delete_rows(session.connection(), MutedDimension, enabled_keys)
    insert_rows(session.connection(), MutedDimension, muted_rows, replace=True)
