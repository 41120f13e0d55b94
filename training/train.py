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
from torch.multiprocessing.spawn import start_processes
from torch.nn import functional
from torch.utils.data import default_collate

from muon import Muon
from networks import MODEL_FORMAT, Locator, Recognizer
from samples import Photo, create_locator_sample, create_recognizer_sample, read_labels

BATCH_SIZE = 32
ADAM_TO_MUON_RATE_RATIO = 0.25
WARM_UP_STEP_COUNT = 50
LOG_INTERVAL = 250

# A main loss, then an auxiliary one.
Losses = tuple[Tensor, Tensor]


def compute_locator_loss(cells: Tensor, boxes: Tensor, has_text: Tensor) -> Losses:
    """Cross-entropy over the cells and "no text", then the box error of the cells near the text."""
    column_count = MODEL_FORMAT["locator"]["width"] // MODEL_FORMAT["locator"]["stride"]
    cell_indices = torch.arange(cells.shape[1])
    center_x, center_y, width, height, angle = boxes.unsqueeze(1).unbind(-1)
    offset_x = center_x - (cell_indices % column_count + 0.5)
    offset_y = center_y - (cell_indices // column_count + 0.5)
    weights: Tensor = (-(offset_x**2 + offset_y**2) / 0.8).softmax(1) * has_text.unsqueeze(1)

    logits = functional.pad(cells[..., 0], (0, 1))
    position_loss = functional.cross_entropy(logits, torch.column_stack([weights, ~has_text]))
    box_errors: Tensor = (
        ((cells[..., 1] - offset_x).abs() + (cells[..., 2] - offset_y).abs()) / height
        + (cells[..., 3] - width.log()).abs() * (width / height).clamp(0.3, 1.5)
        + (cells[..., 4] - height.log()).abs()
        + (cells[..., 5] - angle).abs() * 2
    )
    return position_loss, 2 * (weights * box_errors).sum(1).mean()


def compute_recognizer_loss(
    characters: Tensor, units: Tensor, expected_text: Tensor, expected_unit: Tensor
) -> Losses:
    """The CTC loss of the text, then the cross-entropy of the unit."""
    batch_size, column_count, _ = characters.shape
    text_loss = functional.ctc_loss(
        characters.transpose(0, 1),
        expected_text,
        torch.full((batch_size,), column_count),
        expected_text.count_nonzero(1),
        reduction="sum",
    )
    return text_loss / batch_size, functional.nll_loss(units, expected_unit)


@dataclass
class Task:
    create_network: Callable[[], nn.Module]
    create_sample: Callable[[Photo], tuple[Tensor, ...]]
    compute_loss: Callable[..., Losses]
    output_names: list[str]


TASKS = {
    "locator": Task(Locator, create_locator_sample, compute_locator_loss, ["cells"]),
    "recognizer": Task(
        Recognizer, create_recognizer_sample, compute_recognizer_loss, ["characters", "units"]
    ),
}


@dataclass
class Run:
    task: Task
    photos: list[Photo]
    step_count: int
    learning_rate: float
    auxiliary_weight: float
    seed: int


def train_network(process_index: int, network: nn.Module, step_counter: Tensor, run: Run) -> None:
    """Every process updates the shared `network` and `step_counter` without a lock (Hogwild)."""
    random.seed(run.seed + process_index)
    np.random.seed(run.seed + process_index)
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
    losses = []
    while (step := int(step_counter.add_(1))) <= run.step_count:
        batch = random.choices(run.photos, k=BATCH_SIZE)
        pixels, *targets = default_collate([run.task.create_sample(photo) for photo in batch])
        main_loss, auxiliary_loss = run.task.compute_loss(*network(pixels.float()), *targets)
        loss = main_loss + run.auxiliary_weight * auxiliary_loss
        network.zero_grad()
        torch.autograd.backward(loss)
        nn.utils.clip_grad_norm_(network.parameters(), 5)

        learning_rate = run.learning_rate * min(
            step / WARM_UP_STEP_COUNT, 1 - step / run.step_count
        )
        muon.update_kernels(learning_rate)
        adam.param_groups[0]["lr"] = learning_rate * ADAM_TO_MUON_RATE_RATIO
        adam.step()

        losses.append(loss.item())
        if len(losses) == LOG_INTERVAL:
            print(f"step {step}: loss {np.mean(losses):.3f}", flush=True)
            losses.clear()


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
    parser.add_argument("--output", type=Path, required=True, help="the ONNX file to write")
    parser.add_argument("--learning-rate", type=float, default=0.012, help="decays linearly to 0")
    parser.add_argument("--auxiliary-weight", type=float, default=1, help="of the box or unit loss")
    parser.add_argument("--process-count", type=int, default=1)
    parser.add_argument("--seed", type=int, default=0)
    arguments = parser.parse_args()

    torch.manual_seed(arguments.seed)
    torch.set_flush_denormal(True)
    torch.set_num_threads(1)
    cv2.setNumThreads(0)

    task = TASKS[arguments.network]
    photos = [photo for directory in arguments.directories for photo in read_labels(directory)]
    network = task.create_network()
    if arguments.checkpoint.exists():
        network.load_state_dict(torch.load(arguments.checkpoint))
    nn.utils.convert_conv2d_weight_memory_format(network, torch.channels_last)
    run = Run(
        task,
        photos,
        arguments.step_count,
        arguments.learning_rate,
        arguments.auxiliary_weight,
        arguments.seed,
    )
    start_processes(  # type: ignore[no-untyped-call]
        train_network,
        (network.share_memory(), torch.tensor(0).share_memory_(), run),  # type: ignore[no-untyped-call]
        arguments.process_count,
        start_method="fork",
    )
    torch.save(network.state_dict(), arguments.checkpoint)
    export_network(network, task, photos[0], arguments.output)


if __name__ == "__main__":
    main()
