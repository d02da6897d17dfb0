"""The dev entry's settings: the production settings, each with a default."""

from pathlib import Path
from typing import Literal

from pydantic import Field, SecretStr

from diligo.settings import Settings

DEFAULT_DATABASE_URL = "mysql+pymysql://root@127.0.0.1:3306/diligo_dev"
TEST_LOGIN = "demo@example.com"


class DevSettings(Settings):
    port: int = Field(default=8000, ge=1, le=65535)
    database_url: str = DEFAULT_DATABASE_URL
    token_secret: SecretStr = SecretStr("a-secret-for-development-with-32-characters")
    storage_directory: Path = Path(__file__).parent.parent / ".storage"

    # No SMTP connection is opened: mail goes to the fake.
    smtp_host: str = "127.0.0.1"
    smtp_port: int = 0
    smtp_security: Literal["tls", "starttls", "none"] = "none"
    mail_from: str = "Diligo <reports@example.com>"

    daily_codes_per_identifier: int = 100
