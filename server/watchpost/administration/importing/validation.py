"""Checks every row of a user CSV, by the rules of the app's user form."""

import re
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from typing import Any, cast

from rest_framework import serializers

from watchpost.administration import fields
from watchpost.administration.importing.reading import ImportFileError, Row
from watchpost.core.roles import Role
from watchpost.core.text_fields import LineField, PhoneNumberField
from watchpost.sites.models import Site

ROLES_BY_NAME = {**{role.value: role for role in Role}, "security officer": Role.OFFICER}
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"[0-9][.,]?[0-9]*e\+?[0-9]+", re.IGNORECASE)
# The two ways in which a spreadsheet is told to keep a number as text.
TEXT_MARKER_PATTERN = re.compile(r"""^'|^="|"$""")
# Phone keyboards and word processors replace apostrophes and hyphens with these.
TYPOGRAPHIC_PUNCTUATION = str.maketrans("\u2018\u2019\u2013\u2014", "''--")
MAX_QUOTED_LENGTH = 60


@dataclass(frozen=True)
class UserRow:
    number: int
    name: str
    email: str
    role: Role
    phone: str
    site: Site | None


class RowValidator:
    def __init__(self, sites: Iterable[Site]) -> None:
        self._name_field = LineField(max_length=fields.MAX_NAME_LENGTH)
        self._email_field = serializers.EmailField(max_length=fields.MAX_EMAIL_LENGTH)
        self._phone_field = PhoneNumberField(allow_blank=True)
        self._sites_by_key: dict[str, list[Site]] = {}
        for site in sites:
            self._sites_by_key.setdefault(_build_site_key(site.name), []).append(site)
        self._row_numbers_by_email: dict[str, int] = {}

    def validate_rows(self, rows: Iterable[Row]) -> list[UserRow]:
        """Raise ImportFileError with the errors of all rows, if any has one."""
        user_rows, messages = [], []
        for row in rows:
            values, row_messages = self._validate_row(row)
            messages += row_messages
            if not row_messages:
                user_rows.append(UserRow(number=row.number, **values))
        if messages:
            raise ImportFileError(*messages)
        return user_rows

    def _validate_row(self, row: Row) -> tuple[dict[str, Any], list[str]]:
        if row.surplus_cells:
            return {}, [
                f"Row {row.number}, after the last column: {_quote_cell(row.surplus_cells[0])}: "
                "The row has more cells than the header. Quote values that contain the delimiter."
            ]
        parsers: dict[str, Callable[[str], object]] = {
            "name": self._name_field.run_validation,
            "email": lambda cell: self._parse_email(cell, row.number),
            "role": self._parse_role,
            "phone": self._parse_phone,
            "site": self._parse_site,
        }
        values, messages = {}, []
        for column, parse_cell in parsers.items():
            cell = row.cells.get(column, "")
            try:
                values[column] = parse_cell(cell)
            except serializers.ValidationError as error:
                reason = cast(list[str], error.detail)[0]
                messages.append(f"Row {row.number}, column {column}: {_quote_cell(cell)}: {reason}")
        return values, messages

    def _parse_email(self, cell: str, row_number: int) -> str:
        email: str = self._email_field.run_validation(cell)
        first_number = self._row_numbers_by_email.setdefault(email.lower(), row_number)
        if first_number != row_number:
            raise serializers.ValidationError(f"Row {first_number} has the same email.")
        return email

    def _parse_role(self, cell: str) -> Role:
        if role := ROLES_BY_NAME.get(" ".join(cell.lower().split())):
            return role
        raise serializers.ValidationError(f"Use one of {', '.join(Role.values)}.")

    def _parse_phone(self, cell: str) -> str:
        if SCIENTIFIC_NOTATION_PATTERN.fullmatch(cell):
            raise serializers.ValidationError(
                "A spreadsheet has rounded this number. Format the column as text and re-enter it."
            )
        phone: str = self._phone_field.run_validation(TEXT_MARKER_PATTERN.sub("", cell))
        return phone

    def _parse_site(self, cell: str) -> Site | None:
        if cell == "":
            return None
        name = self._name_field.run_validation(cell)
        sites = self._sites_by_key.get(_build_site_key(name), [])
        if len(sites) > 1:
            sites = [site for site in sites if site.name.casefold() == name.casefold()]
        if sites:
            return sites[0]
        raise serializers.ValidationError("No site has this name. Add it in the app first.")


def _build_site_key(name: str) -> str:
    return name.translate(TYPOGRAPHIC_PUNCTUATION).casefold()


def _quote_cell(cell: str) -> str:
    return repr(cell[:MAX_QUOTED_LENGTH])
