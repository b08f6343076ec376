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


class CardAlreadyRegisteredError(ApplicationError):
    code = "CARD_ALREADY_REGISTERED"

    def __init__(self) -> None:
        super().__init__("card already registered")


class InvalidCardPinError(ApplicationError):
    code = "INVALID_CARD_PIN"

    def __init__(self) -> None:
        super().__init__("number and pinHash do not match a sold physical card.")


class CardFrozenByOperatorError(ApplicationError):
    code = "CARD_FROZEN_BY_OPERATOR"

    def __init__(self) -> None:
        super().__init__("An operator froze the card, and only an operator can unfreeze it.")


class CardNotFrozenError(ApplicationError):
    code = "CARD_NOT_FROZEN"

    def __init__(self) -> None:
        super().__init__("Only a frozen card's balance can be transferred.")


class CardEmptyError(ApplicationError):
    code = "CARD_EMPTY"

    def __init__(self) -> None:
        super().__init__("The card's balance is 0.")


class CardHasBalanceError(ApplicationError):
    code = "CARD_HAS_BALANCE"

    def __init__(self, *, balance: int) -> None:
        super().__init__(f"balance is {balance}; only a card with balance 0 can be closed.", balance=balance)


class CardHasOpenOrderError(ApplicationError):
    code = "CARD_HAS_OPEN_ORDER"

    def __init__(self) -> None:
        super().__init__("An open order was paid with the card.")


class CardNotGiftableError(ApplicationError):
    code = "CARD_NOT_GIFTABLE"

    def __init__(self) -> None:
        super().__init__("Only a mobile card with no debit can be gifted.")


class CardBalanceNotGiftableError(ApplicationError):
    code = "CARD_BALANCE_NOT_GIFTABLE"

    def __init__(self, *, balance: int, min_amount: int, max_amount: int) -> None:
        super().__init__(f"balance {balance} is outside the gift range {min_amount} to {max_amount}.")


class TopupNotCancellableError(ApplicationError):
    code = "TOPUP_NOT_CANCELLABLE"

    def __init__(self) -> None:
        super().__init__("The transaction is not a top-up that the caller made.")


class TopupAlreadyCancelledError(ApplicationError):
    code = "TOPUP_ALREADY_CANCELLED"

    def __init__(self) -> None:
        super().__init__("The top-up is already cancelled.")


class TopupAlreadyUsedError(ApplicationError):
    code = "TOPUP_ALREADY_USED"

    def __init__(self) -> None:
        super().__init__("The card has a debit after the top-up.")


class TopupCancellationExpiredError(ApplicationError):
    code = "TOPUP_CANCELLATION_EXPIRED"

    def __init__(self) -> None:
        super().__init__("The cancellation period of the top-up has ended.")


class CashOutNotEligibleError(ApplicationError):
    code = "CASH_OUT_NOT_ELIGIBLE"

    def __init__(self, *, balance: int, max_balance: int) -> None:
        super().__init__(
            f"balance {balance} exceeds the cash-out maximum {max_balance}.", max_balance=max_balance
        )


class CashOutAlreadyResolvedError(ApplicationError):
    code = "CASH_OUT_ALREADY_RESOLVED"

    def __init__(self) -> None:
        super().__init__("The cash-out is already paid or rejected.")
