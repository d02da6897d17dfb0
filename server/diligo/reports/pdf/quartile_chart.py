"""Ratios against their industry's quartile bands, as vector graphics."""

from reportlab.platypus import Flowable

from diligo.reports.document import Paragraph, QuartileBand, QuartileChart, Text
from diligo.reports.pdf import theme
from diligo.reports.pdf.blocks import LABEL_STYLE, NOTE_STYLE, get_text_style, lay_out_paragraph
from diligo.reports.pdf.typography import measure_text, wrap_text

LEGEND_HEIGHT = 22
ROW_HEIGHT = 36
LABEL_WIDTH = 148
VALUE_RIGHT_X = 226
TRACK_X = 246
TRACK_WIDTH = theme.CONTENT_WIDTH - TRACK_X - 20
TRACK_PADDING = 8
LABEL_GAP = 5
# The track shows this many interquartile ranges on each side of the band. A company
# beyond them is drawn as an arrowhead at the track's end.
MARGIN_RATIO = 0.9


class QuartileFlowable(Flowable):
    def __init__(self, chart: QuartileChart) -> None:
        super().__init__()
        self._chart = chart
        self._legend_height = LEGEND_HEIGHT if any(band.quartiles for band in chart.bands) else 4
        footnote = Text("\n".join(chart.footnotes), "muted")
        self._footnotes = lay_out_paragraph(Paragraph(footnote, is_small=True))
        self.width = theme.CONTENT_WIDTH
        self.height = self._legend_height + ROW_HEIGHT * len(chart.bands) + self._footnotes.height

    def draw(self) -> None:
        self._footnotes.drawOn(self.canv, 0, 0)
        if self._legend_height == LEGEND_HEIGHT:
            self._draw_legend(self.height - 13)
        top = self.height - self._legend_height
        self._draw_rule(top)
        for band in self._chart.bands:
            self._draw_texts(band, top - ROW_HEIGHT / 2)
            if band.quartiles:
                self._draw_track(band, top - 13)
            else:
                NOTE_STYLE.apply_to(self.canv)
                self.canv.drawString(TRACK_X, top - ROW_HEIGHT / 2 - 3, band.note)
            top -= ROW_HEIGHT
            self._draw_rule(top)

    def _draw_rule(self, y: float) -> None:
        self.canv.setStrokeColor(theme.RULE)
        self.canv.setLineWidth(0.5)
        self.canv.line(0, y, self.width, y)

    def _draw_legend(self, y: float) -> None:
        company, band, median = self._chart.legend
        band_x = TRACK_X + measure_text(company, NOTE_STYLE) + 26
        median_x = band_x + measure_text(band, NOTE_STYLE) + 34
        self._draw_dot(TRACK_X + 4, y)
        self._draw_band(band_x, band_x + 16, y)
        self._draw_median(median_x, y)
        NOTE_STYLE.apply_to(self.canv)
        for x, label in ((TRACK_X + 12, company), (band_x + 20, band), (median_x + 5, median)):
            self.canv.drawString(x, y - 2.7, label)

    def _draw_texts(self, band: QuartileBand, center_y: float) -> None:
        lines = wrap_text(band.label, LABEL_STYLE, LABEL_WIDTH)
        LABEL_STYLE.apply_to(self.canv)
        for index, line in enumerate(lines):
            self.canv.drawString(0, center_y - 3 + 11 * ((len(lines) - 1) / 2 - index), line)
        get_text_style(band.value, 10).apply_to(self.canv)
        value_y = center_y + (1.5 if band.position.value else -3.5)
        self.canv.drawRightString(VALUE_RIGHT_X, value_y, band.value.value)
        get_text_style(band.position, 7.5).apply_to(self.canv)
        self.canv.drawRightString(VALUE_RIGHT_X, center_y - 10, band.position.value)

    def _draw_track(self, band: QuartileBand, y: float) -> None:
        canvas = self.canv
        lower, median, upper = band.quartiles
        margin = ((upper.value - lower.value) or abs(median.value) or 1) * MARGIN_RATIO
        minimum, maximum = lower.value - margin, upper.value + margin

        def compute_x(value: float) -> float:
            fraction = (value - minimum) / (maximum - minimum)
            return TRACK_X + TRACK_PADDING + fraction * (TRACK_WIDTH - 2 * TRACK_PADDING)

        canvas.setFillColor(theme.INSET)
        canvas.roundRect(TRACK_X, y - 2.5, TRACK_WIDTH, 5, 2.5, stroke=0, fill=1)
        lower_x, median_x, upper_x = (compute_x(mark.value) for mark in band.quartiles)
        self._draw_band(lower_x, upper_x, y)
        self._draw_median(median_x, y)
        if band.company_value is not None:
            if minimum <= band.company_value <= maximum:
                self._draw_dot(compute_x(band.company_value), y)
            elif band.company_value < minimum:
                self._draw_arrowhead(TRACK_X, TRACK_X + TRACK_PADDING, y)
            else:
                tip_x = TRACK_X + TRACK_WIDTH
                self._draw_arrowhead(tip_x, tip_x - TRACK_PADDING, y)

        def measure_clearance(label: str) -> float:
            widths = measure_text(label, NOTE_STYLE) + measure_text(median.label, NOTE_STYLE)
            return widths / 2 + LABEL_GAP

        NOTE_STYLE.apply_to(canvas)
        canvas.drawRightString(self.width, y - 2.7, band.note)
        for x, mark in (
            (min(lower_x, median_x - measure_clearance(lower.label)), lower),
            (median_x, median),
            (max(upper_x, median_x + measure_clearance(upper.label)), upper),
        ):
            canvas.drawCentredString(x, y - 16, mark.label)

    def _draw_band(self, left_x: float, right_x: float, y: float) -> None:
        self.canv.setFillColor(theme.BAND)
        self.canv.rect(left_x, y - 4, right_x - left_x, 8, stroke=0, fill=1)

    def _draw_median(self, x: float, y: float) -> None:
        self.canv.setStrokeColor(theme.LIGHT_NAVY)
        self.canv.setLineWidth(1.3)
        self.canv.line(x, y - 6, x, y + 6)

    def _draw_dot(self, x: float, y: float) -> None:
        self.canv.setFillColor(theme.NAVY)
        self.canv.setStrokeColor(theme.WHITE)
        self.canv.setLineWidth(1)
        self.canv.circle(x, y, 4.3, stroke=1, fill=1)

    def _draw_arrowhead(self, tip_x: float, base_x: float, y: float) -> None:
        path = self.canv.beginPath()
        path.moveTo(tip_x, y)
        path.lineTo(base_x, y + 4.5)
        path.lineTo(base_x, y - 4.5)
        path.close()
        self.canv.setFillColor(theme.NAVY)
        self.canv.drawPath(path, stroke=0, fill=1)
