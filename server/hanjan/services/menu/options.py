"""Turns a line's requested options into choices and a price."""

from collections.abc import Mapping
from dataclasses import dataclass

from hanjan.errors.menu import OptionUnavailableError
from hanjan.models.menu import MenuItem, OptionChoice, OptionControl, OptionGroup
from hanjan.services.menu.images import get_thumbnail_name

NAME_SEPARATOR = " · "


@dataclass(frozen=True, kw_only=True)
class ResolvedOptions:
    # Group id to choice id, for every group that applies.
    options: dict[str, str]
    # The item's price with the prices of its choices.
    unit_price: int
    description: str
    description_en: str
    thumbnail_name: str | None


def resolve_options(item: MenuItem, requested_options: Mapping[str, str]) -> ResolvedOptions:
    """An omitted group takes its default, and a group whose condition is not met is dropped."""
    if unknown_group_ids := requested_options.keys() - {group["id"] for group in item.options}:
        raise OptionUnavailableError(item.id, min(unknown_group_ids))
    options: dict[str, str] = {}
    named_choices = []
    unit_price, image_name = item.price, item.image_name
    for group in item.options:
        condition = group["condition"]
        if condition and options.get(condition["group_id"]) != condition["choice_id"]:
            continue
        choice = _get_choice(item, group, requested_options.get(group["id"], group["default_choice_id"]))
        options[group["id"]] = choice["id"]
        unit_price += choice["price"]
        image_name = choice["image_name"] or image_name
        if not _is_zero_count(group, choice):
            named_choices.append(choice)
    return ResolvedOptions(
        options=options,
        unit_price=unit_price,
        description=NAME_SEPARATOR.join(choice["name"] for choice in named_choices),
        description_en=NAME_SEPARATOR.join(choice["name_en"] for choice in named_choices),
        thumbnail_name=get_thumbnail_name(image_name),
    )


def _get_choice(item: MenuItem, group: OptionGroup, choice_id: str) -> OptionChoice:
    for choice in group["choices"]:
        if choice["id"] == choice_id:
            return choice
    raise OptionUnavailableError(item.id, group["id"])


def _is_zero_count(group: OptionGroup, choice: OptionChoice) -> bool:
    return group["control"] == OptionControl.STEPPER and choice is group["choices"][0]
