"""An ownership chain, as vector graphics."""

import math

from reportlab.platypus import Flowable

from diligo.reports.document import ChainChart
from diligo.reports.pdf import theme
from diligo.reports.pdf.blocks import NOTE_STYLE, get_text_style
from diligo.reports.pdf.typography import TextStyle, measure_text, truncate_text, wrap_text

NODES_PER_ROW = 3
NODE_WIDTH = 128
ARROW_LENGTH = (theme.CONTENT_WIDTH - NODES_PER_ROW * NODE_WIDTH) / (NODES_PER_ROW - 1)
NODE_ROW_GAP = 26
NODE_LEADING = 12
MAX_NAME_LINE_COUNT = 6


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
