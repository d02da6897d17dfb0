"""The summary's gauge, level and conclusion."""

import math

from reportlab.platypus import Flowable

from diligo.reports.document import RiskPanel, Tone
from diligo.reports.pdf.blocks import get_text_style
from diligo.reports.pdf.theme import CONTENT_WIDTH, GRAPHIC_COLORS, GREY, INSET, NAVY, RULE, WHITE
from diligo.reports.pdf.typography import TextStyle, wrap_text

GAUGE_CENTER_X = 84
GAUGE_RADIUS = 54
GAUGE_BANDS: dict[Tone, tuple[int, int]] = {"low": (0, 27), "medium": (33, 57), "high": (63, 100)}
TEXT_X = 170
SUMMARY_STYLE = TextStyle(9.5)
SUMMARY_LEADING = 15


class RiskPanelFlowable(Flowable):
    def __init__(self, panel: RiskPanel) -> None:
        super().__init__()
        self._panel = panel
        self._lines = wrap_text(panel.summary, SUMMARY_STYLE, CONTENT_WIDTH - TEXT_X - 14)
        self._text_height = 26 + len(self._lines) * SUMMARY_LEADING
        self.width = CONTENT_WIDTH
        self.height = max(118, self._text_height + 24)

    def draw(self) -> None:
        canvas = self.canv
        canvas.setFillColor(INSET)
        canvas.roundRect(0, 0, self.width, self.height, 8, stroke=0, fill=1)
        self._draw_gauge(center_y=self.height / 2 - 22)

        baseline = (self.height + self._text_height) / 2 - 17
        get_text_style(self._panel.level, 18).apply_to(canvas)
        canvas.drawString(TEXT_X, baseline, self._panel.level.value)
        SUMMARY_STYLE.apply_to(canvas)
        for index, line in enumerate(self._lines):
            canvas.drawString(TEXT_X, baseline - 21 - index * SUMMARY_LEADING, line)

    def _draw_gauge(self, center_y: float) -> None:
        canvas, panel = self.canv, self._panel
        left, right = GAUGE_CENTER_X - GAUGE_RADIUS, GAUGE_CENTER_X + GAUGE_RADIUS
        # An incomplete level has a grey gauge, so that its score does not read as low risk.
        is_rated = panel.level.tone in GRAPHIC_COLORS
        canvas.setLineWidth(8)
        canvas.setLineCap(1)
        for tone, (start, end) in GAUGE_BANDS.items():
            canvas.setStrokeColor(GRAPHIC_COLORS[tone] if is_rated else RULE)
            bounds = (left, center_y - GAUGE_RADIUS, right, center_y + GAUGE_RADIUS)
            canvas.arc(*bounds, 180 - 1.8 * start, -1.8 * (end - start))
        if is_rated and panel.score is not None:
            angle = math.pi * (1 - panel.score / 100)
            marker_x = GAUGE_CENTER_X + GAUGE_RADIUS * math.cos(angle)
            canvas.setLineWidth(2)
            canvas.setStrokeColor(NAVY)
            canvas.setFillColor(WHITE)
            canvas.circle(marker_x, center_y + GAUGE_RADIUS * math.sin(angle), 5.5, fill=1)

        TextStyle(30, NAVY if is_rated else GREY, is_bold=True).apply_to(canvas)
        canvas.drawCentredString(GAUGE_CENTER_X, center_y + 2, panel.score_text)
        TextStyle(8, GREY).apply_to(canvas)
        for x, label in ((left, "0"), (GAUGE_CENTER_X, panel.score_label), (right, "100")):
            canvas.drawCentredString(x, center_y - 18, label)
