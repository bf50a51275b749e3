import json
from pathlib import Path

CASES_DIRECTORY = Path(__file__).parents[3] / "tests" / "cases"


def load_cases(file_name):
    """Return a case file that the app's tests use too."""
    return json.loads((CASES_DIRECTORY / file_name).read_text(encoding="utf-8"))
