import io
import unicodedata
import zipfile
from datetime import time

import pytest
from openpyxl import Workbook, load_workbook

from hanjan.api.stores.workbook.files import MAX_FILE_BYTES, MAX_ROW_COUNT, MAX_UNCOMPRESSED_BYTES
from hanjan.api.stores.workbook.reading import read_store_sheet
from hanjan.clock import get_current_time
from hanjan.models.stores import WEEKDAYS, Store
from tests.factories.core import StoreFactory
from tests.support.database import count_rows, list_rows

HEADERS = [
    "매장명",
    "지역",
    "주소",
    "전화번호",
    "위도",
    "경도",
    "오픈",
    "마감",
    "드라이브스루",
    "배달 반경 (m)",
]
MANGWON = [
    "망원점",
    "서울",
    "마포구 망원로 10",
    "02-333-0100",
    37.5556,
    126.9018,
    "07:00",
    "22:00",
    "예",
    2_000,
]
SEOMYEON = ["서면점", "부산", "중앙대로 700", "051-800-0100", 35.155, 129.06, "08:00", "02:00", "아니요", 0]
PREVIEW_PATH = "/admin/stores/import/preview"
IMPORT_PATH = "/admin/stores/import"


def save_workbook(workbook):
    content = io.BytesIO()
    workbook.save(content)
    return content.getvalue()


def create_workbook(*sheets):
    workbook = Workbook(write_only=True)
    for rows in sheets:
        worksheet = workbook.create_sheet()
        for row in rows:
            worksheet.append(row)
    return save_workbook(workbook)


def replace_cell(row, header, value):
    return [value if title == header else cell for title, cell in zip(HEADERS, row, strict=True)]


def read_values(*sheets):
    sheet = read_store_sheet(create_workbook(*sheets))
    assert sheet.errors == []
    return [row.values for row in sheet.rows]


def upload_workbook(client, path, content):
    return client.post(path, data={"file": (io.BytesIO(content), "매장.xlsx")})


def upload_rows(client, path, *rows):
    return upload_workbook(client, path, create_workbook([HEADERS, *rows]))


def list_error_codes(response):
    return [error["code"] for error in response.json["errors"]]


def test_title_row_empty_rows_text_numbers_and_padded_headers_read_as_the_clean_file():
    as_text = [[f" {value} " for value in row] for row in (MANGWON, SEOMYEON)]
    rows = [
        ["2027년 매장 목록"],
        [],
        [f" {header}\n" for header in HEADERS],
        as_text[0],
        [],
        [" "],
        as_text[1],
    ]

    assert read_values(rows) == read_values([HEADERS, MANGWON, SEOMYEON])


def test_english_headers_in_another_order_read_as_the_korean_ones():
    headers = [
        "NAME*",
        "Region",
        "Address",
        "Tel.",
        "lat",
        "lng",
        "Opens",
        "Closes",
        "drive thru",
        "Delivery radius",
    ]

    assert read_values([headers[::-1], MANGWON[::-1]]) == read_values([HEADERS, MANGWON])


@pytest.mark.parametrize(
    ("header", "value"),
    [
        ("매장명", unicodedata.normalize("NFD", "망원점")),
        ("전화번호", 23330100),
        ("오픈", time(7)),
        ("드라이브스루", True),
        ("배달 반경 (m)", "2km"),
    ],
)
def test_cell_as_excel_stores_it_reads_as_the_clean_one(header, value):
    assert read_values([HEADERS, replace_cell(MANGWON, header, value)]) == read_values([HEADERS, MANGWON])


def test_table_is_found_after_a_sheet_of_instructions():
    assert read_values([["작성 방법"], ["매장명"]], [HEADERS, MANGWON]) == read_values([HEADERS, MANGWON])


def test_weekday_columns_override_the_daily_hours():
    [values] = read_values([[*HEADERS, "토요일 오픈", "일 오픈"], [*MANGWON, "24시간", "휴무"]])

    assert [values["hours"][weekday] for weekday in ("fri", "sat", "sun")] == [
        {"open": "07:00", "close": "22:00"},
        {"open": "00:00", "close": "00:00"},
        None,
    ]


def test_preview_writes_nothing(operator_client):
    response = upload_rows(operator_client, PREVIEW_PATH, MANGWON, SEOMYEON)

    assert (response.json["createCount"], count_rows(Store)) == (2, 0)


def test_preview_names_the_fields_that_would_change(operator_client):
    upload_rows(operator_client, IMPORT_PATH, MANGWON)

    response = upload_rows(operator_client, PREVIEW_PATH, replace_cell(MANGWON, "마감", "23:00"))

    assert response.json["changes"] == [
        {"rowNumber": 2, "name": "망원점", "action": "update", "changedFields": ["hours"]}
    ]


def test_preview_names_the_columns_that_it_ignores(operator_client):
    content = create_workbook([[*HEADERS, "비고"], [*MANGWON, "리모델링 예정"]])

    assert upload_workbook(operator_client, PREVIEW_PATH, content).json["ignoredColumns"] == ["비고"]


