"""What a request handler or a job needs from its process."""

from dataclasses import dataclass, field
from datetime import datetime

from sqlalchemy import Engine
from sqlmodel import Session

from diligo.adapters.clock import Clock
from diligo.adapters.isolated_runner import ForkServerRunner, IsolatedRunner
from diligo.adapters.mail import MailSender
from diligo.adapters.process_pool import ProcessPool, SpawnedProcessPool
from diligo.adapters.push import PushSender
from diligo.adapters.sms import SmsSender
from diligo.adapters.storage import FileStorage
from diligo.settings import Settings


@dataclass(frozen=True)
class Adapters:
    """The external systems. sms and push are None when the operator has not configured them."""

    clock: Clock
    mail: MailSender
    storage: FileStorage
    sms: SmsSender | None = None
    push: PushSender | None = None
    process_pool: ProcessPool = field(default_factory=SpawnedProcessPool)
    isolated_runner: IsolatedRunner = field(default_factory=ForkServerRunner)


@dataclass
class DatabaseStatus:
    # The last time that background work could not connect.
    unreachable_at: datetime | None = None


@dataclass(frozen=True)
class Context:
    settings: Settings
    adapters: Adapters
    engine: Engine
    database_status: DatabaseStatus = field(default_factory=DatabaseStatus)

    def open_session(self) -> Session:
        return Session(self.engine, expire_on_commit=False)
