"""Fixtures for all tests. Each pytest process migrates a database of its own."""

import os
from uuid import uuid4

import pytest
import sqlalchemy as sa
from fastapi.testclient import TestClient
from sqlmodel import SQLModel
from typer.testing import CliRunner

from dev.fakes import (
    FakeClock,
    FakeMailSender,
    FakePushSender,
    FakeSmsSender,
    InlineProcessPool,
    InlineRunner,
)
from dev.settings import DEFAULT_DATABASE_URL
from diligo import cli
from diligo.adapters.storage import DirectoryStorage
from diligo.app import create_app
from diligo.auth.models import User
from diligo.auth.tokens import issue_token
from diligo.context import Adapters
from diligo.database import create_database, create_database_engine, drop_database, migrate_database
from diligo.settings import DatabaseSettings, Settings
from tests.constants import START_TIME


@pytest.fixture(scope="session")
def database_url():
    server_url = sa.make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    url = server_url.set(database=f"diligo_test_{uuid4().hex[:12]}")
    database_url = url.render_as_string(hide_password=False)
    create_database(database_url)
    yield database_url
    drop_database(database_url)


@pytest.fixture(scope="session")
def migrated_engine(database_url):
    engine = create_database_engine(DatabaseSettings(database_url=database_url))
    migrate_database(engine)
    yield engine
    engine.dispose()


@pytest.fixture
def engine(migrated_engine):
    """An engine on an empty database."""
    with migrated_engine.begin() as connection:
        for table in reversed(SQLModel.metadata.sorted_tables):
            connection.execute(table.delete())
    return migrated_engine


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(
        database_url=database_url,
        token_secret="a-secret-for-tests-with-32-characters",
        storage_directory=tmp_path / "storage",
        smtp_host="127.0.0.1",
        smtp_port=0,
        smtp_security="none",
        mail_from="Diligo <reports@example.com>",
    )


@pytest.fixture
def adapters(settings):
    return Adapters(
        clock=FakeClock(START_TIME),
        mail=FakeMailSender(),
        storage=DirectoryStorage(settings.storage_directory),
        sms=FakeSmsSender(),
        push=FakePushSender(),
        process_pool=InlineProcessPool(),
        isolated_runner=InlineRunner(),
    )


@pytest.fixture
def app(engine, settings, adapters):
    app = create_app(settings, adapters)
    yield app
    app.state.context.engine.dispose()


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
def session(context):
    with context.open_session() as session:
        yield session


@pytest.fixture
def anonymous_client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def create_user(context):
    def create(**fields):
        user = User(**{"language": "en", "created_at": START_TIME, **fields})
        with context.open_session() as session:
            session.add(user)
            session.commit()
        return user

    return create


@pytest.fixture
def create_client(app, context):
    """Return a factory of clients that are signed in as the given user."""

    def create(user):
        with context.open_session() as session:
            token = issue_token(session, context, user.id)
            session.commit()
        return TestClient(app, headers={"Authorization": f"Bearer {token}"})

    return create


@pytest.fixture
def user(create_user):
    return create_user(email="officer@example.com", report_email="officer@example.com")


@pytest.fixture
def other_user(create_user):
    return create_user(email="other@example.com", report_email="other@example.com")


@pytest.fixture
def client(create_client, user):
    with create_client(user) as client:
        yield client


@pytest.fixture
def other_client(create_client, other_user):
    return create_client(other_user)


@pytest.fixture
def environment(settings):
    """The required settings as environment variables."""
    return {
        "DATABASE_URL": settings.database_url,
        "TOKEN_SECRET": settings.token_secret.get_secret_value(),
        "STORAGE_DIRECTORY": str(settings.storage_directory),
        "SMTP_HOST": settings.smtp_host,
        "SMTP_PORT": str(settings.smtp_port),
        "SMTP_SECURITY": settings.smtp_security,
        "MAIL_FROM": settings.mail_from,
    }


@pytest.fixture
def run_command(environment):
    """Run `diligo` in this process. Keyword arguments override environment variables."""

    def run(*arguments, **variables):
        return CliRunner().invoke(
            cli.app, arguments, env={**environment, **variables}, catch_exceptions=False
        )

    return run
