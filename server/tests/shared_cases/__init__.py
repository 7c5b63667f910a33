"""Rules that the app repeats for offline use. Jest runs the same JSON files."""

import json
from pathlib import Path
from typing import Any


def load_case_table(name: str) -> Any:
    return json.loads((Path(__file__).parent / f"{name}.json").read_text())
