"""Uploaded images. They are checked by content and re-encoded, so no uploaded byte is ever served."""

import io
import re
import secrets
from typing import IO
from uuid import UUID

from PIL import ExifTags, Image, ImageOps
from sqlalchemy import delete, select

from hanjan.errors.base import ApplicationError
from hanjan.errors.common import NotFoundError
from hanjan.errors.images import ImageTooLargeError, UnsupportedImageError
from hanjan.extensions import db
from hanjan.gateways import get_gateways
from hanjan.models.images import DiscardedImage
from hanjan.services.jobs import enqueue_task, process_each

MAX_IMAGE_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
STORED_NAME_PATTERN = re.compile(r"[a-z0-9-]{1,80}\.webp")
DELETE_IMAGE_TASK = "images.delete"


def store_image(upload: IO[bytes], *, max_side_pixels: int) -> str:
    """Store `upload` under a new unguessable name, and return that name."""
    name = generate_image_name()
    get_gateways().files.save(name, normalize_image(upload, max_side_pixels))
    return name


def generate_image_name() -> str:
    return f"{secrets.token_hex(16)}.webp"


def normalize_image(upload: IO[bytes], max_side_pixels: int) -> bytes:
    """Return `upload` as an upright WebP with its transparency and no metadata."""
    content = upload.read(MAX_IMAGE_BYTES + 1)
    if len(content) > MAX_IMAGE_BYTES:
        raise ImageTooLargeError(max_bytes=MAX_IMAGE_BYTES, max_pixel_count=MAX_PIXEL_COUNT)
    try:
        image = _decode_image(content, max_side_pixels)
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(max_bytes=MAX_IMAGE_BYTES, max_pixel_count=MAX_PIXEL_COUNT) from error
    except ApplicationError:
        raise
    except Exception as error:
        # Pillow has no error class for a damaged file: it raises whatever its parser does.
        raise UnsupportedImageError from error
    encoded_image = io.BytesIO()
    image.save(encoded_image, "WEBP", quality=85)
    return encoded_image.getvalue()


def read_image(name: str) -> bytes:
    content = get_gateways().files.read(name) if STORED_NAME_PATTERN.fullmatch(name) else None
    if content is None:
        raise NotFoundError("Image")
    return content


def discard_image(name: str | None) -> None:
    """Delete a stored image once the transaction commits."""
    if name is not None:
        discarded_image = DiscardedImage(name=name)
        db.session.add(discarded_image)
        enqueue_task(DELETE_IMAGE_TASK, discarded_image.id)


def delete_discarded_image(discarded_image_id: UUID) -> None:
    if discarded_image := db.session.get(DiscardedImage, discarded_image_id):
        get_gateways().files.delete(discarded_image.name)
        db.session.execute(delete(DiscardedImage).where(DiscardedImage.id == discarded_image_id))


def delete_discarded_images() -> None:
    process_each(select(DiscardedImage.id), delete_discarded_image)


def _decode_image(content: bytes, max_side_pixels: int) -> Image.Image:
    size_limit = (max_side_pixels, max_side_pixels)
    with Image.open(io.BytesIO(content), formats=ACCEPTED_FORMATS) as source:
        # Only the header has been read so far.
        if source.width * source.height > MAX_PIXEL_COUNT:
            raise ImageTooLargeError(max_bytes=MAX_IMAGE_BYTES, max_pixel_count=MAX_PIXEL_COUNT)
        # Lets the JPEG decoder skip the detail that the thumbnail would drop.
        source.draft(None, size_limit)
        orientation = source.getexif().get(ExifTags.Base.Orientation)
        image = source.convert("RGBA" if source.has_transparency_data else "RGB")
    image.thumbnail(size_limit)
    # `exif_transpose` rewrites any other EXIF tags, and fails on those that a camera has mistyped.
    image.info.clear()
    image.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(image, in_place=True)
    return image
