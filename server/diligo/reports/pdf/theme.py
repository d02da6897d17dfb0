"""The PDF's colours and page geometry, in points."""

from reportlab.lib.colors import Color, HexColor
from reportlab.lib.pagesizes import A4

from diligo.reports.document import Tone

PAGE_WIDTH, PAGE_HEIGHT = A4
SIDE_MARGIN = 48
TOP_MARGIN = 70
BOTTOM_MARGIN = 58
CONTENT_WIDTH = PAGE_WIDTH - 2 * SIDE_MARGIN
CONTENT_HEIGHT = PAGE_HEIGHT - TOP_MARGIN - BOTTOM_MARGIN

NAVY = HexColor("#0B1B32")
LIGHT_NAVY = HexColor("#223C63")
GOLD = HexColor("#D4AF37")
LIGHT_GOLD = HexColor("#EBCB6B")
DARK_GOLD = HexColor("#7D5C08")
WHITE = HexColor("#FFFFFF")
GREY = HexColor("#59616D")
INSET = HexColor("#F5F3EE")
BAND = HexColor("#C9D9F0")
RULE = HexColor("#DDD8CB")

TEXT_COLORS: dict[Tone, Color] = {
    "default": NAVY,
    "muted": GREY,
    "low": HexColor("#136C43"),
    "medium": HexColor("#A34605"),
    "high": HexColor("#B42318"),
}
GRAPHIC_COLORS: dict[Tone, Color] = {
    "low": HexColor("#1E9460"),
    "medium": HexColor("#D66F0E"),
    "high": HexColor("#D9382C"),
}
SERIES_COLORS = [
    HexColor(value)
    for value in ("#1D3F73", "#B08A1A", "#1B8A9C", "#7C62C9", "#A63D62", "#5B8FD6", "#9A5B1E")
]
GROUP_COLOR = HexColor("#7F8896")
