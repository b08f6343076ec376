import re
import secrets
import string

from hanjan.config import get_config
from hanjan.errors.common import NotFoundError
from hanjan.models.gifts import Gift

CLAIM_CODE_LENGTH = 21
# No punctuation, because messaging apps cut it from the end of a link.
CLAIM_CODE_ALPHABET = string.ascii_letters + string.digits
CLAIM_CODE_PATTERN = re.compile(f"[{CLAIM_CODE_ALPHABET}]{{{CLAIM_CODE_LENGTH}}}")


def generate_claim_code() -> str:
    return "".join(secrets.choice(CLAIM_CODE_ALPHABET) for _ in range(CLAIM_CODE_LENGTH))


def require_claim_code_format(claim_code: str) -> None:
    if not CLAIM_CODE_PATTERN.fullmatch(claim_code):
        raise NotFoundError(Gift.__name__)


def get_claim_url(claim_code: str) -> str:
    return f"{get_config().public_url.rstrip('/')}/g/{claim_code}"
