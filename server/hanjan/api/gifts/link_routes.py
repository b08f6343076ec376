"""The gift link: the files that let a phone open it in the app, and its page for a browser."""

from http import HTTPStatus

from flask import Response, jsonify, make_response, render_template, request

from hanjan.api.common.access import allow_anonymous
from hanjan.api.common.blueprint import Blueprint
from hanjan.config import get_config
from hanjan.services.gifts.claim_codes import require_claim_code_format

blueprint = Blueprint("gift_links", __name__)

# These match `scheme` and `android.package` in the app's Expo configuration.
APP_SCHEME = "hanjan"
ANDROID_PACKAGE = "kr.hanjan.app"

PAGE_TEXTS = {
    "ko": {
        "title": "한잔 선물이 도착했어요",
        "instruction": "이 링크를 받은 휴대폰 번호로 로그인하면 선물을 받을 수 있어요.",
        "action": "한잔 앱에서 열기",
        "install_hint": "앱이 없다면 App Store나 Google Play에서 ‘한잔’을 설치해 주세요. "
        "가입하면 홈에서 선물이 기다리고 있어요.",
    },
    "en": {
        "title": "A Hanjan gift has arrived",
        "instruction": "Sign in with the phone number that received this link to accept it.",
        "action": "Open in the Hanjan app",
        "install_hint": "No app yet? Install Hanjan from the App Store or Google Play. "
        "After you sign up, the gift waits for you on Home.",
    },
}
PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'; img-src data:",
    "Referrer-Policy": "no-referrer",
    "Vary": "Accept-Language",
}


@blueprint.get("/g/<claim_code>")
@allow_anonymous
@blueprint.response(HTTPStatus.OK, {"type": "string"}, content_type="text/html")
def get_gift_link_page(claim_code: str) -> Response:
    """Show the page that opens a gift in the app. It reads no gift, so it reveals nothing about one."""
    require_claim_code_format(claim_code)
    language = request.accept_languages.best_match(PAGE_TEXTS, default="ko")
    page = render_template(
        "gift_link.html",
        language=language,
        text=PAGE_TEXTS[language],
        app_url=f"{APP_SCHEME}://g/{claim_code}",
    )
    return make_response(page, PAGE_HEADERS)


@blueprint.get("/.well-known/apple-app-site-association")
@allow_anonymous
@blueprint.response(HTTPStatus.OK, {"type": "object"})
def get_ios_app_links() -> Response:
    """List the iOS app that opens gift links, if one is configured."""
    app_id = get_config().ios_app_id
    details = [{"appIDs": [app_id], "components": [{"/": "/g/*"}]}] if app_id else []
    return jsonify(applinks={"details": details})


@blueprint.get("/.well-known/assetlinks.json")
@allow_anonymous
@blueprint.response(HTTPStatus.OK, {"type": "array", "items": {"type": "object"}})
def get_android_app_links() -> Response:
    """List the Android app that opens gift links, if one is configured."""
    fingerprint = get_config().android_certificate_fingerprint
    target = {
        "namespace": "android_app",
        "package_name": ANDROID_PACKAGE,
        "sha256_cert_fingerprints": [fingerprint],
    }
    statement = {"relation": ["delegate_permission/common.handle_all_urls"], "target": target}
    return jsonify([statement] if fingerprint else [])
