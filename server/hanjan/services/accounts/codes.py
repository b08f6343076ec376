"""One-time codes that prove control of a phone number or an e-mail address."""

import logging
from datetime import timedelta
from enum import StrEnum

from sqlalchemy import delete, select

from hanjan.clock import get_current_time
from hanjan.errors.accounts import CodeDeliveryError, InvalidCodeError
from hanjan.extensions import db
from hanjan.gateways.protocols import GatewayUnavailableError
from hanjan.models.accounts import VerificationCode
from hanjan.services.accounts.messages import send_message
from hanjan.services.credentials import generate_digits, hash_credential, is_credential_valid
from hanjan.services.failed_attempts import FailureLimit, limit_failures

logger = logging.getLogger(__name__)

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=5)
MAX_WRONG_ATTEMPTS_PER_CODE = 5
MAX_FAILURES_PER_HOUR = 10


class Language(StrEnum):
    KOREAN = "ko"
    ENGLISH = "en"


SUBJECTS = {Language.KOREAN: "한잔 인증번호", Language.ENGLISH: "Your Hanjan code"}
# Each fits one Korean SMS of 90 bytes.
BODY_TEMPLATES = {
    Language.KOREAN: "[한잔] 인증번호는 {code}입니다. 5분 안에 입력하고, 누구에게도 알려 주지 마세요.",
    Language.ENGLISH: "[Hanjan] Your code is {code}. It expires in 5 minutes. Never share it.",
}


def send_code(identifier: str, language: Language) -> None:
    """Commit a new code in place of any earlier one, then send it with no database connection held."""
    code = generate_digits(CODE_LENGTH)
    identifier_hash = hash_credential(identifier)
    db.session.execute(delete(VerificationCode).where(VerificationCode.identifier_hash == identifier_hash))
    db.session.add(
        VerificationCode(
            identifier_hash=identifier_hash,
            code_hash=hash_credential(f"{identifier}:{code}"),
            expires_at=get_current_time() + CODE_LIFETIME,
        )
    )
    db.session.commit()
    try:
        send_message(identifier, SUBJECTS[language], BODY_TEMPLATES[language].format(code=code))
    except GatewayUnavailableError as error:
        logger.exception("A verification code could not be sent.")
        raise CodeDeliveryError from error


def check_code(identifier: str, code: str, *, field_name: str = "code") -> VerificationCode:
    """Return the matching code, which stays valid until `consume_code`. Commits a failure."""
    with limit_failures(FailureLimit(f"code:{identifier}", MAX_FAILURES_PER_HOUR, timedelta(hours=1))):
        stored_code = _lock_live_code(identifier)
        if stored_code is None:
            raise InvalidCodeError(field_name)
        if not is_credential_valid(f"{identifier}:{code}", stored_code.code_hash):
            stored_code.wrong_attempt_count += 1
            db.session.commit()
            raise InvalidCodeError(field_name)
    return stored_code


def consume_code(stored_code: VerificationCode, *, field_name: str = "code") -> None:
    """Use up a checked code, unless a concurrent request has. A rollback restores it."""
    deleted_id = db.session.scalar(
        delete(VerificationCode).where(VerificationCode.id == stored_code.id).returning(VerificationCode.id)
    )
    if deleted_id is None:
        raise InvalidCodeError(field_name)


def purge_expired_codes() -> None:
    db.session.execute(delete(VerificationCode).where(VerificationCode.expires_at <= get_current_time()))


def _lock_live_code(identifier: str) -> VerificationCode | None:
    return db.session.scalar(
        select(VerificationCode)
        .where(
            VerificationCode.identifier_hash == hash_credential(identifier),
            VerificationCode.expires_at > get_current_time(),
            VerificationCode.wrong_attempt_count < MAX_WRONG_ATTEMPTS_PER_CODE,
        )
        .with_for_update()
        .execution_options(populate_existing=True)
    )
