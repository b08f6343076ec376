from datetime import UTC, datetime
from io import BytesIO

import pytest
from openpyxl import load_workbook

from hanjan.services.workbooks import Sheet, SheetColumn, write_workbook


def write_and_read_cell(value):
    content = write_workbook(Sheet("시트", [SheetColumn("값")], [[value]]))
    return load_workbook(BytesIO(content))["시트"]["A2"]


@pytest.mark.parametrize(
    "text", ["=1+1", "{=1+1}", "<r><t>A</t></r>", "_x0041_", "#N/A", "00012345", "8812345678901234"]
)
def test_text_stays_text(text):
    cell = write_and_read_cell(text)

    assert (cell.value, cell.data_type, cell.number_format) == (text, "s", "@")


def test_amount_stays_a_number():
    assert write_and_read_cell(-4_500).value == -4_500


def test_time_is_written_in_seoul_time():
    cell = write_and_read_cell(datetime(2027, 1, 9, 15, 30, tzinfo=UTC))

    assert cell.value.isoformat() == "2027-01-10T00:30:00"
