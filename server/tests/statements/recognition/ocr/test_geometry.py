import numpy as np
import pytest

from diligo.statements.recognition.ocr.geometry import order_corners, straighten_center_lines

TEXT_HEIGHT = 24
ROW_TOPS = range(0, 900, 30)
COLUMNS = [(0, 160), (600, 760), (900, 1060)]
BOXES = np.array(
    [
        [[left, top], [right, top], [right, top + TEXT_HEIGHT], [left, top + TEXT_HEIGHT]]
        for top in ROW_TOPS
        for left, right in COLUMNS
    ],
    dtype=float,
)
RULES = np.array(
    [[[left, top], [left + 265, top]] for top in ROW_TOPS for left in range(0, 1060, 265)],
    dtype=float,
)


def rotate_points(points):
    angle = np.radians(12)
    return points @ np.array([[np.cos(angle), np.sin(angle)], [-np.sin(angle), np.cos(angle)]])


def apply_perspective(points):
    return points / (1 + points @ [1.2e-4, 0.8e-4])[..., None]


def curve_sheet(points):
    return points + np.sin(points[..., :1] / 1500 * np.pi) * [0, 30]


@pytest.mark.parametrize("rules", [RULES, RULES[:0]], ids=["ruled", "borderless"])
@pytest.mark.parametrize("distort", [rotate_points, apply_perspective, curve_sheet])
def test_rows_and_columns_of_a_distorted_page_line_up(distort, rules):
    lines = straighten_center_lines(distort(BOXES).round(), distort(rules))

    right_edges = lines[:, 1].reshape(len(ROW_TOPS), len(COLUMNS), 2)
    assert np.ptp(right_edges[..., 1], axis=1).max() < TEXT_HEIGHT / 4
    assert np.ptp(right_edges[..., 0], axis=0).max() < TEXT_HEIGHT / 2


def test_single_box_keeps_its_width():
    (line,) = straighten_center_lines(BOXES[:1], RULES[:0])

    assert line[1] - line[0] == pytest.approx([160, 0])


@pytest.mark.parametrize("shift", range(4))
def test_corners_start_at_the_top_left(shift):
    boxes = rotate_points(BOXES)

    assert np.array_equal(order_corners(np.roll(boxes, shift, axis=1)), boxes)
