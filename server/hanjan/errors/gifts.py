from hanjan.errors.base import ApplicationError


class DailyGiftLimitExceededError(ApplicationError):
    code = "DAILY_GIFT_LIMIT_EXCEEDED"

    def __init__(self, *, amount: int, remaining_allowance: int) -> None:
        super().__init__(
            f"amount {amount} exceeds today's remaining gift allowance {remaining_allowance}.",
            remaining_allowance=remaining_allowance,
        )


class GiftToSelfError(ApplicationError):
    code = "GIFT_TO_SELF"

    def __init__(self) -> None:
        super().__init__("The sender and the recipient of a gift must differ.")


class GiftRecipientMismatchError(ApplicationError):
    code = "GIFT_RECIPIENT_MISMATCH"

    def __init__(self) -> None:
        super().__init__("The account's phone number is not the gift's recipientPhone.")


class GiftAlreadyClaimedError(ApplicationError):
    code = "GIFT_ALREADY_CLAIMED"

    def __init__(self) -> None:
        super().__init__("The gift has been claimed.")


class GiftExpiredError(ApplicationError):
    code = "GIFT_EXPIRED"

    def __init__(self) -> None:
        super().__init__("The gift is past its expiresAt.")


class GiftCancelledError(ApplicationError):
    code = "GIFT_CANCELLED"

    def __init__(self) -> None:
        super().__init__("The sender has cancelled the gift.")
