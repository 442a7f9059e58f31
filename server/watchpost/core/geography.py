from math import asin, cos, radians, sin, sqrt

EARTH_RADIUS_M = 6_371_008.8


def calculate_distance_m(from_lat: float, from_lng: float, to_lat: float, to_lng: float) -> float:
    """Return the great-circle distance in metres, by the haversine formula."""
    haversine = (
        sin(radians(to_lat - from_lat) / 2) ** 2
        + cos(radians(from_lat)) * cos(radians(to_lat)) * sin(radians(to_lng - from_lng) / 2) ** 2
    )
    # Rounding can put the haversine of antipodal points just above 1.
    return 2 * EARTH_RADIUS_M * asin(min(1.0, sqrt(haversine)))
