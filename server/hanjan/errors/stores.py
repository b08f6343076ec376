from datetime import datetime
from http import HTTPStatus

from hanjan.errors.base import ApplicationError


class StoreClosedError(ApplicationError):
    code = "STORE_CLOSED"

    def __init__(self, paused_until: datetime | None = None) -> None:
        super().__init__(
            "The store is closed, outside its hours or paused.",
            paused_until=paused_until and paused_until.isoformat(),
        )


class OutOfDeliveryRangeError(ApplicationError):
    code = "OUT_OF_DELIVERY_RANGE"

    def __init__(self, distance_m: int, delivery_radius_m: int) -> None:
        super().__init__(
            f"The address is {distance_m} m from the store, whose delivery radius is {delivery_radius_m} m.",
            distance_m=distance_m,
            delivery_radius_m=delivery_radius_m,
        )


class StoreNameInUseError(ApplicationError):
    code = "STORE_NAME_IN_USE"

    def __init__(self) -> None:
        super().__init__("Another store, possibly an archived one, has this name.")


class WorkbookUnreadableError(ApplicationError):
    code = "WORKBOOK_UNREADABLE"
    status = HTTPStatus.UNPROCESSABLE_ENTITY

    def __init__(self) -> None:
        super().__init__("The file is not an xlsx workbook, or it is damaged or protected by a password.")


class WorkbookTooLargeError(ApplicationError):
    code = "WORKBOOK_TOO_LARGE"
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE

    def __init__(self, max_row_count: int) -> None:
        super().__init__(
            f"The workbook has more than {max_row_count} rows, or its uncompressed size exceeds the limit.",
            max_row_count=max_row_count,
        )


class WorkbookColumnsMissingError(ApplicationError):
    code = "WORKBOOK_COLUMNS_MISSING"
    status = HTTPStatus.UNPROCESSABLE_ENTITY

    def __init__(self, headers: list[str]) -> None:
        super().__init__(f"No header row has the columns: {', '.join(headers)}.", columns=", ".join(headers))


class WorkbookColumnRepeatedError(ApplicationError):
    code = "WORKBOOK_COLUMN_REPEATED"
    status = HTTPStatus.UNPROCESSABLE_ENTITY

    def __init__(self, header: str) -> None:
        super().__init__(f"The column {header!r} repeats an earlier column.", column=header)


class StoreImportInvalidError(ApplicationError):
    code = "STORE_IMPORT_INVALID"

    def __init__(self, error_count: int) -> None:
        super().__init__(
            f"Nothing was imported: the preview lists {error_count} errors.", error_count=error_count
        )
