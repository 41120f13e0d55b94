name: frimas-training
channels:
  - conda-forge
dependencies:
  - python=3.11
  - pytorch-cpu=2.13
  - onnx
  - py-opencv
  - mypy
  - ruff
