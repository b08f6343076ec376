from dataclasses import replace

import pytest


def test_link_page_opens_the_app(buy_gift, anonymous_client):
    claim_code = buy_gift().json["claimCode"]

    assert f'href="hanjan://g/{claim_code}"' in anonymous_client.get(f"/g/{claim_code}").text


def test_link_page_reveals_nothing_about_the_gift(buy_gift, anonymous_client):
    claim_code, unknown_code = buy_gift().json["claimCode"], "A" * 21

    page = anonymous_client.get(f"/g/{claim_code}").text

    assert page.replace(claim_code, unknown_code) == anonymous_client.get(f"/g/{unknown_code}").text


@pytest.mark.parametrize(("header", "expected_language"), [("en-US,en;q=0.9", "en"), ("ja", "ko")])
def test_link_page_follows_the_browsers_language(anonymous_client, header, expected_language):
    page = anonymous_client.get(f"/g/{'A' * 21}", headers={"Accept-Language": header}).text

    assert f'<html lang="{expected_language}">' in page


def test_ios_app_links_name_the_configured_app(app, config, anonymous_client, monkeypatch):
    monkeypatch.setitem(app.extensions, "config", replace(config, ios_app_id="TEAM.kr.hanjan.app"))

    [details] = anonymous_client.get("/.well-known/apple-app-site-association").json["applinks"]["details"]

    assert details == {"appIDs": ["TEAM.kr.hanjan.app"], "components": [{"/": "/g/*"}]}


def test_android_app_links_name_the_configured_certificate(app, config, anonymous_client, monkeypatch):
    monkeypatch.setitem(app.extensions, "config", replace(config, android_certificate_fingerprint="AB:CD"))

    [statement] = anonymous_client.get("/.well-known/assetlinks.json").json

    assert statement["target"]["sha256_cert_fingerprints"] == ["AB:CD"]
