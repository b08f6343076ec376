from typing import Any

from marshmallow import fields, validate

from hanjan.api.common.fields import MediaUrl, Text
from hanjan.services.menu.images import get_thumbnail_name

MAX_OPTION_GROUPS = 8
MAX_OPTION_ID_LENGTH = 40


class OptionId(Text):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_length=1, max_length=MAX_OPTION_ID_LENGTH, **kwargs)


class OptionSelection(fields.Dict):
    """A line's `options`: the id of a choice, by the id of its group."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(
            keys=OptionId(), values=OptionId(), validate=validate.Length(max=MAX_OPTION_GROUPS), **kwargs
        )


class ThumbnailUrl(MediaUrl):
    """Dumps a menu image's name as the URL of its list-sized copy."""

    def _serialize(self, value: Any, attr: str | None, obj: Any, **kwargs: Any) -> str | None:
        return super()._serialize(get_thumbnail_name(value), attr, obj, **kwargs)
