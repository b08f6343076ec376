import re
from collections.abc import Callable
from dataclasses import dataclass

from hanjan.api.stores.workbook import cells
from hanjan.models.stores import DEFAULT_PREPARATION_SECONDS, WEEKDAYS
from hanjan.services.stores.importing import RowErrorCode


@dataclass(frozen=True, eq=False)
class Column:
    # The `Store` attribute, for the columns that have one.
    key: str
    # The export's Korean and English header, then other accepted spellings.
    headers: tuple[str, ...]
    parse: Callable[[object], object]
    error_code: RowErrorCode
    width: int = 14
    # What an empty cell means; None if it must be filled in.
    blank_value: object = None

    def get_header(self, language: str) -> str:
        return self.headers[0 if language == "ko" else 1]


def define_text_column(key: str, *headers: str, width: int) -> Column:
    return Column(key, headers, cells.parse_text, RowErrorCode.INVALID_TEXT, width)


def define_yes_no_column(key: str, *headers: str, blank_value: bool) -> Column:
    return Column(key, headers, cells.parse_yes_no, RowErrorCode.INVALID_YES_NO, blank_value=blank_value)


def define_time_columns(korean_days: tuple[str, ...], english_days: tuple[str, ...]) -> tuple[Column, Column]:
    """Return the opening and the closing column, named by any spelling of the day and of the event."""

    def define_column(key: str, korean_words: tuple[str, ...], english_words: tuple[str, ...]) -> Column:
        korean_headers = [f"{day} {word}" for day in korean_days for word in korean_words]
        english_headers = [f"{day} {word}" for day in english_days for word in english_words]
        headers = (korean_headers[0], english_headers[0], *korean_headers[1:], *english_headers[1:])
        return Column(key, headers, cells.parse_clock_time, RowErrorCode.INVALID_TIME, width=10)

    return (
        define_column("opens", ("오픈", "오픈 시간", "시작", "개점"), ("opens", "open time", "opening time")),
        define_column(
            "closes", ("마감", "마감 시간", "종료", "폐점"), ("closes", "close time", "closing time")
        ),
    )


ID_COLUMN = Column("id", ("매장 ID", "Store ID", "ID"), cells.parse_id, RowErrorCode.UNKNOWN_ID, width=38)
REQUIRED_COLUMNS = (
    define_text_column("name", "매장명", "Name", "매장 이름", "이름", "지점명", "Store name", width=26),
    define_text_column("region", "지역", "Region", "시도", width=10),
    define_text_column("address", "주소", "Address", "도로명 주소", "매장 주소", width=44),
    Column(
        "phone",
        ("전화번호", "Phone", "전화", "연락처", "Phone number", "Tel"),
        cells.parse_text,
        RowErrorCode.INVALID_PHONE,
        width=16,
    ),
    Column("lat", ("위도", "Latitude", "Lat"), cells.parse_number, RowErrorCode.INVALID_NUMBER),
    Column("lng", ("경도", "Longitude", "Lng", "Lon"), cells.parse_number, RowErrorCode.INVALID_NUMBER),
)
OPTIONAL_COLUMNS = (
    define_yes_no_column(
        "has_drive_thru", "드라이브스루", "Drive-through", "Drive-thru", "DT", blank_value=False
    ),
    Column(
        "delivery_radius_m",
        ("배달 반경 (m)", "Delivery radius (m)", "배달 반경", "Delivery radius"),
        cells.parse_metres,
        RowErrorCode.INVALID_NUMBER,
        width=18,
        blank_value=0,
    ),
    define_yes_no_column("card_excluded", "카드 사용 불가", "Card excluded", "카드 제외", blank_value=False),
    define_yes_no_column("open", "운영 중", "In business", "영업 중", "운영 여부", blank_value=True),
    Column(
        "preparation_seconds_per_unit",
        ("개당 준비 시간 (초)", "Preparation time (s)", "준비 시간 (초)", "준비 시간", "Preparation time"),
        cells.parse_seconds,
        RowErrorCode.INVALID_NUMBER,
        width=20,
        blank_value=DEFAULT_PREPARATION_SECONDS,
    ),
)
STORE_COLUMNS = (*REQUIRED_COLUMNS, *OPTIONAL_COLUMNS)

ENGLISH_WEEKDAYS = ("Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday")
WEEKDAY_COLUMNS = {
    weekday: define_time_columns((korean_day, f"{korean_day}요일"), (english_day[:3], english_day))
    for weekday, korean_day, english_day in zip(WEEKDAYS, "월화수목금토일", ENGLISH_WEEKDAYS, strict=True)
}
# Applies to each weekday whose own cells are empty or absent.
DAILY_COLUMNS = define_time_columns(("매일", "", "영업"), ("Daily", ""))
TIME_COLUMNS = tuple(column for pair in WEEKDAY_COLUMNS.values() for column in pair)


def get_header_key(header: object) -> str:
    """Ignore spacing, case and punctuation, and a mark such as "*" or "(필수)"."""
    return re.sub(r"\((필수|선택|required|optional)\)|[\W_]", "", cells.get_keyword(header))


COLUMNS_BY_HEADER_KEY = {
    get_header_key(header): column
    for column in (ID_COLUMN, *STORE_COLUMNS, *TIME_COLUMNS, *DAILY_COLUMNS)
    for header in column.headers
}
