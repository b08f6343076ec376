import redis

from hanjan.config import Config


def delete_redis_keys(config: Config) -> None:
    """Delete the queues and rate-limit counters of `config`, and nothing else in that Redis."""
    prefix = config.redis_key_prefix
    with redis.Redis.from_url(config.rate_limit_storage_url) as client:
        for pattern in (f"{prefix}:*", f"LIMITS:LIMITER/{prefix}/*"):
            for key in client.scan_iter(pattern, count=10_000):
                client.delete(key)
