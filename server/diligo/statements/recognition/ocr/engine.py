"""RapidOCR's detector, orientation classifier and recogniser, with no network access."""

import math
import os
from concurrent.futures import ThreadPoolExecutor
from functools import cache
from importlib.resources import files
from typing import Any

import cv2
import numpy as np
from cv2.typing import MatLike
from rapidocr import RapidOCR

from diligo.statements.recognition.ocr.geometry import Points, order_corners
from diligo.statements.recognition.ocr.text import Character

THREAD_COUNT = 2
DETECTION_PIXELS = 1_300_000
# The detector's stride: it rounds both sides of its input to a multiple of this.
DETECTION_STRIDE = 32
MAX_BOX_COUNT = 2000
CROP_HEIGHT = 48
# RapidOCR downloads a model only when its model_path is unset, and a font only to draw results.
BUNDLED_MODELS = {
    "Det": "PP-OCRv6_det_small.onnx",
    "Cls": "ch_ppocr_mobile_v2.0_cls_mobile.onnx",
    "Rec": "PP-OCRv6_rec_small.onnx",
}


def detect_boxes(image: MatLike) -> Points:
    """Return the text boxes, shape (count, 4, 2), with corners clockwise from the top left."""
    image_size = np.array(image.shape[1::-1])
    scale = min(2, math.sqrt(DETECTION_PIXELS / image_size.prod()))
    size = np.round(image_size * scale / DETECTION_STRIDE).astype(int) * DETECTION_STRIDE
    if size.min() == 0:
        return np.empty((0, 4, 2))
    interpolation = cv2.INTER_AREA if scale < 1 else cv2.INTER_CUBIC
    resized = cv2.resize(image, size.tolist(), interpolation=interpolation)
    detection: Any = _get_engine(THREAD_COUNT)(resized, use_cls=False, use_rec=False)
    if detection.boxes is None:
        return np.empty((0, 4, 2))
    return order_corners(detection.boxes * image_size / size)


def is_upside_down(crops: list[MatLike]) -> bool:
    _, classification = _get_engine(1).cls_and_rotate(crops)
    results = classification.cls_res or []
    return sum(score - 0.5 if label == "180" else 0.5 - score for label, score in results) > 0


def recognize_crops(crops: list[MatLike]) -> list[list[Character]]:
    # One inference per thread scales better than several threads within one small inference.
    engine = _get_engine(1)
    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        return list(executor.map(lambda crop: _recognize_crop(engine, crop), crops))


def _recognize_crop(engine: RapidOCR, crop: MatLike) -> list[Character]:
    recognition: Any = engine.recognize_txt([crop])
    word_info = recognition.word_results[0]
    # word_cols holds the decoder's time step for every character but the spaces.
    steps = (step for word_steps in word_info.word_cols for step in word_steps)
    characters: list[Character] = []
    follows_space = False
    for text, confidence in zip(recognition.txts[0], word_info.confs, strict=False):
        if not text.isspace():
            position = (next(steps) + 0.5) / word_info.line_txt_len
            characters.append(Character(text, position, confidence, follows_space))
        follows_space = text.isspace()
    return characters


@cache
def _get_engine(thread_count: int) -> RapidOCR:
    """Each engine loads a model on first use."""
    # Official ONNX Runtime builds send telemetry unless this is set before RapidOCR imports it.
    os.environ["ORT_DISABLE_TELEMETRY"] = "1"
    cv2.setNumThreads(1)
    model_directory = files("rapidocr") / "models"
    return RapidOCR(
        params={
            **{
                f"{stage}.model_path": str(model_directory / file_name)
                for stage, file_name in BUNDLED_MODELS.items()
            },
            "Global.log_level": "error",
            "Global.return_word_box": True,
            "Global.use_preprocess_img": False,
            "Global.use_vertical_padding": False,
            "EngineConfig.onnxruntime.intra_op_num_threads": thread_count,
            "EngineConfig.onnxruntime.inter_op_num_threads": 1,
            "EngineConfig.onnxruntime.enable_cpu_mem_arena": True,
            "Det.limit_side_len": DETECTION_STRIDE,
            "Det.max_candidates": MAX_BOX_COUNT,
            # The default pads every crop to 320 pixels, three times the width of a short cell.
            "Rec.rec_img_shape": [3, CROP_HEIGHT, CROP_HEIGHT],
        }
    )
