from hanjan.errors.base import ApplicationError


class PaymentDeclinedError(ApplicationError):
    code = "PAYMENT_DECLINED"

    def __init__(self) -> None:
        super().__init__("The payment gateway declined the charge.")


class PaymentTimeoutError(ApplicationError):
    code = "PAYMENT_TIMEOUT"

    def __init__(self) -> None:
        super().__init__(
            "The payment did not complete in time; any charge is being cancelled.",
            is_charge_being_cancelled=True,
        )
