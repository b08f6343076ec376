"""Writing xlsx workbooks whose text stays text: no formula, no rounded digits, no dropped zeros."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from io import BytesIO

from xlsxwriter import Workbook

from hanjan.clock import SEOUL

CellValue = str | int | float | date | datetime | None

# Excel keeps a cell with the format "@" as text when somebody edits it, too.
NUMBER_FORMATS: dict[type, str] = {str: "@", int: "#,##0", date: "yyyy-mm-dd", datetime: "yyyy-mm-dd hh:mm"}


@dataclass(frozen=True)
class SheetColumn:
    header: str
    # In characters; a Hangul syllable takes two.
    width: int = 16


@dataclass(frozen=True)
class Sheet:
    title: str
    columns: Sequence[SheetColumn]
    rows: Iterable[Sequence[CellValue]]


def write_workbook(*sheets: Sheet) -> bytes:
    content = BytesIO()
    # A temporary file would put card PINs on disk.
    with Workbook(content, {"in_memory": True, "remove_timezone": True}) as workbook:
        for sheet in sheets:
            _write_sheet(workbook, sheet)
    return content.getvalue()


def _write_sheet(workbook: Workbook, sheet: Sheet) -> None:
    header_format = workbook.add_format({"bold": True})
    formats = {kind: workbook.add_format({"num_format": code}) for kind, code in NUMBER_FORMATS.items()}
    worksheet = workbook.add_worksheet(sheet.title)
    worksheet.freeze_panes("A2")
    for column_index, column in enumerate(sheet.columns):
        worksheet.set_column(column_index, column_index, column.width)
        worksheet.write_string(0, column_index, column.header, header_format)
    for row_index, row in enumerate(sheet.rows, start=1):
        for column_index, value in enumerate(row):
            # `write` would store a string such as "=1+1" as a formula.
            write_cell = worksheet.write_string if isinstance(value, str) else worksheet.write
            # A cell has no time zone.
            local_value = value.astimezone(SEOUL) if isinstance(value, datetime) else value
            write_cell(row_index, column_index, local_value, formats.get(type(value)))
