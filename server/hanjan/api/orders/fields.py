import re
import unicodedata
from typing import Any

from marshmallow import ValidationError

from hanjan.api.common.fields import Text

# An optional region, the vehicle class, a Hangul syllable and the serial number.
PLATE_PATTERN = re.compile(r"([가-힣]{2}(?=[0-9]{1,2}[가-힣])|(?=[0-9]{2}))([0-9]{1,3}[가-힣])([0-9]{4})")


class Plate(Text):
    """A Korean licence plate in any usual spacing, loaded as `152가 3018` or `서울 12바 3456`."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_length=1, max_length=20, **kwargs)

    def normalize(self, text: str) -> str:
        plate = PLATE_PATTERN.fullmatch(re.sub(r"[\s-]", "", unicodedata.normalize("NFKC", text)))
        if plate is None:
            raise ValidationError("Not a Korean licence plate, such as 152가 3018.")
        return " ".join(part for part in plate.groups() if part)
