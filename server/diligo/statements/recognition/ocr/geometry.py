"""Maps a photo's coordinates to a page whose rows are level and whose columns are vertical.

Each axis gets a low-order polynomial correction, fitted to segments that are level (or vertical)
on paper: the table's rules, the text boxes' centre lines, and the links between aligned boxes.
That covers rotation, perspective and a gently curved sheet, with or without rules.
"""

from collections.abc import Callable
from typing import cast

import numpy as np
from numpy.typing import NDArray

Points = NDArray[np.float64]
Correction = Callable[[Points], Points]

# Powers of (x, y) in each term of a correction, and its coefficient's expected magnitude.
TERMS = ((1, 0, 0.2), (1, 1, 0.2), (2, 0, 0.01), (2, 1, 0.02), (1, 2, 0.01), (3, 0, 0.005))
MAX_RULE_SLOPE = 0.3
# Distances in text heights.
RULE_ERROR = 0.03
CENTER_LINE_ERROR = 0.12
LINK_ERROR = 0.08
LINK_TOLERANCE = 0.35
LINK_DISTANCES = (6, 12, 24, 100)
REWEIGHTING_COUNT = 6


def get_center_lines(boxes: Points) -> Points:
    """Return the midpoints of each box's left and right edges, shape (count, 2, 2)."""
    return (boxes[:, [0, 1]] + boxes[:, [3, 2]]) / 2


def get_lengths(segments: Points) -> Points:
    return cast(Points, np.linalg.norm(segments[:, 1] - segments[:, 0], axis=1))


def get_box_sizes(boxes: Points) -> tuple[Points, Points]:
    """Return the widths and the heights."""
    return get_lengths(boxes[:, [0, 1]]), get_lengths(boxes[:, [0, 3]])


def order_corners(boxes: Points) -> Points:
    """Start each box's clockwise corners at the top left, where the rightward edge begins."""
    edges = np.roll(boxes, -1, axis=1) - boxes
    first_indexes = np.abs(np.arctan2(edges[..., 1], edges[..., 0])).argmin(axis=1)
    indexes = (first_indexes[:, None] + np.arange(4)) % 4
    return np.take_along_axis(boxes, indexes[..., None], axis=1)


def straighten_center_lines(boxes: Points, rules: Points) -> Points:
    """Return the boxes' centre lines on the straightened page. rules has shape (count, 2, 2)."""
    widths, heights = get_box_sizes(boxes)
    lines = get_center_lines(boxes)
    origin = lines.mean(axis=(0, 1))
    direction = ((lines[:, 1] - lines[:, 0]) * widths[:, None]).sum(axis=0)
    cosine, sine = direction / np.linalg.norm(direction)
    scale = np.abs(lines - origin).max()
    transform = np.array([[cosine, -sine], [sine, cosine]]) / scale
    lines, rules = (lines - origin) @ transform, (rules - origin) @ transform
    text_height = float(np.median(heights) / scale)

    # Segments outside the text belong to the sheet's edges or to the background.
    lower, upper = lines.min(axis=(0, 1)), lines.max(axis=(0, 1))
    midpoints = rules.mean(axis=1)
    margin = 2 * text_height
    rules = rules[((midpoints > lower - margin) & (midpoints < upper + margin)).all(axis=1)]

    text_lines = lines[widths > 2 * heights]
    correct_y = _fit_axis(rules, text_lines, [lines.mean(axis=1)], text_height)
    # Swapping x and y turns the columns' left and right edges into rows.
    swapped = lines[..., ::-1]
    edges = [swapped[:, 0], swapped[:, 1]]
    correct_x = _fit_axis(rules[..., ::-1], np.empty((0, 2, 2)), edges, text_height)
    return cast(Points, np.stack([correct_x(swapped), correct_y(lines)], axis=-1) * scale)


def _fit_axis(
    rules: Points, text_lines: Points, anchor_sets: list[Points], text_height: float
) -> Correction:
    """Fit the corrected y. Within each of anchor_sets, points of one row share their y."""
    extents = np.abs(rules[:, 1] - rules[:, 0])
    level_rules = rules[extents[:, 1] < MAX_RULE_SLOPE * extents[:, 0]]
    measured = [(level_rules, RULE_ERROR), (text_lines, CENTER_LINE_ERROR)]
    correct = _fit_correction(measured, text_height)
    # Short links come first: a slope error can join different rows only over a long distance.
    for distance in LINK_DISTANCES:
        links = [
            (_link_neighbors(anchors, correct(anchors), text_height, distance), LINK_ERROR)
            for anchors in anchor_sets
        ]
        correct = _fit_correction(measured + links, text_height)
    return correct


def _link_neighbors(anchors: Points, levels: Points, text_height: float, distance: int) -> Points:
    """Join each anchor to the farthest one on its right at the same level, within distance."""
    gaps = (anchors[None, :, 0] - anchors[:, None, 0]) / text_height
    is_level = np.abs(levels[None] - levels[:, None]) < LINK_TOLERANCE * text_height
    gaps = np.where(is_level & (gaps < distance), gaps, 0)
    links = np.stack([anchors, anchors[gaps.argmax(axis=1)]], axis=1)
    return cast(Points, links[gaps.max(axis=1) > 0.5])


def _fit_correction(segment_sets: list[tuple[Points, float]], text_height: float) -> Correction:
    """Level the segments by ridge regression with Cauchy weights, which discount outliers."""
    segments = np.concatenate([segments for segments, _ in segment_sets])
    errors = np.concatenate([np.full(len(segments), error) for segments, error in segment_sets])
    errors = errors * text_height
    design = (_evaluate_terms(segments[:, 1]) - _evaluate_terms(segments[:, 0])) / errors[:, None]
    targets = (segments[:, 0, 1] - segments[:, 1, 1]) / errors
    penalty = np.diag([magnitude**-2 for _, _, magnitude in TERMS])
    weights = np.ones(len(segments))
    for _ in range(REWEIGHTING_COUNT):
        weighted = design.T * weights
        coefficients = np.linalg.solve(weighted @ design + penalty, weighted @ targets)
        weights = 1 / (1 + (design @ coefficients - targets) ** 2)
    return lambda points: points[..., 1] + _evaluate_terms(points) @ coefficients


def _evaluate_terms(points: Points) -> Points:
    x, y = points[..., 0], points[..., 1]
    return np.stack([x**x_power * y**y_power for x_power, y_power, _ in TERMS], axis=-1)
