"""Reads a directory of `<track>/<position>-<slug>.<language>.md` files.

A file has a level-1 title, a one-paragraph summary and the body. A picture explainer's panels
are `<position>-<slug>/<name>.<language>.png`, with the alt text in the PNG's Description.
"""

import re
from dataclasses import dataclass
from pathlib import Path
from typing import get_args

from PIL import Image

from diligo.learning.models import Track
from diligo.schemas import Language

LIBRARY_DIRECTORY = Path(__file__).with_name("articles")
LANGUAGES: tuple[Language, ...] = get_args(Language)
DOCUMENT_PATTERN = re.compile(r"# (?P<title>[^\n]+)\n\n(?P<summary>[^\n]+)\n\n(?P<body>.+)", re.S)


@dataclass(frozen=True)
class SourceImage:
    language: Language
    name: str
    position: int
    alt_text: str
    content: bytes


@dataclass(frozen=True)
class SourceArticle:
    slug: str
    track: Track
    position: int
    # Keyed by Article's field names, such as title_en.
    texts: dict[str, str]
    images: list[SourceImage]


def read_sources(directory: Path) -> list[SourceArticle]:
    sources: dict[str, SourceArticle] = {}
    for path in sorted(directory.glob("*/*.en.md")):
        source = _read_article(path.with_name(path.name.removesuffix(".en.md")))
        if source.slug in sources:
            raise ValueError(f"{path} repeats the slug {source.slug}")
        sources[source.slug] = source
    return list(sources.values())


def _read_article(base_path: Path) -> SourceArticle:
    position, slug = base_path.name.split("-", 1)
    texts: dict[str, str] = {}
    images = []
    for language in LANGUAGES:
        path = base_path.with_suffix(f".{language}.md")
        match = DOCUMENT_PATTERN.fullmatch(path.read_text(encoding="utf-8"))
        if match is None:
            raise ValueError(f"{path} must have a title, a one-line summary and a body")
        texts |= {f"{field}_{language}": text for field, text in match.groupdict().items()}
        for index, image_path in enumerate(sorted(base_path.glob(f"*.{language}.png"))):
            with Image.open(image_path) as image:
                alt_text = str(image.info["Description"])
            content = image_path.read_bytes()
            images.append(SourceImage(language, image_path.name, index, alt_text, content))
    return SourceArticle(slug, Track(base_path.parent.name), int(position), texts, images)
