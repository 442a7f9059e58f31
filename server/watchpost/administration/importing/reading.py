"""Reads the rows of a user CSV, as spreadsheets save it."""

import csv
import io
import re
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice
from pathlib import Path

MAX_ROW_COUNT = 50_000
MAX_FILE_BYTES = 32 * 1024 * 1024
# A title and blank lines may precede the header.
MAX_HEADER_ROW_NUMBER = 20
DELIMITERS = ",;\t|"

REQUIRED_COLUMNS = ("name", "email", "role")
COLUMNS = (*REQUIRED_COLUMNS, "phone", "site")
# Keyed by the letters of the heading, in lower case.
COLUMNS_BY_HEADING = {
    **{column: column for column in COLUMNS},
    "fullname": "name",
    "emailaddress": "email",
    "phonenumber": "phone",
    "sitename": "site",
}


class ImportFileError(Exception):
    """The file is refused. Each message names its cause and, where it has them, row and column."""

    def __init__(self, *messages: str) -> None:
        super().__init__(*messages)
        self.messages = messages


@dataclass(frozen=True)
class Row:
    # As a spreadsheet numbers it: the first row of the file is 1.
    number: int
    cells: dict[str, str]
    # Values to the right of the header's last column, which mean that the cells have shifted.
    surplus_cells: list[str]


def read_rows(path: Path, encoding: str) -> list[Row]:
    text = _read_text(path, encoding)
    delimiter, header_number, header = _find_header(text)
    columns = _match_columns(header)
    rows: list[Row] = []
    for number, cells in islice(_parse_records(text, delimiter), header_number, None):
        if not any(cells) or cells == header:
            continue
        if len(rows) == MAX_ROW_COUNT:
            raise ImportFileError(f"The file has more than {MAX_ROW_COUNT:,} rows. Split it.")
        # Some exporters omit the empty cells at the end of a row.
        cells += [""] * (len(columns) - len(cells))
        named_cells = {column: cell for column, cell in zip(columns, cells, strict=False) if column}
        rows.append(Row(number, named_cells, [cell for cell in cells[len(columns) :] if cell]))
    if not rows:
        raise ImportFileError(f"The file has no users below its header in row {header_number}.")
    return rows


def _read_text(path: Path, encoding: str) -> str:
    try:
        with path.open("rb") as file:
            content = file.read(MAX_FILE_BYTES + 1)
        if len(content) > MAX_FILE_BYTES:
            raise ImportFileError(f"The file is larger than {MAX_FILE_BYTES // 2**20} MiB.")
        return content.decode(encoding)
    except UnicodeError as error:
        raise ImportFileError(
            f"The file is not {encoding} text ({error}). Save it as CSV UTF-8, or pass --encoding."
        ) from error
    except (OSError, LookupError) as error:
        raise ImportFileError(f"Cannot read the file: {error}") from error


def _parse_records(
    text: str, delimiter: str, *, is_strict: bool = True
) -> Iterator[tuple[int, list[str]]]:
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=is_strict
    )
    number = 0
    try:
        for number, cells in enumerate(reader, start=1):
            yield number, [cell.strip() for cell in cells]
    except csv.Error as error:
        message = f"Row {number + 1}: invalid CSV ({error}). Check its quotation marks."
        raise ImportFileError(message) from error


def _match_columns(header: list[str]) -> list[str | None]:
    return [COLUMNS_BY_HEADING.get(re.sub("[^a-z]", "", cell.lower())) for cell in header]


def _find_header(text: str) -> tuple[str, int, list[str]]:
    """Return the delimiter, row number and cells of the first row that names the most columns."""
    candidates = [
        (delimiter, number, cells)
        for delimiter in DELIMITERS
        for number, cells in islice(
            _parse_records(text, delimiter, is_strict=False), MAX_HEADER_ROW_NUMBER
        )
    ]
    delimiter, number, header = max(
        candidates,
        key=lambda candidate: len(set(_match_columns(candidate[2])) - {None}),
        default=(",", 1, []),
    )
    _check_header(number, header)
    return delimiter, number, header


def _check_header(row_number: int, header: list[str]) -> None:
    columns = _match_columns(header)
    # An unknown heading, such as "Mobile", may hold an optional column's values.
    has_unknown_heading = any(cell and not name for cell, name in zip(header, columns, strict=True))
    expected_columns = COLUMNS if has_unknown_heading else REQUIRED_COLUMNS
    messages = []
    for column in COLUMNS:
        location = f"Row {row_number}, column {column}"
        if columns.count(column) > 1:
            messages.append(f"{location}: the header has this column more than once.")
        elif column in expected_columns and column not in columns:
            messages.append(
                f"{location}: the header lacks this column. It needs {', '.join(expected_columns)}."
            )
    if messages:
        raise ImportFileError(*messages)
