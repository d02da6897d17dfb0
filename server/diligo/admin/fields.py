"""The fields of the console's views. Each hands its input to the view's form model unparsed."""

from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import Any

from sqlmodel import Session
from starlette.datastructures import FormData
from starlette.requests import Request
from starlette_admin import RequestAction
from starlette_admin.fields import EnumField, NumberField

from diligo.adapters.clock import CALENDAR_TIME_ZONE
from diligo.admin.middleware import run_query
from diligo.admin.texts import create_lazy_text

Choices = Sequence[tuple[Any, str]]


def format_beijing_time(time: datetime) -> str:
    return f"{time.astimezone(CALENDAR_TIME_ZONE):%Y-%m-%d %H:%M:%S}"


@dataclass
class BeijingTimeField(NumberField):
    """Unlike the library's DateTimeField, it does not take an invalid time for an empty one."""

    input_type: str = "datetime-local"
    step: str = "any"

    async def serialize_value(self, request: Request, value: datetime) -> str:
        text = format_beijing_time(value).removesuffix(":00")
        return text.replace(" ", "T") if request.state.action.is_form() else text


@dataclass
class ChoiceField(EnumField):
    """Shows the label in exports too, and the value itself when it has no label."""

    async def serialize_value(self, request: Request, value: Any) -> str:
        if request.state.action.is_form():
            return str(value)
        return str(dict(self._get_choices(request)).get(str(value), value))


def create_choice_field(name: str, values: Iterable[str], **options: Any) -> ChoiceField:
    """Return a field whose labels are the texts <name>.<value>."""
    choices = [(str(value), create_lazy_text(f"{name}.{value}")) for value in values]
    return ChoiceField(name, choices=choices, **options)


@dataclass
class LookupField(ChoiceField):
    """A choice of database rows. choices_loader is synchronous, so they are queried ahead."""

    query_choices: Callable[[Session], Choices] | None = None

    def __post_init__(self) -> None:
        self.choices_loader = lambda request: request.state[f"{self.name}_choices"]
        super().__post_init__()

    async def load_choices(self, request: Request) -> None:
        key = f"{self.name}_choices"
        if self.query_choices and not hasattr(request.state, key):
            rows = await run_query(request, self.query_choices)
            request.state[key] = [(str(value), label) for value, label in rows]

    async def get_create_default(self, request: Request) -> str | None:
        await self.load_choices(request)
        return request.query_params.get(self.name)

    async def parse_form_data(self, request: Request, form_data: FormData) -> Any:
        await self.load_choices(request)
        return await super().parse_form_data(request, form_data)

    async def parse_obj(self, request: Request, obj: Any) -> Any:
        await self.load_choices(request)
        return await super().parse_obj(request, obj)


@dataclass
class AmountField(NumberField):
    step: str = "0.01"

    async def serialize_value(self, request: Request, value: Decimal) -> str:
        is_displayed = request.state.action in (RequestAction.LIST, RequestAction.DETAIL)
        return f"{value:,.2f}" if is_displayed else str(value)
