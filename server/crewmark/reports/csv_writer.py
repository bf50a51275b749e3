import csv
from io import StringIO

from crewmark.reports.document import Cell, CsvTable, format_cell

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")


def format_csv_cell(cell: Cell, language: str) -> str:
    """Prefix text that a spreadsheet would evaluate. A negative number is left as it is."""
    if isinstance(cell, str):
        return f"'{cell}" if cell.startswith(FORMULA_PREFIXES) else cell
    return format_cell(cell, language)


def write_csv(table: CsvTable, language: str) -> bytes:
    """Use the separators that Excel expects in `language`, and a BOM so it detects UTF-8."""
    output = StringIO()
    writer = csv.writer(output, delimiter=";" if language == "lt" else ",")
    for row in (table.headers, *table.rows):
        writer.writerow([format_csv_cell(cell, language) for cell in row])
    return output.getvalue().encode("utf-8-sig")
