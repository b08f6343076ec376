from hanjan.errors.base import ApplicationError


class StoreCardExcludedError(ApplicationError):
    code = "STORE_CARD_EXCLUDED"

    def __init__(self) -> None:
        super().__init__("The store does not accept prepaid cards.")


class RefundPeriodExpiredError(ApplicationError):
    code = "REFUND_PERIOD_EXPIRED"

    def __init__(self, *, day_count: int) -> None:
        super().__init__(f"A sale can be refunded for {day_count} days only.", day_count=day_count)
