"""Limits on code requests. They are counted in Redis, so all server processes share them."""

import logging
import math
import time

from limits import RateLimitItemPerDay, RateLimitItemPerHour, RateLimitItemPerSecond

from hanjan.clock import get_current_date
from hanjan.config import get_config
from hanjan.errors.accounts import SmsBudgetExhaustedError
from hanjan.errors.common import RateLimitedError
from hanjan.extensions import limiter
from hanjan.services.accounts.messages import is_email_address
from hanjan.services.credentials import hash_credential

logger = logging.getLogger(__name__)

IDENTIFIER_LIMITS = (RateLimitItemPerSecond(1, multiples=30), RateLimitItemPerHour(5))
# Wide, because a mobile carrier puts many members behind one address.
ADDRESS_LIMIT = "600 per hour"


def count_code_request(identifier: str) -> int:
    """Count a request against the identifier's limits, and return the seconds until the next is allowed.

    The key is the normalized identifier, which a route decorator would run too early to know.
    """
    key = (get_config().redis_key_prefix, "code", hash_credential(identifier))
    if not all(limiter.limiter.hit(limit, *key) for limit in IDENTIFIER_LIMITS):
        raise RateLimitedError(_get_wait_seconds(key))
    if not is_email_address(identifier):
        _spend_sms_budget()
    return _get_wait_seconds(key)


def _get_wait_seconds(key: tuple[str, ...]) -> int:
    windows = (limiter.limiter.get_window_stats(limit, *key) for limit in IDENTIFIER_LIMITS)
    reset_time = max((window.reset_time for window in windows if not window.remaining), default=0)
    return max(1, math.ceil(reset_time - time.time()))


def _spend_sms_budget() -> None:
    config = get_config()
    budget = RateLimitItemPerDay(config.daily_sms_budget)
    if not limiter.limiter.hit(budget, config.redis_key_prefix, "sms", get_current_date().isoformat()):
        logger.error("The daily SMS budget of %d messages is exhausted.", config.daily_sms_budget)
        raise SmsBudgetExhaustedError
