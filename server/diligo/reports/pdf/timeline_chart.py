"""The risk timeline, as vector graphics."""

import math

from reportlab.platypus import Flowable

from diligo.reports.document import TimelineChart
from diligo.reports.pdf import theme
from diligo.reports.pdf.blocks import LABEL_STYLE, NOTE_STYLE
from diligo.reports.pdf.typography import TextStyle, truncate_text

LANE_LABEL_WIDTH = 84
LANE_HEIGHT = 23
AXIS_HEIGHT = 20


class TimelineFlowable(Flowable):
    """One lane for each severity, with a disc that holds each period's count."""

    def __init__(self, chart: TimelineChart) -> None:
        super().__init__()
        self._chart = chart
        self.width = theme.CONTENT_WIDTH
        self.height = AXIS_HEIGHT + LANE_HEIGHT * len(chart.lanes) + 6

    def draw(self) -> None:
        canvas, chart = self.canv, self._chart
        period_width = (self.width - LANE_LABEL_WIDTH) / len(chart.periods)
        centers = [
            LANE_LABEL_WIDTH + (index + 0.5) * period_width for index in range(len(chart.periods))
        ]
        canvas.setFillColor(theme.INSET)
        for x in centers[::-2]:
            canvas.rect(x - period_width / 2, 4, period_width, self.height - 6, stroke=0, fill=1)
        NOTE_STYLE.apply_to(canvas)
        for x, period in zip(centers, chart.periods, strict=True):
            canvas.drawCentredString(x, self.height - 14, period)
        canvas.setLineWidth(0.5)
        canvas.setStrokeColor(theme.RULE)
        for index, lane in enumerate(chart.lanes):
            y = self.height - AXIS_HEIGHT - (index + 0.5) * LANE_HEIGHT
            canvas.line(LANE_LABEL_WIDTH, y, self.width, y)
            LABEL_STYLE.apply_to(canvas)
            canvas.drawString(0, y - 3, truncate_text(lane.label, LABEL_STYLE, LANE_LABEL_WIDTH))
            for x, count in zip(centers, lane.counts, strict=True):
                if count:
                    radius = min(LANE_HEIGHT / 2 - 0.5, 6 + math.log2(count))
                    canvas.setFillColor(theme.GRAPHIC_COLORS.get(lane.tone, theme.GREY))
                    canvas.circle(x, y, radius, stroke=0, fill=1)
                    TextStyle(7.5, theme.WHITE, is_bold=True).apply_to(canvas)
                    canvas.drawCentredString(x, y - 2.7, str(count))
