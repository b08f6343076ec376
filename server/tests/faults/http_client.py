import time
from itertools import cycle
from uuid import uuid4

import requests

RETRY_TIMEOUT_SECONDS = 240


class RetryingClient:
    """Repeats a request, with its key, on the next server until it gets a final answer."""

    def __init__(self, server_urls):
        self.server_urls = cycle(server_urls)
        self.session = requests.Session()
        self.retry_count = 0

    def post(self, token, path, body=None):
        headers = {"Authorization": f"Bearer {token}", "Idempotency-Key": uuid4().hex}
        deadline = time.monotonic() + RETRY_TIMEOUT_SECONDS
        while time.monotonic() < deadline:
            try:
                response = self.session.post(
                    next(self.server_urls) + path, json=body, headers=headers, timeout=30
                )
            except requests.RequestException:
                response = None
            if response is not None and is_final(response):
                assert response.status_code in (200, 201, 409), (path, body, response.text)
                return response.json() if response.ok else None
            self.retry_count += 1
            time.sleep(0.5)
        raise TimeoutError(f"POST {path} got no final answer in {RETRY_TIMEOUT_SECONDS} seconds.")


def is_final(response):
    return response.status_code != 503 and response.json().get("code") != "REQUEST_IN_PROGRESS"
