"""The locator and the recognizer. Both take RGB pixels from 0 to 255, as (batch, y, x, channel)."""

import json
from pathlib import Path

from torch import Tensor, nn

MODEL_DIRECTORY = Path(__file__).parent.parent / "server/src/photo-read/models"
# Shared with the server. In the alphabet, "_" is the CTC blank and "?" is any letter or a colon.
MODEL_FORMAT = json.loads((MODEL_DIRECTORY / "format.json").read_text())

Pair = tuple[int, int]


def create_block(
    in_channels: int,
    out_channels: int,
    stride: Pair = (1, 1),
    kernel: Pair = (3, 3),
    dilation: int = 1,
) -> nn.Sequential:
    padding = (kernel[0] // 2, kernel[1] // 2 * dilation)
    return nn.Sequential(
        nn.Conv2d(in_channels, out_channels, kernel, stride, padding, (1, dilation), bias=False),
        nn.BatchNorm2d(out_channels),
        nn.ReLU(inplace=True),
    )


def normalize_pixels(pixels: Tensor, reference: Tensor) -> Tensor:
    """Standardizes `pixels` by the statistics of `reference`, with the channel axis first."""
    mean = reference.mean((1, 2), keepdim=True)
    deviation = (reference - mean).square().mean((1, 2, 3), keepdim=True).sqrt()
    return ((pixels - mean) / (deviation + 3)).permute(0, 3, 1, 2)


class Residual(nn.Sequential):
    def forward(self, features: Tensor) -> Tensor:
        residual: Tensor = super().forward(features)  # type: ignore[no-untyped-call]
        return features + residual


class Locator(nn.Module):
    """Returns, for each 8 x 8 cell: a logit that the main text is centred there, the centre's
    offset in cells, the logarithms of the width and height in cells, and the angle."""

    def __init__(self) -> None:
        super().__init__()
        self.layers = nn.Sequential(
            create_block(3, 16, (2, 2)),
            create_block(16, 32, (2, 2)),
            create_block(32, 48, (2, 2)),
            Residual(create_block(48, 48)),
            Residual(
                create_block(48, 64, (2, 2)),
                *(Residual(create_block(64, 64, dilation=dilation)) for dilation in (1, 2, 3, 1)),
                create_block(64, 48, kernel=(1, 1)),
                nn.Upsample(scale_factor=2),
            ),
            create_block(48, 48),
            nn.Conv2d(48, 6, 1),
        )

    def forward(self, pixels: Tensor) -> tuple[Tensor]:
        cells: Tensor = self.layers(normalize_pixels(pixels, pixels[:, ::3, ::3]))
        return (cells.permute(0, 2, 3, 1).flatten(1, 2),)


class Recognizer(nn.Module):
    """Returns log probabilities: of each character in each 4-pixel column, and of each unit."""

    def __init__(self) -> None:
        super().__init__()
        self.layers = nn.Sequential(
            create_block(3, 16, (2, 2)),
            create_block(16, 32, (2, 2)),
            Residual(create_block(32, 32)),
            create_block(32, 64, (2, 1)),
            create_block(64, 64, (2, 1)),
            Residual(create_block(64, 64)),
            nn.Conv2d(64, 112, (4, 1), bias=False),
            nn.BatchNorm2d(112),
            *(
                Residual(create_block(112, 112, kernel=(1, 3), dilation=dilation))
                for dilation in (1, 2, 4, 8, 1)
            ),
        )
        self.character_head = nn.Linear(112, len(MODEL_FORMAT["alphabet"]))
        self.unit_features = create_block(112, 48, kernel=(1, 1))
        self.unit_head = nn.Linear(48, len(MODEL_FORMAT["units"]))

    def forward(self, pixels: Tensor) -> tuple[Tensor, Tensor]:
        # The centre holds the digits; the margins may hold a bezel of far higher contrast.
        features = self.layers(normalize_pixels(pixels, pixels[:, 12:52:2, 40:120:2]))
        characters = self.character_head(features.flatten(2).transpose(1, 2))
        units = self.unit_head(self.unit_features(features).amax((2, 3)))
        return characters.log_softmax(-1), units.log_softmax(-1)
