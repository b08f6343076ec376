from collections.abc import Iterable
from uuid import UUID

from hanjan.errors.base import ApplicationError


class ItemSoldOutError(ApplicationError):
    code = "ITEM_SOLD_OUT"

    def __init__(self, menu_item_ids: Iterable[UUID]) -> None:
        super().__init__(
            "The items in menuItemIds are sold out at this store or no longer on the menu.",
            menu_item_ids=sorted(map(str, menu_item_ids)),
        )


class OptionUnavailableError(ApplicationError):
    code = "OPTION_UNAVAILABLE"

    def __init__(self, menu_item_id: UUID, group_id: str) -> None:
        super().__init__(
            f"Menu item {menu_item_id} has no option group {group_id!r} with the requested choice.",
            menu_item_id=str(menu_item_id),
            group_id=group_id,
        )
