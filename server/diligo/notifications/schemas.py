"""The messages that the app sends to register for notifications."""

from pydantic import Field

from diligo.adapters.push import PushProvider
from diligo.notifications.models import MAX_TOKEN_LENGTH
from diligo.schemas import ApiModel


class PushTokenRequest(ApiModel):
    provider: PushProvider
    token: str = Field(pattern=r"^[!-~]+$", max_length=MAX_TOKEN_LENGTH)


class SocketAuthentication(ApiModel):
    access_token: str
