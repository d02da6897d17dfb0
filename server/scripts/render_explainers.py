"""Renders each explainer panel's SVG to one PNG per language, with its <desc> as the alt text.

The systemLanguage attribute selects an element's language. Inter comes from node_modules.
"""

from io import BytesIO
from pathlib import Path
from xml.etree import ElementTree

import resvg_py
from PIL import Image
from PIL.PngImagePlugin import PngInfo

from diligo.learning.library.sources import LANGUAGES, LIBRARY_DIRECTORY

REPOSITORY_DIRECTORY = Path(__file__).resolve().parents[2]
INTER_DIRECTORY = REPOSITORY_DIRECTORY / "node_modules/@expo-google-fonts/inter"
FONT_DIRECTORIES = (
    INTER_DIRECTORY / "400Regular",
    INTER_DIRECTORY / "700Bold",
    REPOSITORY_DIRECTORY / "server/diligo/reports/pdf/fonts",
)
WIDTH_PIXELS = 1200
COLOR_COUNT = 128


def render_panel(svg_path: Path, language: str) -> None:
    alt_text = ElementTree.parse(svg_path).findtext(f"{{*}}desc[@systemLanguage='{language}']")
    if not alt_text:
        raise SystemExit(f'{svg_path} has no <desc systemLanguage="{language}">')
    content = resvg_py.svg_to_bytes(
        svg_path=str(svg_path),
        width=WIDTH_PIXELS,
        languages=[language],
        skip_system_fonts=True,
        font_dirs=[str(directory) for directory in FONT_DIRECTORIES],
        style_sheet=Path(__file__).with_name("explainers.css").read_text(encoding="utf-8"),
    )
    metadata = PngInfo()
    metadata.add_itxt("Description", alt_text, lang=language)
    image = Image.open(BytesIO(content)).convert("RGB")
    image.quantize(COLOR_COUNT, Image.Quantize.MAXCOVERAGE).save(
        svg_path.with_suffix(f".{language}.png"), optimize=True, pnginfo=metadata
    )


def main() -> None:
    for directory in FONT_DIRECTORIES:
        if not directory.is_dir():
            raise SystemExit(f"Font directory {directory} is missing: run npm ci")
    for svg_path in sorted(LIBRARY_DIRECTORY.glob("picture/*/*.svg")):
        for language in LANGUAGES:
            render_panel(svg_path, language)


if __name__ == "__main__":
    main()
