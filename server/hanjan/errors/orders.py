from hanjan.errors.base import ApplicationError


class PriceChangedError(ApplicationError):
    code = "PRICE_CHANGED"

    def __init__(self, *, expected_total: int | None, total: int) -> None:
        super().__init__(f"expectedTotal {expected_total} differs from the total {total}.", total=total)


class InvalidOrderStatusError(ApplicationError):
    code = "INVALID_ORDER_STATUS"

    def __init__(self, *, status: str, action: str) -> None:
        super().__init__(f"An order with status {status} does not allow: {action}.", status=status)


class DriveThruUnavailableError(ApplicationError):
    code = "DRIVE_THRU_UNAVAILABLE"

    def __init__(self) -> None:
        super().__init__("The store has no drive-through.")
