from http import HTTPStatus

from hanjan.errors.base import ApplicationError


class UnsupportedImageError(ApplicationError):
    code = "UNSUPPORTED_IMAGE"
    status = HTTPStatus.UNPROCESSABLE_ENTITY

    def __init__(self) -> None:
        message = "The file is not a complete JPEG, PNG or WebP image."
        super().__init__(message, fields={"photo": [message]})


class ImageTooLargeError(ApplicationError):
    code = "IMAGE_TOO_LARGE"
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE

    def __init__(self, *, max_bytes: int, max_pixel_count: int) -> None:
        super().__init__(
            f"The image exceeds {max_bytes} bytes or {max_pixel_count} pixels.",
            max_bytes=max_bytes,
            max_pixel_count=max_pixel_count,
        )
