from collections.abc import Sequence
from http import HTTPStatus

from hanjan.errors.base import ApplicationError


class InvalidCodeError(ApplicationError):
    code = "INVALID_CODE"
    status = HTTPStatus.UNAUTHORIZED

    def __init__(self, field_name: str) -> None:
        super().__init__(f"{field_name} is wrong, expired or already used.", field=field_name)


class SmsBudgetExhaustedError(ApplicationError):
    code = "SMS_BUDGET_EXHAUSTED"
    status = HTTPStatus.SERVICE_UNAVAILABLE

    def __init__(self) -> None:
        super().__init__("Today's SMS budget is used up. Codes can still be sent by e-mail.")


class CodeDeliveryError(ApplicationError):
    code = "CODE_DELIVERY_FAILED"
    status = HTTPStatus.SERVICE_UNAVAILABLE

    def __init__(self) -> None:
        super().__init__("The SMS or mail gateway did not accept the message.")


class NicknameRequiredError(ApplicationError):
    code = "NICKNAME_REQUIRED"

    def __init__(self) -> None:
        super().__init__("A new member must send nickname and hasAcceptedTerms. The code stays valid.")


class IdentifierInUseError(ApplicationError):
    code = "IDENTIFIER_IN_USE"

    def __init__(self) -> None:
        super().__init__("Another account holds this identifier.")


class CurrentCodeRequiredError(ApplicationError):
    code = "CURRENT_CODE_REQUIRED"

    def __init__(self) -> None:
        super().__init__(
            "Replacing an identifier requires currentIdentifier, of this account, and currentCode."
        )


class LastOperatorError(ApplicationError):
    code = "LAST_OPERATOR"

    def __init__(self) -> None:
        super().__init__("The last operator cannot be demoted or deleted.")


class DeletionBlockedError(ApplicationError):
    code = "DELETION_BLOCKED"

    def __init__(self, blockers: Sequence[str]) -> None:
        super().__init__(f"The deletion is blocked by: {', '.join(blockers)}.", blockers=blockers)


class BankAccountRequiredError(ApplicationError):
    code = "BANK_ACCOUNT_REQUIRED"

    def __init__(self, balance: int) -> None:
        super().__init__(f"Deleting an account with balance {balance} requires bankAccount.", balance=balance)


class DeletionPendingError(ApplicationError):
    code = "DELETION_PENDING"

    def __init__(self) -> None:
        super().__init__("The account is being deleted and waits for its cash-out to be paid.")
