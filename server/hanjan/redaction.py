"""Removes personal data and credentials from text that goes to the log."""

import re

# The first alternative that matches wins, so a UUID is kept although it can look like a number.
SENSITIVE_TEXT = re.compile(
    r"""
    (?P<uuid>\b[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}\b)
    | (?<=DETAIL:).+                                     # PostgreSQL's copy of a row's values
    | eyJ[\w.-]+                                         # access token
    | [\w.+-]{1,64}(?:@|%40)[\w-]+(?:\.[\w-]+)+          # e-mail address
    | (?:(?<=/g/)|(?<=/gifts/))[A-Za-z0-9]{21}\b         # gift claim code
    | (?<=://)[^\s/@]{1,200}(?=@)                        # user and password of a URL
    | \b[0-9a-f]{64}\b                                   # PIN digest
    | \+?\d{2,4}(?:[ .-]\d{3,4}){2,3}                    # phone or card number in groups
    | (?<!\d[:.])(?<!\d)\+?\d{6,}                        # code, PIN or number, but no column or fraction
    """,
    re.VERBOSE | re.ASCII,
)


def redact_text(text: str) -> str:
    return SENSITIVE_TEXT.sub(lambda match: match["uuid"] or "[redacted]", text)
