"""Finds the header row of a workbook and turns the rows under it into validated store values."""

from dataclasses import dataclass
from uuid import UUID

from marshmallow import ValidationError

from hanjan.api.stores.admin_schemas import StoreRequestSchema
from hanjan.api.stores.workbook import cells
from hanjan.api.stores.workbook.columns import (
    COLUMNS_BY_HEADER_KEY,
    DAILY_COLUMNS,
    ID_COLUMN,
    REQUIRED_COLUMNS,
    STORE_COLUMNS,
    TIME_COLUMNS,
    WEEKDAY_COLUMNS,
    Column,
    get_header_key,
)
from hanjan.api.stores.workbook.files import NumberedRow, read_sheets
from hanjan.errors.stores import WorkbookColumnRepeatedError, WorkbookColumnsMissingError
from hanjan.services.stores.importing import RowError, RowErrorCode, StoreRow, StoreSheet

MAX_TITLE_ROW_COUNT = 20
MAX_REPORTED_VALUE_LENGTH = 60
STORE_FIELDS = StoreRequestSchema().fields


@dataclass(frozen=True)
class Header:
    titles: list[str]
    indexes: dict[Column, int]

    def get_title(self, column: Column) -> str:
        return self.titles[self.indexes[column]] if column in self.indexes else column.get_header("ko")


class RowReader:
    """Reads one row and collects an error for each cell that is wrong."""

    def __init__(self, header: Header, row: NumberedRow) -> None:
        self.header = header
        self.row_number, values = row
        self.cells = {
            column: values[index]
            for column, index in header.indexes.items()
            if not cells.is_blank(values[index])
        }
        self.errors: dict[Column, RowError] = {}

    def read_row(self) -> StoreRow:
        store_id = self._read_cell(ID_COLUMN) if ID_COLUMN in self.cells else None
        values = {
            column.key: self._read_cell(column) for column in STORE_COLUMNS if column in self.header.indexes
        }
        values["hours"] = {weekday: self._read_hours(*pair) for weekday, pair in WEEKDAY_COLUMNS.items()}
        return StoreRow(self.row_number, store_id if isinstance(store_id, UUID) else None, values)

    def _read_hours(self, opening: Column, closing: Column) -> dict[str, object] | None:
        has_daily_columns = DAILY_COLUMNS[0] in self.header.indexes
        if has_daily_columns and opening not in self.cells and closing not in self.cells:
            opening, closing = DAILY_COLUMNS
        keyword = cells.get_keyword(self.cells.get(opening))
        if keyword in cells.CLOSED_WORDS:
            return None
        if keyword in cells.ALL_DAY_WORDS:
            return {"open": cells.MIDNIGHT, "close": cells.MIDNIGHT}
        return {"open": self._read_cell(opening), "close": self._read_cell(closing)}

    def _read_cell(self, column: Column) -> object:
        if column not in self.cells:
            if column.blank_value is None:
                self._add_error(column, RowErrorCode.REQUIRED)
            return column.blank_value
        try:
            value = column.parse(self.cells[column])
            return STORE_FIELDS[column.key].deserialize(value) if column in STORE_COLUMNS else value
        except ValidationError:
            is_number = column.error_code is RowErrorCode.INVALID_NUMBER
            self._add_error(column, RowErrorCode.OUT_OF_RANGE if is_number else column.error_code)
        except ValueError:
            self._add_error(column, column.error_code)
        return None

    def _add_error(self, column: Column, code: RowErrorCode) -> None:
        value = cells.parse_text(self.cells.get(column))[:MAX_REPORTED_VALUE_LENGTH]
        self.errors[column] = RowError(self.row_number, self.header.get_title(column), code, value)


def read_store_sheet(content: bytes) -> StoreSheet:
    header_row, *data_rows = _find_table(read_sheets(content))
    header = _read_header(header_row)
    rows, errors = [], list[RowError]()
    for data_row in data_rows:
        reader = RowReader(header, data_row)
        # A table pasted under another repeats the header.
        if not reader.cells or data_row[1] == header_row[1]:
            continue
        row = reader.read_row()
        errors.extend(reader.errors.values())
        if not reader.errors:
            rows.append(row)
    used_indexes = set(header.indexes.values())
    ignored_titles = [
        title for index, title in enumerate(header.titles) if title and index not in used_indexes
    ]
    return StoreSheet(rows, errors, ignored_titles)


def _find_table(sheets: list[list[NumberedRow]]) -> list[NumberedRow]:
    """Return the rows from the one that names the most columns, in whichever sheet it is."""
    tables = [rows[index:] for rows in sheets for index in range(min(len(rows), MAX_TITLE_ROW_COUNT))]
    return max(tables, key=lambda table: _count_known_headers(table[0]), default=[(1, ())])


def _count_known_headers(row: NumberedRow) -> int:
    return sum(get_header_key(value) in COLUMNS_BY_HEADER_KEY for value in row[1])


def _read_header(row: NumberedRow) -> Header:
    titles = [cells.parse_text(value)[:MAX_REPORTED_VALUE_LENGTH] for value in row[1]]
    indexes: dict[Column, int] = {}
    for index, title in enumerate(titles):
        column = COLUMNS_BY_HEADER_KEY.get(get_header_key(title))
        if column in indexes:
            raise WorkbookColumnRepeatedError(title)
        if column:
            indexes[column] = index
    time_columns = TIME_COLUMNS if indexes.keys() >= set(TIME_COLUMNS) else DAILY_COLUMNS
    if missing_columns := [column for column in (*REQUIRED_COLUMNS, *time_columns) if column not in indexes]:
        raise WorkbookColumnsMissingError(
            [f"{column.get_header('ko')} / {column.get_header('en')}" for column in missing_columns]
        )
    return Header(titles, indexes)
