"""Trains the locator or the recognizer on generated photos, and exports it as ONNX."""

import argparse
import random
from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional

from muon import Muon
from networks import MODEL_DIRECTORY, MODEL_FORMAT, Locator, Recognizer
from samples import Photo, create_locator_sample, create_recognizer_sample, read_labels

BATCH_SIZE = 48
KERNEL_LEARNING_RATE = 0.015
ADAM_LEARNING_RATE = 0.003
WARM_UP_STEP_COUNT = 50
LOG_INTERVAL = 250


def compute_locator_loss(cells: Tensor, boxes: Tensor, has_text: Tensor) -> Tensor:
    """Cross-entropy over the cells and "no text", plus the box error of the cells near the text."""
    column_count = MODEL_FORMAT["locator"]["width"] // MODEL_FORMAT["locator"]["stride"]
    cell_indices = torch.arange(cells.shape[1])
    center_x, center_y, width, height, angle = boxes.unsqueeze(1).unbind(-1)
    offset_x = center_x - (cell_indices % column_count + 0.5)
    offset_y = center_y - (cell_indices // column_count + 0.5)
    weights = (-(offset_x**2 + offset_y**2) / 0.8).softmax(1) * has_text.unsqueeze(1)

    logits = functional.pad(cells[..., 0], (0, 1))
    position_loss = functional.cross_entropy(logits, torch.column_stack([weights, ~has_text]))
    box_errors = (
        ((cells[..., 1] - offset_x).abs() + (cells[..., 2] - offset_y).abs()) / height
        + (cells[..., 3] - width.log()).abs() * (width / height).clamp(0.3, 1.5)
        + (cells[..., 4] - height.log()).abs()
        + (cells[..., 5] - angle).abs() * 2
    )
    return position_loss + 2 * (weights * box_errors).sum(1).mean()


def compute_recognizer_loss(
    characters: Tensor, units: Tensor, expected_text: Tensor, expected_unit: Tensor
) -> Tensor:
    batch_size, column_count, _ = characters.shape
    text_loss = functional.ctc_loss(
        characters.transpose(0, 1),
        expected_text,
        torch.full((batch_size,), column_count),
        expected_text.count_nonzero(1),
        reduction="sum",
    )
    return text_loss / batch_size + functional.nll_loss(units, expected_unit)


@dataclass
class Task:
    create_network: Callable[[], nn.Module]
    create_sample: Callable[[Photo], tuple[Tensor, ...]]
    compute_loss: Callable[..., Tensor]
    output_names: list[str]


TASKS = {
    "locator": Task(Locator, create_locator_sample, compute_locator_loss, ["cells"]),
    "recognizer": Task(
        Recognizer, create_recognizer_sample, compute_recognizer_loss, ["characters", "units"]
    ),
}


def train_network(network: nn.Module, task: Task, photos: list[Photo], step_count: int) -> None:
    # The hidden convolutions are the ones without a bias.
    kernels = [
        layer.weight
        for layer in network.modules()
        if isinstance(layer, nn.Conv2d) and layer.bias is None
    ]
    muon = Muon(kernels)
    adam = torch.optim.Adam(
        parameter for parameter in network.parameters() if parameter not in set(kernels)
    )
    loss_sum = 0.0
    for step in range(1, step_count + 1):
        samples = [task.create_sample(photo) for photo in random.choices(photos, k=BATCH_SIZE)]
        pixels, *targets = torch.utils.data.default_collate(samples)
        loss = task.compute_loss(*network(pixels.float()), *targets)
        network.zero_grad()
        torch.autograd.backward(loss)
        nn.utils.clip_grad_norm_(network.parameters(), 5)

        rate_factor = min(step / WARM_UP_STEP_COUNT, 1 - step / step_count)
        muon.update_kernels(KERNEL_LEARNING_RATE * rate_factor)
        adam.param_groups[0]["lr"] = ADAM_LEARNING_RATE * rate_factor
        adam.step()

        loss_sum += loss.item()
        if step % LOG_INTERVAL == 0:
            print(f"step {step}: loss {loss_sum / LOG_INTERVAL:.3f}", flush=True)
            loss_sum = 0.0


def export_network(network: nn.Module, task: Task, example: Photo, path: Path) -> None:
    torch.onnx.export(
        network.eval(),
        (task.create_sample(example)[0].unsqueeze(0).float(),),
        path,
        input_names=["pixels"],
        output_names=task.output_names,
        opset_version=17,
        dynamo=False,
    )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("network", choices=TASKS)
    parser.add_argument("directories", type=Path, nargs="+")
    parser.add_argument("--step-count", type=int, required=True)
    parser.add_argument(
        "--checkpoint", type=Path, required=True, help="resumed if it exists, and saved at the end"
    )
    parser.add_argument("--output-directory", type=Path, default=MODEL_DIRECTORY)
    parser.add_argument("--seed", type=int, default=0)
    arguments = parser.parse_args()

    random.seed(arguments.seed)
    np.random.seed(arguments.seed)
    torch.manual_seed(arguments.seed)
    torch.set_flush_denormal(True)
    cv2.setNumThreads(0)

    task = TASKS[arguments.network]
    photos = [photo for directory in arguments.directories for photo in read_labels(directory)]
    network = task.create_network()
    if arguments.checkpoint.exists():
        network.load_state_dict(torch.load(arguments.checkpoint))
    nn.utils.convert_conv2d_weight_memory_format(network, torch.channels_last)
    train_network(network, task, photos, arguments.step_count)
    torch.save(network.state_dict(), arguments.checkpoint)
    export_network(
        network, task, photos[0], arguments.output_directory / f"{arguments.network}.onnx"
    )


if __name__ == "__main__":
    main()