@pytest.mark.parametrize(
    ("header", "value", "expected_code"),
    [
        ("주소", "", "REQUIRED"),
        ("매장명", "가" * 41, "INVALID_TEXT"),
        ("전화번호", "문의 바람", "INVALID_PHONE"),
        ("위도", "37,5556", "INVALID_NUMBER"),
        ("위도", "126.9018", "OUT_OF_RANGE"),
        ("마감", "밤늦게", "INVALID_TIME"),
        ("드라이브스루", "예정", "INVALID_YES_NO"),
    ],
)
def test_error_names_the_row_column_and_value(operator_client, header, value, expected_code):
    response = upload_rows(operator_client, PREVIEW_PATH, SEOMYEON, [], replace_cell(MANGWON, header, value))

    assert response.json["errors"] == [
        {"rowNumber": 4, "column": header, "code": expected_code, "value": value}
    ]


def test_one_wrong_row_stops_the_whole_import(operator_client):
    response = upload_rows(operator_client, IMPORT_PATH, SEOMYEON, replace_cell(MANGWON, "위도", None))

    assert (response.json["code"], count_rows(Store)) == ("STORE_IMPORT_INVALID", 0)


def test_second_import_creates_no_duplicates(operator_client):
    upload_rows(operator_client, IMPORT_PATH, MANGWON, SEOMYEON)

    response = upload_rows(operator_client, IMPORT_PATH, MANGWON, SEOMYEON)

    assert (response.json["unchangedCount"], count_rows(Store)) == (2, 2)


def test_absent_column_keeps_the_stored_value(operator_client):
    store = StoreFactory(name="망원점", card_excluded=True)

    upload_rows(operator_client, IMPORT_PATH, MANGWON)

    assert (store.address, store.card_excluded) == ("마포구 망원로 10", True)


def test_store_listed_twice_is_an_error(operator_client):
    response = upload_rows(operator_client, PREVIEW_PATH, MANGWON, replace_cell(MANGWON, "매장명", "망원 점"))

    assert list_error_codes(response) == ["DUPLICATE_ROW"]


def test_row_of_an_archived_store_is_an_error(operator_client):
    StoreFactory(name="망원점", archived_at=get_current_time())

    assert list_error_codes(upload_rows(operator_client, PREVIEW_PATH, MANGWON)) == ["STORE_ARCHIVED"]


def test_renaming_to_the_name_of_another_store_is_an_error(operator_client, store):
    StoreFactory(name="망원점")
    content = create_workbook([[*HEADERS, "매장 ID"], [*MANGWON, str(store.id)]])

    assert list_error_codes(upload_workbook(operator_client, PREVIEW_PATH, content)) == ["NAME_IN_USE"]


def test_id_of_no_store_is_an_error(operator_client):
    content = create_workbook([[*HEADERS, "매장 ID"], [*MANGWON, "0" * 32]])

    assert list_error_codes(upload_workbook(operator_client, PREVIEW_PATH, content)) == ["UNKNOWN_ID"]


@pytest.mark.parametrize("language", ["ko", "en"])
def test_export_imports_without_a_change(operator_client, store, language):
    hours = dict.fromkeys(WEEKDAYS) | {"fri": {"open": "07:00", "close": "02:00"}}
    StoreFactory(name="=1+1", hours=hours, open=False, has_drive_thru=False, card_excluded=True)
    content = operator_client.get(f"/admin/stores/export?language={language}").data

    assert upload_workbook(operator_client, IMPORT_PATH, content).json["unchangedCount"] == 2


def test_store_is_renamed_by_editing_the_export(operator_client, store):
    workbook = load_workbook(io.BytesIO(operator_client.get("/admin/stores/export").data))
    workbook.active["A2"] = "새 이름점"

    upload_workbook(operator_client, IMPORT_PATH, save_workbook(workbook))

    assert [store.name for store in list_rows(Store)] == ["새 이름점"]


def test_missing_column_is_named(operator_client):
    response = upload_workbook(operator_client, PREVIEW_PATH, create_workbook([HEADERS[1:], MANGWON[1:]]))

    assert response.json["details"] == {"columns": "매장명 / Name"}


def test_repeated_column_is_refused(operator_client):
    response = upload_workbook(operator_client, PREVIEW_PATH, create_workbook([[*HEADERS, "Name"]]))

    assert response.json["code"] == "WORKBOOK_COLUMN_REPEATED"


@pytest.mark.parametrize(
    "content",
    [b"", "매장명,지역".encode(), create_workbook([HEADERS])[:-40]],
    ids=["empty", "csv", "truncated"],
)
def test_file_that_is_no_workbook_is_refused(operator_client, content):
    assert upload_workbook(operator_client, PREVIEW_PATH, content).json["code"] == "WORKBOOK_UNREADABLE"


def test_file_over_the_size_limit_is_refused(operator_client):
    assert upload_workbook(operator_client, PREVIEW_PATH, bytes(2 * MAX_FILE_BYTES)).status_code == 413


def test_small_file_that_expands_past_the_limit_is_refused(operator_client):
    content = io.BytesIO(create_workbook([HEADERS, MANGWON]))
    with zipfile.ZipFile(content, "a", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("xl/padding.xml", bytes(MAX_UNCOMPRESSED_BYTES))

    assert (
        upload_workbook(operator_client, PREVIEW_PATH, content.getvalue()).json["code"]
        == "WORKBOOK_TOO_LARGE"
    )


def test_sheet_with_too_many_rows_is_refused(operator_client):
    response = upload_rows(operator_client, PREVIEW_PATH, *[[1]] * MAX_ROW_COUNT)

    assert response.json["code"] == "WORKBOOK_TOO_LARGE"
