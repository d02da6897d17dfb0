"""Turns a page image into words on an upright, straightened page."""

import math

import cv2
import numpy as np
from cv2.typing import MatLike
from PIL import Image

from diligo.statements.recognition.ocr import engine
from diligo.statements.recognition.ocr.geometry import (
    Points,
    get_box_sizes,
    get_lengths,
    order_corners,
    straighten_center_lines,
)
from diligo.statements.recognition.ocr.text import repair_amounts, split_into_words
from diligo.statements.recognition.tables import Word

ORIENTATION_SAMPLE_SIZE = 18
RULE_DETECTION_PIXELS = 900_000
# In text heights; strokes of characters are shorter.
MIN_RULE_LENGTH = 2.5
# The detector's boxes include a margin; this share of their height is text.
TEXT_HEIGHT_RATIO = 0.7
MAX_CROP_WIDTH = 3200


def recognize_words(page: Image.Image) -> list[Word]:
    image, boxes = _detect_upright_boxes(cv2.cvtColor(np.asarray(page), cv2.COLOR_RGB2BGR))
    if len(boxes) == 0:
        return []
    _, heights = get_box_sizes(boxes)
    lines = straighten_center_lines(boxes, _detect_rules(image, float(np.median(heights))))
    lines -= lines.min(axis=(0, 1)) - heights.max()
    recognized = engine.recognize_crops([_crop_box(image, box) for box in boxes])
    words = []
    for characters, line, height in zip(recognized, lines, heights.tolist(), strict=True):
        (left, left_y), (right, right_y) = line.tolist()
        top = (left_y + right_y - height * TEXT_HEIGHT_RATIO) / 2
        box = Word("", left, top, right, top + height * TEXT_HEIGHT_RATIO)
        words.extend(split_into_words(characters, box))
    return repair_amounts(words)


def _detect_upright_boxes(image: MatLike) -> tuple[MatLike, Points]:
    """Return image rotated by the multiple of 90 degrees that makes it upright, and its boxes."""
    boxes = engine.detect_boxes(image)
    if len(boxes) == 0:
        return image, boxes
    total_width, total_height = np.ptp(boxes, axis=1).sum(axis=0)
    if total_height > total_width:
        image, boxes = _rotate_clockwise(image, boxes)
    widths, _ = get_box_sizes(boxes)
    longest_boxes = boxes[np.argsort(widths)[-ORIENTATION_SAMPLE_SIZE:]]
    if engine.is_upside_down([_crop_box(image, box) for box in longest_boxes]):
        return _rotate_clockwise(*_rotate_clockwise(image, boxes))
    return image, boxes


def _rotate_clockwise(image: MatLike, boxes: Points) -> tuple[MatLike, Points]:
    rotated_boxes = np.stack([image.shape[0] - boxes[..., 1], boxes[..., 0]], axis=-1)
    return cv2.rotate(image, cv2.ROTATE_90_CLOCKWISE), order_corners(rotated_boxes)


def _detect_rules(image: MatLike, text_height: float) -> Points:
    gray = cv2.cvtColor(image, cv2.COLOR_BGR2GRAY)
    scale = min(1, math.sqrt(RULE_DETECTION_PIXELS / gray.size))
    gray = cv2.resize(gray, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA)
    segments: MatLike | None = cv2.createLineSegmentDetector().detect(gray)[0]
    if segments is None:
        return np.empty((0, 2, 2))
    rules = segments.reshape(-1, 2, 2).astype(np.float64) / scale
    return rules[get_lengths(rules) > MIN_RULE_LENGTH * text_height]


def _crop_box(image: MatLike, box: Points) -> MatLike:
    (box_width,), (box_height,) = get_box_sizes(box[None])
    height = engine.CROP_HEIGHT
    width = min(MAX_CROP_WIDTH, math.ceil(height * box_width / box_height))
    corners = np.array([[0, 0], [width, 0], [width, height], [0, height]], dtype=np.float32)
    transform = cv2.getPerspectiveTransform(box.astype(np.float32), corners)
    return cv2.warpPerspective(
        image, transform, (width, height), flags=cv2.INTER_CUBIC, borderMode=cv2.BORDER_REPLICATE
    )
