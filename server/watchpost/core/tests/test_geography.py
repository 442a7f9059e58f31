import pytest

from watchpost.core.geography import calculate_distance_m


@pytest.mark.parametrize(
    ("coordinates", "expected_distance_m"),
    [
        ((6.45, 3.36, 6.45, 3.36), 0),
        ((0, 0, 1, 0), 111_195),
        ((60, 0, 60, 1), 55_597),
        ((0, 179.5, 0, -179.5), 111_195),
        ((10, 20, -10, -160), 20_015_114),
    ],
)
def test_calculates_the_great_circle_distance(coordinates, expected_distance_m):
    assert calculate_distance_m(*coordinates) == pytest.approx(expected_distance_m, abs=1)
