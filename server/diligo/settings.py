"""Settings, read from environment variables."""

import re
from contextlib import suppress
from email.utils import getaddresses
from ipaddress import ip_network
from pathlib import Path
from typing import Literal

from pydantic import Field, FilePath, HttpUrl, SecretStr, ValidationInfo, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

# Looser than email-validator, since an internal relay may use a domain such as bank.local.
ADDRESS_PATTERN = re.compile(r"[\w.+=-]+@[\w-]+(\.[\w-]+)*", re.ASCII)


class DatabaseSettings(BaseSettings):
    """The settings of commands that need the database only."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = Field(default=15, ge=1, le=30)

    @field_validator("database_url")
    @classmethod
    def check_database_url(cls, database_url: str) -> str:
        # Imported here, so that commands without a database start quickly.
        from sqlalchemy import make_url
        from sqlalchemy.exc import ArgumentError

        with suppress(ArgumentError, ValueError):
            url = make_url(database_url)
            if url.drivername == "mysql+pymysql" and url.database:
                return database_url
        raise ValueError("expected mysql+pymysql://USER:PASSWORD@HOST:PORT/DATABASE")


class RefreshSettings(DatabaseSettings):
    """The settings of `diligo registry refresh`."""

    sources_file: Path | None = None


class Settings(RefreshSettings):
    """The settings of the API server and the worker."""

    token_secret: SecretStr = Field(min_length=32)
    storage_directory: Path

    smtp_host: str
    smtp_port: int = Field(ge=0, le=65535)
    smtp_security: Literal["tls", "starttls", "none"]
    smtp_username: str | None = None
    smtp_password: SecretStr | None = Field(default=None, validate_default=True)
    smtp_ca_file: FilePath | None = None
    smtp_timeout_seconds: float = Field(default=20, gt=0)
    mail_from: str

    sms_gateway_url: HttpUrl | None = None
    sms_gateway_token: SecretStr | None = None
    sms_timeout_seconds: float = Field(default=5, gt=0)

    gorush_url: HttpUrl | None = None
    gorush_timeout_seconds: float = Field(default=15, gt=0, le=30)
    apns_topic: str = "com.diligo.app"

    daily_codes_per_identifier: int = Field(default=10, ge=1)
    daily_codes_per_client: int = Field(default=1000, ge=1)

    # The proxies whose X-Forwarded-For header names the client: addresses and networks.
    forwarded_allow_ips: str = "127.0.0.1,::1"

    @field_validator("smtp_password")
    @classmethod
    def check_smtp_credentials(
        cls, password: SecretStr | None, info: ValidationInfo
    ) -> SecretStr | None:
        if (password is None) != (info.data.get("smtp_username") is None):
            raise ValueError("set both SMTP_USERNAME and SMTP_PASSWORD, or neither")
        return password

    @field_validator("mail_from")
    @classmethod
    def check_mail_from(cls, mail_from: str) -> str:
        addresses = [address for _name, address in getaddresses([mail_from])]
        if len(addresses) != 1 or not ADDRESS_PATTERN.fullmatch(addresses[0]):
            raise ValueError("expected one address, such as Diligo <reports@example.com>")
        return mail_from

    @field_validator("forwarded_allow_ips")
    @classmethod
    def check_proxy_networks(cls, networks: str) -> str:
        if networks != "*":
            for network in networks.split(","):
                ip_network(network.strip())
        return networks
