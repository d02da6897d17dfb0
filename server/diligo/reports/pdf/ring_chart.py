"""The equity ring and its legend, as vector graphics."""

from reportlab.lib.colors import Color
from reportlab.platypus import Flowable

from diligo.reports.document import RingChart
from diligo.reports.pdf import theme
from diligo.reports.pdf.blocks import LABEL_STYLE, NOTE_STYLE
from diligo.reports.pdf.grid import Cell, GridRow, TextGrid, lay_out_cells
from diligo.reports.pdf.typography import TextStyle, measure_text

RING_CENTER_X = 78
RING_RADIUS = 64
RING_HOLE_RADIUS = 43
LEGEND_X = 180


class RingFlowable(Flowable):
    def __init__(self, chart: RingChart) -> None:
        super().__init__()
        self._chart = chart
        value_x = theme.CONTENT_WIDTH - 56
        self._rows = []
        for item in chart.slices:
            cells = [
                Cell(item.label, LABEL_STYLE, LEGEND_X + 14, value_x - LEGEND_X - 18),
                Cell(item.value, TextStyle(8.5, is_bold=True), value_x, 56, True),
            ]
            self._rows.append(GridRow(lay_out_cells(cells), leading=12, padding=3.5))
        self._legend = TextGrid(self._rows)
        self.width = theme.CONTENT_WIDTH
        self.height = max(2 * RING_RADIUS, self._legend.height) + 16

    def draw(self) -> None:
        canvas, chart = self.canv, self._chart
        center_y = self.height / 2
        top = center_y + self._legend.height / 2
        self._legend.drawOn(canvas, 0, top - self._legend.height)
        left, bottom = RING_CENTER_X - RING_RADIUS, center_y - RING_RADIUS
        # The ring stays empty where stakes are unknown.
        canvas.setFillColor(theme.RULE)
        canvas.circle(RING_CENTER_X, center_y, RING_RADIUS, stroke=0, fill=1)
        full_percent = max(100, sum(item.percent or 0 for item in chart.slices))
        angle = 90.0
        canvas.setLineWidth(0.7)
        for index, (item, row) in enumerate(zip(chart.slices, self._rows, strict=True)):
            canvas.setFillColor(self._get_color(index))
            canvas.roundRect(LEGEND_X, top - 13, 7, 7, 2, stroke=0, fill=1)
            if item.percent:
                extent = -360 * float(item.percent / full_percent)
                canvas.setStrokeColor(theme.WHITE)
                bounds = (left, bottom, left + 2 * RING_RADIUS, bottom + 2 * RING_RADIUS)
                canvas.wedge(*bounds, angle, extent, stroke=int(-360 < extent < -2), fill=1)
                angle += extent
            top -= row.height
            canvas.setStrokeColor(theme.RULE)
            canvas.line(LEGEND_X, top, self.width, top)
        canvas.setFillColor(theme.WHITE)
        canvas.circle(RING_CENTER_X, center_y, RING_HOLE_RADIUS, stroke=0, fill=1)
        unit_width = measure_text(chart.center_value, TextStyle(1, is_bold=True))
        TextStyle(min(12, 76 / unit_width), is_bold=True).apply_to(canvas)
        canvas.drawCentredString(RING_CENTER_X, center_y + 1, chart.center_value)
        NOTE_STYLE.apply_to(canvas)
        canvas.drawCentredString(RING_CENTER_X, center_y - 11, chart.center_label)

    def _get_color(self, index: int) -> Color:
        item = self._chart.slices[index]
        if item.kind == "unlisted" or item.percent is None:
            return theme.RULE
        return theme.GROUP_COLOR if item.kind == "grouped" else theme.SERIES_COLORS[index]
