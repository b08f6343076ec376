import re
from datetime import timedelta

RESEND_INTERVAL = timedelta(seconds=31)


def read_latest_code(outbox, identifier):
    return re.search(r"\d{6}", outbox.list_messages(identifier)[0].body)[0]


def create_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"
