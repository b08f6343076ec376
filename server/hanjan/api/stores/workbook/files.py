"""Opens an uploaded workbook within size limits."""

from collections.abc import Iterator
from contextlib import closing
from io import BytesIO
from itertools import islice
from typing import Any
from zipfile import ZipFile

from openpyxl import load_workbook

from hanjan.errors.base import ApplicationError
from hanjan.errors.stores import WorkbookTooLargeError, WorkbookUnreadableError

MAX_FILE_BYTES = 2 * 1024 * 1024
MAX_UNCOMPRESSED_BYTES = 12 * 1024 * 1024
MAX_ROW_COUNT = 5_000
MAX_COLUMN_COUNT = 64
MAX_SHEET_COUNT = 10
EXCEL_ROW_LIMIT = 1_048_576

# The row's number in the sheet, and its `MAX_COLUMN_COUNT` values.
NumberedRow = tuple[int, tuple[object, ...]]


def read_sheets(content: bytes) -> list[list[NumberedRow]]:
    """Return the rows that are not empty, for each visible sheet."""
    try:
        _require_uncompressed_size_within_limit(content)
        with closing(load_workbook(BytesIO(content), read_only=True, data_only=True)) as workbook:
            worksheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
            return [_read_rows(worksheet) for worksheet in worksheets[:MAX_SHEET_COUNT]]
    except ApplicationError:
        raise
    except Exception as error:
        # openpyxl has no error class of its own: a damaged part raises whatever its parser does.
        raise WorkbookUnreadableError from error


def _require_uncompressed_size_within_limit(content: bytes) -> None:
    """`zipfile` reads no more than a member's declared size, so the declared sizes bound the work."""
    with ZipFile(BytesIO(content)) as archive:
        if sum(member.file_size for member in archive.infolist()) > MAX_UNCOMPRESSED_BYTES:
            raise WorkbookTooLargeError(MAX_ROW_COUNT)


def _read_rows(worksheet: Any) -> list[NumberedRow]:
    # Some programs declare a smaller range than they fill.
    worksheet.reset_dimensions()
    all_rows = islice(worksheet.iter_rows(max_col=MAX_COLUMN_COUNT, values_only=True), EXCEL_ROW_LIMIT)
    filled_rows: Iterator[NumberedRow] = (
        (number, row) for number, row in enumerate(all_rows, start=1) if row.count(None) < len(row)
    )
    rows = list(islice(filled_rows, MAX_ROW_COUNT + 1))
    if len(rows) > MAX_ROW_COUNT:
        raise WorkbookTooLargeError(MAX_ROW_COUNT)
    return rows
