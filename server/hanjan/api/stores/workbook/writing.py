from collections.abc import Iterable

from hanjan.api.stores.workbook.columns import ID_COLUMN, STORE_COLUMNS, TIME_COLUMNS
from hanjan.models.stores import WEEKDAYS, Store
from hanjan.services.workbooks import CellValue, Sheet, SheetColumn, write_workbook

WORDS = {
    "ko": {"title": "매장", "yes": "예", "no": "아니요", "closed": "휴무"},
    "en": {"title": "Stores", "yes": "Yes", "no": "No", "closed": "Closed"},
}


def write_store_workbook(stores: Iterable[Store], language: str) -> bytes:
    """With no stores, the workbook is a template to fill in."""
    words = WORDS[language]
    columns = [
        SheetColumn(column.get_header(language), column.width)
        for column in (*STORE_COLUMNS, *TIME_COLUMNS, ID_COLUMN)
    ]
    return write_workbook(Sheet(words["title"], columns, (_create_row(store, words) for store in stores)))


def _create_row(store: Store, words: dict[str, str]) -> list[CellValue]:
    row: list[CellValue] = []
    for column in STORE_COLUMNS:
        value = getattr(store, column.key)
        row.append(words["yes" if value else "no"] if isinstance(value, bool) else value)
    for weekday in WEEKDAYS:
        hours = store.hours[weekday]
        row.extend((hours["open"], hours["close"]) if hours else (words["closed"], None))
    return [*row, str(store.id)]
