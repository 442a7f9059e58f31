import json
from pathlib import Path

import pytest

from watchpost.gate.plates import get_search_key, normalise_plate

CASES = json.loads((Path(__file__).parents[4] / "test/fixtures/plates.json").read_bytes())


@pytest.mark.parametrize("case", CASES["normalize"])
def test_normalises_a_plate(case):
    assert normalise_plate(case["input"]) == case["expected"]


@pytest.mark.parametrize("separator", CASES["separators"], ids=ascii)
def test_removes_a_separator(separator):
    assert normalise_plate(f"AB{separator}123") == "AB123"


@pytest.mark.parametrize("case", CASES["searchKeys"])
def test_builds_a_search_key(case):
    assert get_search_key(case["input"]) == case["expected"]
