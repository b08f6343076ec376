from hanjan.errors.base import ApplicationError


class PaymentMethodRegistrationIncompleteError(ApplicationError):
    code = "PAYMENT_METHOD_REGISTRATION_INCOMPLETE"

    def __init__(self) -> None:
        super().__init__("The payment gateway's page has not been completed.")
