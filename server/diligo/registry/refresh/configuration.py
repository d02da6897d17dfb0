"""The operator's sources, read from the YAML file that SOURCES_FILE names."""

import os
from datetime import timedelta
from pathlib import Path
from typing import Annotated, Any, Self

import httpx
import yaml
from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    Field,
    SecretStr,
    ValidationError,
    ValidationInfo,
    field_validator,
    model_validator,
)

from diligo.command_errors import CommandError
from diligo.registry.errors import ImportRefusedError
from diligo.registry.fingerprints import compute_hash
from diligo.registry.mappings import load_mapping
from diligo.registry.options import MAX_SOURCE_LENGTH, get_imported_dimensions

MAX_INTERVAL_MINUTES = 6 * 60


def _resolve_path(path: Path, info: ValidationInfo) -> Path:
    """Resolve path against the validation context, which is the sources file's directory."""
    return Path(info.context or "") / path


ConfiguredPath = Annotated[Path, AfterValidator(_resolve_path)]


class SourceConfiguration(BaseModel):
    model_config = ConfigDict(
        extra="forbid", frozen=True, str_strip_whitespace=True, hide_input_in_errors=True
    )

    name: str = Field(min_length=1, max_length=MAX_SOURCE_LENGTH)
    dimension: str | None = None
    mapping: ConfiguredPath | None = None
    snapshot: bool = False
    complete_list: bool = False
    overdue_after_hours: int = Field(default=24, ge=1, le=366 * 24)

    @property
    def overdue_after(self) -> timedelta:
        return timedelta(hours=self.overdue_after_hours)

    @field_validator("dimension")
    @classmethod
    def check_dimension(cls, key: str | None) -> str | None:
        if key is not None and key not in get_imported_dimensions():
            raise ValueError(f"{key} is not an imported dimension")
        return key

    @field_validator("mapping")
    @classmethod
    def check_mapping(cls, path: Path | None) -> Path | None:
        if path is not None:
            try:
                load_mapping(path)
            except ImportRefusedError as error:
                raise ValueError(str(error)) from error
        return path


class DirectorySource(SourceConfiguration):
    directory: ConfiguredPath
    # A file that changed more recently may still be open for writing.
    quiet_period_seconds: int = Field(default=10, ge=0, le=3600)


class FeedSource(SourceConfiguration):
    # A URL can hold a password or an API key.
    url: SecretStr
    # The environment variable that holds the Authorization header's value.
    authorization_variable: str | None = None
    interval_minutes: int = Field(default=MAX_INTERVAL_MINUTES, ge=1, le=MAX_INTERVAL_MINUTES)
    timeout_seconds: float = Field(default=30, gt=0, le=600)

    @property
    def interval(self) -> timedelta:
        return timedelta(minutes=self.interval_minutes)

    @field_validator("url")
    @classmethod
    def check_url(cls, secret: SecretStr) -> SecretStr:
        try:
            url = httpx.URL(secret.get_secret_value())
        except httpx.InvalidURL:
            url = httpx.URL()
        if url.scheme not in ("http", "https") or not url.host:
            raise ValueError("expected an http:// or https:// URL")
        return secret

    @field_validator("authorization_variable")
    @classmethod
    def check_authorization_variable(cls, name: str | None) -> str | None:
        if name is not None:
            value = os.environ.get(name, "").strip()
            if not (value and value.isascii() and value.isprintable()):
                raise ValueError("expected the name of a set variable with a printable ASCII value")
        return name

    @model_validator(mode="after")
    def check_overdue_time(self) -> Self:
        if self.overdue_after <= self.interval:
            raise ValueError("overdue_after_hours must be longer than interval_minutes")
        return self

    def compute_digest(self) -> str:
        """Return a hash of the options that decide what a download imports."""
        mapping = self.mapping.read_bytes().hex() if self.mapping else None
        url = self.url.get_secret_value()
        return compute_hash(url, self.dimension, mapping, self.snapshot, self.complete_list)


ConfiguredSource = DirectorySource | FeedSource


def load_sources(path: Path | None) -> list[ConfiguredSource]:
    """Return the sources of path, or raise CommandError with every invalid entry."""
    if path is None:
        return []
    sources: list[ConfiguredSource] = []
    problems = []
    for number, entry in enumerate(_read_entries(path), start=1):
        try:
            source = _parse_entry(entry, path.parent)
            _check_uniqueness(source, sources)
            sources.append(source)
        except ValidationError as error:
            for item in error.errors():
                location = "".join(f", {key}" for key in item["loc"])
                message = item["msg"].removeprefix("Value error, ")
                problems.append(f"source {number}{location}: {message}")
        except ValueError as error:
            problems.append(f"source {number}: {error}")
    if problems:
        raise CommandError("\n  ".join(["SOURCES_FILE is invalid:", *problems]))
    return sources


def _read_entries(path: Path) -> list[Any]:
    try:
        content = yaml.safe_load(path.read_bytes())
    except OSError as error:
        raise CommandError(f"SOURCES_FILE is unreadable: {error}") from error
    except yaml.MarkedYAMLError as error:
        # The error's text quotes the line, which can hold a credential.
        location = f" at line {error.problem_mark.line + 1}" if error.problem_mark else ""
        raise CommandError(f"SOURCES_FILE is not valid YAML{location}") from None
    except yaml.YAMLError:
        raise CommandError("SOURCES_FILE is not UTF-8 text") from None
    if not isinstance(content, list):
        raise CommandError("SOURCES_FILE must hold a list, with one `- name:` entry per source")
    return content


def _parse_entry(entry: Any, base_directory: Path) -> ConfiguredSource:
    if not isinstance(entry, dict) or ("url" in entry) == ("directory" in entry):
        raise ValueError("expected exactly one of the keys directory and url")
    model = FeedSource if "url" in entry else DirectorySource
    return model.model_validate(entry, context=base_directory)


def _check_uniqueness(source: ConfiguredSource, other_sources: list[ConfiguredSource]) -> None:
    for other in other_sources:
        if other.name == source.name:
            raise ValueError(f"the name {source.name!r} is already used")
        if (
            isinstance(source, DirectorySource)
            and isinstance(other, DirectorySource)
            and source.directory.resolve() == other.directory.resolve()
        ):
            raise ValueError(f"the directory is already used by {other.name!r}")
