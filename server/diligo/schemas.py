"""The base of the API's request and response models."""

from typing import Generic, Literal, TypeVar

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

Language = Literal["en", "zh"]
ItemT = TypeVar("ItemT")


class ApiModel(BaseModel):
    """Fields are snake_case in Python and camelCase on the wire."""

    model_config = ConfigDict(alias_generator=to_camel, populate_by_name=True, from_attributes=True)


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


class LocalizedText(ApiModel):
    en: str
    zh: str

    def get_text(self, language: Language) -> str:
        return self.zh if language == "zh" else self.en
