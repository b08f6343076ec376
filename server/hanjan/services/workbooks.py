"""Writing xlsx workbooks whose text stays text: no formula, no rounded digits, no dropped zeros."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from io import BytesIO

from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.worksheet import Worksheet

from hanjan.clock import SEOUL

CellValue = str | int | float | date | datetime | None

HEADER_FONT = Font(bold=True)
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
    workbook = Workbook(write_only=True)
    for sheet in sheets:
        _write_sheet(workbook.create_sheet(sheet.title), sheet)
    content = BytesIO()
    workbook.save(content)
    return content.getvalue()


def _write_sheet(worksheet: Worksheet, sheet: Sheet) -> None:
    worksheet.freeze_panes = "A2"
    for column_number, column in enumerate(sheet.columns, start=1):
        worksheet.column_dimensions[get_column_letter(column_number)].width = column.width
    header_cells = [_create_cell(worksheet, column.header) for column in sheet.columns]
    for cell in header_cells:
        cell.font = HEADER_FONT
    worksheet.append(header_cells)
    for row in sheet.rows:
        worksheet.append([_create_cell(worksheet, value) for value in row])


def _create_cell(worksheet: Worksheet, value: CellValue) -> Cell:
    if isinstance(value, datetime):
        # A cell has no time zone.
        value = value.astimezone(SEOUL).replace(tzinfo=None)
    cell = WriteOnlyCell(worksheet)
    cell.value = value
    if isinstance(value, str):
        # openpyxl would store a string that starts with "=" as a formula.
        cell.data_type = "s"
    cell.number_format = NUMBER_FORMATS.get(type(value), "General")
    return cell
