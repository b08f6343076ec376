import time


def wait_until(get_result, *, timeout_seconds=90, interval_seconds=0.1):
    """Poll `get_result` until it returns a true value, and return that value."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"The condition was not met in {timeout_seconds} seconds."
        time.sleep(interval_seconds)
    return result
