"""The Muon optimizer (Jordan et al., 2024) for convolution kernels.

`torch.optim.Muon` accepts only two-dimensional parameters.
"""

import torch
from torch import Tensor

MOMENTUM = 0.92
WEIGHT_DECAY = 0.02


def orthogonalize_matrix(matrix: Tensor) -> Tensor:
    """Brings every singular value close to 1 with five Newton-Schulz iterations."""
    matrix = matrix / (torch.linalg.norm(matrix) + 1e-7)
    for _ in range(5):
        gram = matrix @ matrix.T
        matrix = 3.4445 * matrix + (-4.775 * gram + 2.0315 * gram @ gram) @ matrix
    return matrix


class Muon:
    def __init__(self, kernels: list[Tensor]) -> None:
        self.momenta = {kernel: torch.zeros_like(kernel) for kernel in kernels}

    @torch.no_grad()
    def update_kernels(self, learning_rate: float) -> None:
        for kernel, momentum in self.momenta.items():
            assert kernel.grad is not None
            momentum.lerp_(kernel.grad, 1 - MOMENTUM)
            update = orthogonalize_matrix(kernel.grad.lerp(momentum, MOMENTUM).flatten(1))
            kernel -= learning_rate * (update.view(kernel.shape) + WEIGHT_DECAY * kernel)
