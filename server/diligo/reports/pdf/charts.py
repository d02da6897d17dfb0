"""The equity ring, the ownership chain and the risk timeline, as vector graphics."""

import math

from reportlab.lib.colors import Color
from reportlab.platypus import Flowable

from diligo.reports.document import ChainChart, RingChart, TimelineChart
from diligo.reports.pdf import theme
from diligo.reports.pdf.blocks import get_text_style
from diligo.reports.pdf.grid import Cell, GridRow, TextGrid, lay_out_cells
from diligo.reports.pdf.typography import TextStyle, measure_text, truncate_text, wrap_text

LABEL_STYLE = TextStyle(8.5)
NOTE_STYLE = TextStyle(7.5, theme.GREY)

RING_CENTER_X = 78
RING_RADIUS = 64
RING_HOLE_RADIUS = 43
LEGEND_X = 180

NODES_PER_ROW = 3
NODE_WIDTH = 128
ARROW_LENGTH = (theme.CONTENT_WIDTH - NODES_PER_ROW * NODE_WIDTH) / (NODES_PER_ROW - 1)
NODE_ROW_GAP = 26
NODE_LEADING = 12
MAX_NAME_LINE_COUNT = 6

LANE_LABEL_WIDTH = 84
LANE_HEIGHT = 23
AXIS_HEIGHT = 20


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


class ChainFlowable(Flowable):
    """Nodes run left to right, then right to left on the next row, so no arrow crosses a node."""

    def __init__(self, chart: ChainChart) -> None:
        super().__init__()
        self._chart = chart
        self._name_lines = [self._wrap_name(node.name) for node in chart.nodes]
        self._node_height = NODE_LEADING * (max(map(len, self._name_lines)) + 1) + 12
        row_count = math.ceil(len(chart.nodes) / NODES_PER_ROW)
        self._caption_height = 20 if chart.caption else 6
        self.width = theme.CONTENT_WIDTH
        rows_height = row_count * (self._node_height + NODE_ROW_GAP) - NODE_ROW_GAP
        self.height = self._caption_height + rows_height + 8

    @staticmethod
    def _wrap_name(name: str) -> list[str]:
        style, width = TextStyle(8.5, is_bold=True), NODE_WIDTH - 12
        # Lines of equal width leave no single character on the last one.
        even_width = measure_text(name, style) / max(1, len(wrap_text(name, style, width)))
        lines = wrap_text(name, style, min(width, even_width + 2 * style.size))
        if len(lines) > MAX_NAME_LINE_COUNT:
            return [*lines[: MAX_NAME_LINE_COUNT - 2], "…", lines[-1]]
        return lines

    def draw(self) -> None:
        NOTE_STYLE.apply_to(self.canv)
        caption = truncate_text(self._chart.caption, NOTE_STYLE, self.width)
        self.canv.drawString(0, self.height - 13, caption)
        for index in range(len(self._chart.nodes)):
            self._draw_node(index)
            if index > 0:
                self._draw_arrow(index - 1)

    def _get_center(self, index: int) -> tuple[float, float]:
        row, column = divmod(index, NODES_PER_ROW)
        if row % 2:
            column = NODES_PER_ROW - 1 - column
        top = self.height - self._caption_height - row * (self._node_height + NODE_ROW_GAP)
        return column * (NODE_WIDTH + ARROW_LENGTH) + NODE_WIDTH / 2, top - self._node_height / 2

    def _draw_node(self, index: int) -> None:
        canvas, node, lines = self.canv, self._chart.nodes[index], self._name_lines[index]
        is_subject = index == len(self._chart.nodes) - 1
        x, y = self._get_center(index)
        canvas.setLineWidth(1)
        canvas.setStrokeColor(theme.GRAPHIC_COLORS.get(node.note.tone, theme.GROUP_COLOR))
        canvas.setFillColor(theme.NAVY if is_subject else theme.WHITE)
        corner = (x - NODE_WIDTH / 2, y - self._node_height / 2)
        canvas.roundRect(*corner, NODE_WIDTH, self._node_height, 6, int(not is_subject), fill=1)
        baseline = y + NODE_LEADING * len(lines) / 2 - 3
        TextStyle(8.5, theme.WHITE if is_subject else theme.NAVY, is_bold=True).apply_to(canvas)
        for line in lines:
            canvas.drawCentredString(x, baseline, line)
            baseline -= NODE_LEADING
        style = TextStyle(7.5, theme.LIGHT_GOLD) if is_subject else get_text_style(node.note, 7.5)
        style.apply_to(canvas)
        canvas.drawCentredString(x, baseline, node.note.value)

    def _draw_arrow(self, index: int) -> None:
        canvas = self.canv
        (x, y), (next_x, next_y) = self._get_center(index), self._get_center(index + 1)
        middle_x, middle_y = (x + next_x) / 2, (y + next_y) / 2
        is_vertical = x == next_x
        half_length = (NODE_ROW_GAP if is_vertical else ARROW_LENGTH) / 2 - 2
        canvas.saveState()
        canvas.translate(middle_x, middle_y)
        canvas.rotate(math.degrees(math.atan2(next_y - y, next_x - x)))
        canvas.setStrokeColor(theme.GREY)
        canvas.setLineCap(1)
        canvas.lines([(-half_length, 0, half_length, 0)])
        canvas.lines([(half_length - 4, offset, half_length, 0) for offset in (-3, 3)])
        canvas.restoreState()
        TextStyle(8.5, is_bold=True).apply_to(canvas)
        stake = self._chart.nodes[index].stake
        if is_vertical:
            canvas.drawString(middle_x + 7, middle_y - 2, stake)
        else:
            canvas.drawCentredString(middle_x, middle_y + 5, stake)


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
