"""Settings, read from environment variables."""

from pathlib import Path
from typing import Literal

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The settings of commands that need the database only."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = Field(default=15, ge=1, le=30)


class Settings(DatabaseSettings):
    """The settings of the API server and the worker."""

    token_secret: SecretStr = Field(min_length=32)
    storage_directory: Path

    smtp_host: str
    smtp_port: int
    smtp_security: Literal["tls", "starttls", "none"]
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str
