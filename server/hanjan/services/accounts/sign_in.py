"""Signing in with a code, which is also how a member signs up."""

from dataclasses import dataclass

from hanjan.clock import get_current_time
from hanjan.errors.accounts import DeletionPendingError, NicknameRequiredError
from hanjan.extensions import db
from hanjan.models.accounts import KnownDevice, User, UserSession, UserStatus
from hanjan.models.notifications import NotificationKind
from hanjan.services.accounts.codes import check_code, consume_code
from hanjan.services.accounts.identifiers import find_user, set_identifier
from hanjan.services.accounts.sessions import create_session, revoke_sessions
from hanjan.services.locks import lock_user
from hanjan.services.notifications.sending import notify_user


@dataclass(frozen=True, kw_only=True)
class SignInRequest:
    identifier: str
    code: str
    nickname: str | None = None
    has_accepted_terms: bool = False
    device_id: str | None = None
    device_name: str | None = None


def sign_in_with_code(request: SignInRequest) -> UserSession:
    """A refusal after the code check rolls back, which leaves the code valid."""
    stored_code = check_code(request.identifier, request.code)
    existing_user = find_user(request.identifier)
    user = existing_user and lock_user(existing_user.id)
    consume_code(stored_code)
    if user is None or request.identifier not in (user.phone, user.email):
        user = _sign_up(request)
    elif user.status is not UserStatus.ACTIVE:
        raise DeletionPendingError
    elif not _is_known_device(user, request.device_id):
        notify_user(user.id, NotificationKind.NEW_DEVICE_SIGN_IN, label=request.device_name)
    if request.device_id is not None:
        db.session.merge(KnownDevice(user_id=user.id, device_id=request.device_id))
        revoke_sessions((UserSession.user_id == user.id) & (UserSession.device_id == request.device_id))
    return create_session(user.id, request.device_id, request.device_name)


def create_user(identifier: str, nickname: str) -> User:
    user = User(nickname=nickname)
    db.session.add(user)
    set_identifier(user, identifier)
    return user


def _sign_up(request: SignInRequest) -> User:
    if request.nickname is None or not request.has_accepted_terms:
        raise NicknameRequiredError
    user = create_user(request.identifier, request.nickname)
    user.terms_accepted_at = get_current_time()
    return user


def _is_known_device(user: User, device_id: str | None) -> bool:
    return device_id is not None and db.session.get(KnownDevice, (user.id, device_id)) is not None
