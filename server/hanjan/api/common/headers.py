from flask import Response

# A route that sets one of these itself, such as a cacheable list or an HTML page, keeps its value.
DEFAULT_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
    "Strict-Transport-Security": "max-age=31536000",
    "X-Content-Type-Options": "nosniff",
}


def add_default_headers(response: Response) -> Response:
    present_names = set(response.headers.keys())
    response.headers.extend(header for header in DEFAULT_HEADERS.items() if header[0] not in present_names)
    return response
