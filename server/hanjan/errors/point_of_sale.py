from hanjan.errors.base import ApplicationError


class BarcodeInvalidError(ApplicationError):
    code = "BARCODE_INVALID"

    def __init__(self) -> None:
        super().__init__("The barcode matches no card or coupon.")


class BarcodeExpiredError(ApplicationError):
    code = "BARCODE_EXPIRED"

    def __init__(self) -> None:
        super().__init__("The barcode's one-time code or its reservation has expired.")


class BarcodeUsedError(ApplicationError):
    code = "BARCODE_ALREADY_USED"

    def __init__(self) -> None:
        super().__init__("A one-time code authorizes one payment, and one top-up before it.")


class BarcodeReservedError(ApplicationError):
    code = "BARCODE_RESERVED"

    def __init__(self) -> None:
        super().__init__("Another store has reserved the barcode's one-time code.")


class CardNotSoldError(ApplicationError):
    code = "CARD_NOT_SOLD"

    def __init__(self) -> None:
        super().__init__("The physical card has not been sold; its first top-up sells it.")


class CouponOwnerMismatchError(ApplicationError):
    code = "COUPON_OWNER_MISMATCH"

    def __init__(self) -> None:
        super().__init__("The coupon and the card belong to different members.")


class PaymentAlreadyRefundedError(ApplicationError):
    code = "PAYMENT_ALREADY_REFUNDED"

    def __init__(self) -> None:
        super().__init__("The store payment has been refunded.")
