from functools import partialmethod
from uuid import uuid4

import requests

from tests.support.codes import read_latest_code


class HttpClient:
    """Calls a running server, and returns the JSON body of a successful answer."""

    def __init__(self, base_url, access_token=None):
        self.base_url = base_url
        self.access_token = access_token

    def send_request(self, method, path, body=None):
        headers = {"Authorization": f"Bearer {self.access_token}", "Idempotency-Key": uuid4().hex}
        response = requests.request(method, self.base_url + path, json=body, headers=headers, timeout=60)
        assert response.ok, response.text
        return response.json() if response.content else None

    get = partialmethod(send_request, "GET")
    post = partialmethod(send_request, "POST")
    put = partialmethod(send_request, "PUT")


def sign_in_over_http(base_url, gateway, phone):
    """Sign in or sign up with the code that `gateway` receives."""
    client = HttpClient(base_url)
    client.post("/auth/code", {"identifier": phone})
    code = read_latest_code(gateway.outbox, phone)
    body = {"identifier": phone, "code": code, "nickname": "새회원", "hasAcceptedTerms": True}
    return HttpClient(base_url, client.post("/auth/verify", body)["accessToken"])
