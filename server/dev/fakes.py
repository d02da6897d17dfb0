"""Stand-ins for the external systems. Each records what it was asked to send."""

from collections.abc import Callable, Collection, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from threading import Lock
from typing import Any

from diligo.adapters.clock import SystemClock
from diligo.adapters.isolated_runner import TaskLimits
from diligo.adapters.mail import Mail, MailError
from diligo.adapters.process_pool import ResultT
from diligo.adapters.push import PushError
from diligo.adapters.sms import SmsError


@dataclass
class FakeClock:
    """Stands still at start_time, or follows the system clock without one. Can be advanced."""

    start_time: datetime | None = None
    offset: timedelta = timedelta()

    def get_time(self) -> datetime:
        return (self.start_time or SystemClock().get_time()) + self.offset

    def advance(self, duration: timedelta) -> None:
        self.offset += duration


@dataclass
class FakeMailSender:
    messages: list[Mail] = field(default_factory=list)
    is_failing: bool = False
    failing_recipients: set[str] = field(default_factory=set)

    def send(self, mail: Mail) -> None:
        if self.is_failing or mail.recipient in self.failing_recipients:
            raise MailError("FakeMailSender is set to fail")
        self.messages.append(mail)


@dataclass(frozen=True)
class SentSms:
    phone: str
    text: str


@dataclass
class FakeSmsSender:
    messages: list[SentSms] = field(default_factory=list)
    is_failing: bool = False

    def send(self, phone: str, text: str) -> None:
        if self.is_failing:
            raise SmsError("FakeSmsSender.is_failing is set")
        self.messages.append(SentSms(phone, text))


@dataclass(frozen=True)
class SentPush:
    user_id: str
    text: str
    data: dict[str, str]


@dataclass
class FakePushSender:
    messages: list[SentPush] = field(default_factory=list)
    is_failing: bool = False

    def send(
        self,
        user_id: str,
        text: str,
        data: Mapping[str, str],
        skipped_device_ids: Collection[str] = (),
    ) -> None:
        if self.is_failing:
            raise PushError("FakePushSender.is_failing is set")
        self.messages.append(SentPush(user_id, text, dict(data)))


@dataclass
class InlineRunner:
    """Runs a task in the calling thread, without limits."""

    # Maps a task's function to the one that runs instead.
    replacements: dict[Callable[..., Any], Callable[..., Any]] = field(default_factory=dict)

    def start(self, preloaded_modules: Sequence[str]) -> None:
        pass

    def run_task(
        self, limits: TaskLimits, function: Callable[..., ResultT], *arguments: Any
    ) -> ResultT:
        task: Callable[..., ResultT] = self.replacements.get(function, function)
        return task(*arguments)


@dataclass
class InlineProcessPool:
    """Runs one task at a time in the calling thread. before_task can inject a fault."""

    before_task: Callable[[], object] | None = None
    _lock: Lock = field(default_factory=Lock)

    def start(self, warm_up: Callable[[], object]) -> None:
        pass

    def run_task(self, function: Callable[..., ResultT], *arguments: Any) -> ResultT:
        if self.before_task is not None:
            self.before_task()
        with self._lock:
            return function(*arguments)

    def stop(self) -> None:
        pass
