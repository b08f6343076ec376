from hanjan.errors.base import ApplicationError


class CouponUnavailableError(ApplicationError):
    code = "COUPON_UNAVAILABLE"

    def __init__(self, status: str) -> None:
        super().__init__(f"The coupon's status is {status}.", status=status)


class CouponNotApplicableError(ApplicationError):
    code = "COUPON_NOT_APPLICABLE"

    def __init__(self) -> None:
        super().__init__("The coupon discounts none of the items; a free_drink coupon needs a made drink.")


class StampTemplateProtectedError(ApplicationError):
    code = "STAMP_TEMPLATE_PROTECTED"

    def __init__(self) -> None:
        super().__init__("The stamp coupon's template cannot be archived.")
