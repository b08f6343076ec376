from math import asin, cos, radians, sin, sqrt

from hanjan.errors.stores import OutOfDeliveryRangeError
from hanjan.models.stores import Store

# The app uses the same radius and rounding, so that both agree on the edge of a delivery area.
EARTH_RADIUS_M = 6_371_000


def calculate_distance_m(from_lat: float, from_lng: float, to_lat: float, to_lng: float) -> int:
    """Return the great-circle distance, by the haversine formula."""
    haversine = (
        sin(radians(to_lat - from_lat) / 2) ** 2
        + cos(radians(from_lat)) * cos(radians(to_lat)) * sin(radians(to_lng - from_lng) / 2) ** 2
    )
    return round(2 * EARTH_RADIUS_M * asin(sqrt(min(1, haversine))))


def require_within_delivery_range(store: Store, lat: float, lng: float) -> None:
    distance_m = calculate_distance_m(store.lat, store.lng, lat, lng)
    if store.delivery_radius_m == 0 or distance_m > store.delivery_radius_m:
        raise OutOfDeliveryRangeError(distance_m, store.delivery_radius_m)
