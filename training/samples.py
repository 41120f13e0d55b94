"""Turns the directories that `npm run generate:photos` writes into training samples."""

import csv
import math
import random
import re
from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np
import torch
from torch import Tensor

from networks import MODEL_FORMAT

MAX_TEXT_LENGTH = 10
# On seven segments these letters cannot be told from digits.
DIGIT_LOOKALIKES = str.maketrans("OIS", "015")


@dataclass
class Box:
    center_x: float
    center_y: float
    width: float
    height: float
    angle: float


@dataclass
class Photo:
    path: Path
    text: str
    unit: str
    box: Box
    unit_extent: float


def read_labels(directory: Path) -> list[Photo]:
    with (directory / "labels.csv").open(encoding="utf-8") as file:
        return [
            Photo(
                directory / row["file"],
                re.sub(r"[^\d.-]", "?", row["display_text"].translate(DIGIT_LOOKALIKES)),
                row["unit"],
                Box(*(float(row[name]) for name in Box.__annotations__)),
                float(row["unit_extent"]),
            )
            for row in csv.DictReader(file)
        ]


def read_pixels(photo: Photo) -> np.ndarray:
    pixels = cv2.imread(str(photo.path), cv2.IMREAD_COLOR_RGB)
    if pixels is None:
        raise ValueError(f"{photo.path} is not a readable image")
    return pixels


def crop_view(pixels: np.ndarray, view: Box, size: dict[str, int], keystone: float) -> Tensor:
    """Resamples `view` to `size`, with each corner displaced by about `keystone` of the height."""
    corners = np.array([[-0.5, -0.5], [0.5, -0.5], [0.5, 0.5], [-0.5, 0.5]])
    cos, sin = math.cos(view.angle), math.sin(view.angle)
    offsets = corners * (view.width, view.height) + np.random.normal(
        0, keystone * view.height, (4, 2)
    )
    source = offsets @ [[cos, sin], [-sin, cos]] + (view.center_x, view.center_y)
    supersampling = 2 if view.height > 1.3 * size["height"] else 1
    warp_size = (size["width"] * supersampling, size["height"] * supersampling)
    target = (corners + 0.5) * warp_size
    matrix = cv2.getPerspectiveTransform((source - 0.5).astype("f4"), (target - 0.5).astype("f4"))
    crop = cv2.warpPerspective(pixels, matrix, warp_size, borderValue=cv2.mean(pixels))
    crop = cv2.resize(crop, (size["width"], size["height"]), interpolation=cv2.INTER_AREA)
    return torch.from_numpy(vary_colors(crop))


def vary_colors(crop: np.ndarray) -> np.ndarray:
    saturation = random.choice([1, 1, random.uniform(0, 1.3)])
    mixing = np.eye(3) * saturation + (1 - saturation) / 3 + np.random.normal(0, 0.04, (3, 3))
    if random.random() < 0.2:
        np.random.shuffle(mixing)
    tone_curve = 255 * np.linspace(0, 1, 256) ** random.lognormvariate(0, 0.2)
    return cv2.LUT(cv2.transform(crop, mixing), tone_curve.astype("u1"))


def create_locator_sample(photo: Photo) -> tuple[Tensor, ...]:
    """Returns a view of the photo, the box in that view's cells, and whether it has any text."""
    pixels, box, size = read_pixels(photo), photo.box, MODEL_FORMAT["locator"]
    photo_height, photo_width = pixels.shape[:2]
    aspect_ratio = size["width"] / size["height"]
    if random.random() < 0.6:
        width = max(photo_width, photo_height * aspect_ratio) * random.uniform(0.98, 1.1)
        center_x, center_y, angle = photo_width / 2, photo_height / 2, 0.0
    else:
        # The close view in which the server refines its first estimate.
        width = max(box.width + 2 * box.height, 4.5 * box.height) * random.uniform(0.8, 1.3)
        center_x, center_y, angle = box.center_x, box.center_y, random.gauss(box.angle, 0.05)
    view = Box(
        random.gauss(center_x, width / 40),
        random.gauss(center_y, width / 60),
        width,
        width / aspect_ratio,
        angle,
    )

    cell_size = width / size["width"] * size["stride"]
    offset_x, offset_y = box.center_x - view.center_x, box.center_y - view.center_y
    target = [
        (offset_x * math.cos(angle) + offset_y * math.sin(angle) + view.width / 2) / cell_size,
        (offset_y * math.cos(angle) - offset_x * math.sin(angle) + view.height / 2) / cell_size,
        box.width / cell_size,
        box.height / cell_size,
        box.angle - angle,
    ]
    return crop_view(pixels, view, size, 0), torch.tensor(target), torch.tensor(photo.text != "")


def create_recognizer_sample(photo: Photo) -> tuple[Tensor, ...]:
    """Returns a crop around the text, its character indices padded with blanks, and its unit."""
    box = photo.box
    left = random.uniform(0.3, 1.9) * box.height
    right = max(photo.unit_extent, random.uniform(0.6, 1.9)) * box.height
    shift = (right - left) / 2
    view = Box(
        box.center_x + shift * math.cos(box.angle),
        box.center_y + shift * math.sin(box.angle) + random.gauss(-0.04, 0.05) * box.height,
        max(box.width + left + right, 3 * box.height),
        box.height * random.uniform(1.35, 2),
        random.gauss(box.angle, 0.02),
    )
    text = photo.text.ljust(MAX_TEXT_LENGTH, "_")
    return (
        crop_view(read_pixels(photo), view, MODEL_FORMAT["recognizer"], 0.04),
        torch.tensor([MODEL_FORMAT["alphabet"].index(character) for character in text]),
        torch.tensor(MODEL_FORMAT["units"].index(photo.unit)),
    )
