from http import HTTPStatus

REPORT = {"name": "TypeError", "message": "undefined is not a function"}


def test_report_is_logged_without_personal_data(anonymous_client, caplog):
    anonymous_client.post("/client-errors", REPORT | {"message": "No card for 010-1234-5678"})

    assert caplog.records[-1].client_error == REPORT | {"message": "No card for [redacted]"}


def test_long_stack_is_cut_and_not_refused(anonymous_client, caplog):
    anonymous_client.post("/client-errors", REPORT | {"stack": "at render\n" * 5_000})

    assert len(caplog.records[-1].client_error["stack"]) == 8_000


def test_one_address_is_limited_to_20_reports_a_minute(anonymous_client):
    status_codes = [anonymous_client.post("/client-errors", REPORT).status_code for _ in range(21)]

    assert status_codes == [HTTPStatus.NO_CONTENT] * 20 + [HTTPStatus.TOO_MANY_REQUESTS]
