"""The validation of console forms, with translated errors at the fields."""

from datetime import UTC, datetime
from typing import Annotated, Any, Self

from pydantic import AfterValidator, BaseModel, BeforeValidator, Field, ValidationError
from pydantic_core import ErrorDetails, PydanticCustomError
from starlette_admin.exceptions import FormValidationError

from diligo.adapters.clock import CALENDAR_TIME_ZONE
from diligo.admin.texts import get_text, has_text
from diligo.learning.models import MAX_TITLE_LENGTH, MAX_URL_LENGTH
from diligo.learning.urls import parse_https_url

YEARS = range(2000, 2100)


class ConsoleForm(BaseModel):
    @classmethod
    def parse_data(cls, data: dict[str, Any]) -> Self:
        """Validate data, in which a blank text counts as a missing value."""
        values = {
            name: value.replace("\r\n", "\n").strip() if isinstance(value, str) else value
            for name, value in data.items()
        }
        try:
            return cls(**{name: value for name, value in values.items() if value not in (None, "")})
        except ValidationError as error:
            errors = {item["loc"][0]: _describe_error(item) for item in error.errors()}
            raise FormValidationError(errors) from error


class BilingualForm(ConsoleForm):
    title_zh: str | None = Field(default=None, max_length=MAX_TITLE_LENGTH)
    title_en: str | None = Field(default=None, max_length=MAX_TITLE_LENGTH)

    @classmethod
    def parse_data(cls, data: dict[str, Any]) -> Self:
        form = super().parse_data(data)
        if not (form.title_zh or form.title_en):
            raise create_field_error("title_zh", "title_required")
        return form


def create_field_error(name: str, code: str, **values: object) -> FormValidationError:
    return FormValidationError({name: get_text(f"error.{code}", **values)})


def _describe_error(error: ErrorDetails) -> str:
    key = f"error.{error['type']}"
    return get_text(key if has_text(key) else "error.invalid", **error.get("ctx", {}))


def _parse_beijing_time(text: str) -> datetime:
    time = datetime.fromisoformat(str(text))
    if time.tzinfo or time.year not in YEARS:
        raise ValueError(f"expected a time without an offset and with a year in {YEARS}")
    return time.replace(tzinfo=CALENDAR_TIME_ZONE, microsecond=0).astimezone(UTC)


def _normalize_https_url(text: str) -> str:
    url = parse_https_url(text)
    if url is None or len(url) > MAX_URL_LENGTH:
        raise PydanticCustomError("https_required", "expected an https URL without credentials")
    return url


BeijingTime = Annotated[datetime, BeforeValidator(_parse_beijing_time)]
HttpsUrl = Annotated[str, AfterValidator(_normalize_https_url)]
Position = Annotated[int, Field(ge=0, le=9999)]
