"""The stores workbook: its columns, and reading and writing its rows."""
