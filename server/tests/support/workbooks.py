from io import BytesIO

from openpyxl import load_workbook


def read_sheet(response, title):
    """Return the rows of a downloaded workbook's sheet, each keyed by the header row."""
    headers, *rows = load_workbook(BytesIO(response.data))[title].values
    return [dict(zip(headers, row, strict=True)) for row in rows]
