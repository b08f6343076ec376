"""Deleting an account, which never forfeits money. Ledger and order rows stay, anonymized."""

from uuid import UUID

from hanjan.errors.accounts import BankAccountRequiredError, DeletionBlockedError
from hanjan.models.accounts import Role, User, UserStatus
from hanjan.models.cash_outs import CashOut, CashOutStatus
from hanjan.services.account_deletion.preview import get_deletion_preview
from hanjan.services.accounts.messages import send_message
from hanjan.services.accounts.roles import lock_user_with_operators
from hanjan.services.accounts.sessions import revoke_user_sessions
from hanjan.services.cards.cash_outs import BankAccount, request_account_cash_out
from hanjan.services.cards.management import close_member_cards
from hanjan.services.gifts.erasure import erase_gift_data
from hanjan.services.idempotency import delete_user_keys
from hanjan.services.images import discard_image
from hanjan.services.jobs import enqueue_task
from hanjan.services.locks import lock_user
from hanjan.services.notifications.inbox import delete_notifications
from hanjan.services.orders.erasure import erase_order_data
from hanjan.services.payment_methods.management import erase_payment_methods
from hanjan.services.queries import get_row

SEND_RESTORATION_MESSAGE_TASK = "accounts.send_restoration_message"
RESTORATION_SUBJECT = "한잔 계정이 복구되었어요 / Your Hanjan account is restored"
RESTORATION_BODY = (
    "[한잔] 돌려드릴 잔액이 남아 있어 탈퇴가 취소되었어요. 앱에 로그인해 확인해 주세요.\n"
    "Your account was not deleted because it still holds money. Please sign in to Hanjan."
)


def delete_account(user_id: UUID, bank_account: BankAccount | None) -> User:
    """Erase the account now or, with a balance, once its cash-out is paid. Both end all sessions."""
    user = lock_user_with_operators(user_id)
    preview = get_deletion_preview(user)
    if preview.blockers:
        raise DeletionBlockedError(preview.blockers)
    if not preview.balance:
        _erase_account(user)
    elif bank_account is None:
        raise BankAccountRequiredError(preview.balance)
    else:
        request_account_cash_out(user.id, bank_account)
        user.status = UserStatus.DELETION_PENDING
    revoke_user_sessions(user.id)
    return user


def resolve_pending_deletion(cash_out: CashOut) -> None:
    """Complete or undo the deletion that `cash_out` belongs to, after it was paid or rejected.

    Any money that reached the account while the cash-out waited restores it too.
    """
    if cash_out.card_id is not None:
        return
    user = lock_user(cash_out.user_id)
    preview = get_deletion_preview(user)
    if cash_out.status is CashOutStatus.PAID and not preview.balance and not preview.blockers:
        _erase_account(user)
    else:
        user.status = UserStatus.ACTIVE
        enqueue_task(SEND_RESTORATION_MESSAGE_TASK, user.id)


def send_restoration_message(user_id: UUID) -> None:
    """The member is signed out and expects a deleted account, so the inbox alone would not be read."""
    user = get_row(User, user_id)
    if identifier := user.phone or user.email:
        send_message(identifier, RESTORATION_SUBJECT, RESTORATION_BODY)


def _erase_account(user: User) -> None:
    erase_gift_data(user)
    erase_order_data(user.id)
    erase_payment_methods(user.id)
    close_member_cards(user.id)
    delete_notifications(user.id)
    delete_user_keys(user.id)
    discard_image(user.photo_name)
    user.status = UserStatus.DELETED
    user.role = Role.MEMBER
    user.store_id = None
    user.nickname = ""
    user.phone = user.email = user.photo_name = None
