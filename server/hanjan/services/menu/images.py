"""Every menu image is stored twice: for the item's own screen, and smaller for lists."""

from typing import IO

from hanjan.gateways import get_gateways
from hanjan.services.images import normalize_image, store_image

# Three pixels for each point of the item screen's image and of a menu card's.
IMAGE_SIDE_PIXELS = 840
THUMBNAIL_SIDE_PIXELS = 420
THUMBNAIL_PREFIX = "small-"


def get_thumbnail_name(image_name: str | None) -> str | None:
    return image_name and THUMBNAIL_PREFIX + image_name


def store_menu_image(upload: IO[bytes]) -> str:
    image_name = store_image(upload, max_side_pixels=IMAGE_SIDE_PIXELS)
    upload.seek(0)
    get_gateways().files.save(THUMBNAIL_PREFIX + image_name, normalize_image(upload, THUMBNAIL_SIDE_PIXELS))
    return image_name
