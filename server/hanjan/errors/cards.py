from hanjan.errors.base import ApplicationError


class TopupLimitExceededError(ApplicationError):
    code = "TOPUP_LIMIT_EXCEEDED"

    def __init__(self, *, amount: int, max_amount: int, remaining_allowance: int) -> None:
        super().__init__(
            f"amount {amount} exceeds the single top-up limit {max_amount}.",
            max_amount=max_amount,
            remaining_allowance=remaining_allowance,
        )


class BalanceLimitExceededError(ApplicationError):
    code = "BALANCE_LIMIT_EXCEEDED"

    def __init__(self, *, amount: int, remaining_allowance: int) -> None:
        super().__init__(
            f"amount {amount} exceeds the remaining allowance {remaining_allowance}.",
            remaining_allowance=remaining_allowance,
        )


class InsufficientBalanceError(ApplicationError):
    code = "INSUFFICIENT_BALANCE"

    def __init__(self, *, balance: int, required_amount: int) -> None:
        super().__init__(
            f"balance {balance} is less than the required amount {required_amount}.",
            balance=balance,
            required_amount=required_amount,
        )


class CardFrozenError(ApplicationError):
    code = "CARD_FROZEN"

    def __init__(self) -> None:
        super().__init__("The card is frozen.")


class CardClosedError(ApplicationError):
    code = "CARD_CLOSED"

    def __init__(self) -> None:
        super().__init__("The card is closed.")
