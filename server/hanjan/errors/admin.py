from hanjan.errors.base import ApplicationError


class EmptyAudienceError(ApplicationError):
    code = "EMPTY_AUDIENCE"

    def __init__(self) -> None:
        super().__init__("The audience of the coupon event has no active member.")


class CardBatchConfirmedError(ApplicationError):
    code = "CARD_BATCH_CONFIRMED"

    def __init__(self) -> None:
        super().__init__("Receipt of the card batch is confirmed, so its PINs are erased.")


class CardBatchNotExportedError(ApplicationError):
    code = "CARD_BATCH_NOT_EXPORTED"

    def __init__(self) -> None:
        super().__init__("The card batch was never exported, so confirming it would lose its PINs.")


class RefundAlreadyResolvedError(ApplicationError):
    code = "REFUND_ALREADY_RESOLVED"

    def __init__(self, status: str) -> None:
        super().__init__(f"The payment's status is {status}, not cancellation_refused.")
