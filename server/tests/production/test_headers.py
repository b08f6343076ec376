import pytest


@pytest.mark.parametrize("path", ["/me", "/cards", "/home", "/missing"])
def test_personal_and_error_responses_are_not_stored(member_client, path):
    assert member_client.get(path).headers.getlist("Cache-Control") == ["no-store"]


def test_responses_cannot_be_sniffed_or_framed(anonymous_client):
    headers = anonymous_client.get("/health").headers

    assert headers["X-Content-Type-Options"] == "nosniff"
    assert "frame-ancestors 'none'" in headers["Content-Security-Policy"]


def test_route_keeps_its_own_content_security_policy(anonymous_client):
    [policy] = anonymous_client.get(f"/g/{'a' * 21}").headers.getlist("Content-Security-Policy")

    assert "style-src" in policy
