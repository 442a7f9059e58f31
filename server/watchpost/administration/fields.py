"""Input rules that the API and the user import share."""

import re
import unicodedata
from functools import cache
from typing import Any
from zoneinfo import available_timezones

from rest_framework import serializers

MAX_NAME_LENGTH = 120
MAX_STATE_LENGTH = 80
MAX_EMAIL_LENGTH = 254
MAX_PHONE_LENGTH = 32

PHONE_PATTERN = re.compile(r"\(?\+?[0-9][0-9 ().-]*")
# A spreadsheet's rendering of a number, such as 8012345678.0, which would dial an extra digit.
DECIMAL_PATTERN = re.compile(r"[0-9]+\.0+")
PHONE_DIGIT_COUNTS = range(2, 16)


class LineField(serializers.CharField):
    """One line of text, in which every run of white space becomes one space."""

    default_error_messages = {"control_character": "Remove the hidden control characters."}

    def to_internal_value(self, data: Any) -> str:
        text = " ".join(unicodedata.normalize("NFC", super().to_internal_value(data)).split())
        categories = set(map(unicodedata.category, text))
        if "Cc" in categories:
            self.fail("control_character")
        if not self.allow_blank and categories <= {"Cf", "Zs"}:
            self.fail("blank")
        return text


class PhoneNumberField(LineField):
    """A number that can be dialled. It stays text, so a + and leading zeros are kept."""

    default_error_messages = {"invalid": "Enter a phone number, such as 112 or +234 801 234 5678."}

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_PHONE_LENGTH, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        # A JSON number has already lost its leading zeros.
        if not isinstance(data, str):
            self.fail("invalid")
        # Numbers copied from an address book carry direction marks and typographic dashes.
        replacements = {"Cf": "", "Pd": "-"}
        number = "".join(
            replacements.get(unicodedata.category(character), character)
            for character in super().to_internal_value(data)
        ).strip()
        if (
            not PHONE_PATTERN.fullmatch(number)
            or DECIMAL_PATTERN.fullmatch(number)
            or sum(map(str.isdigit, number)) not in PHONE_DIGIT_COUNTS
        ):
            self.fail("invalid")
        return number


@cache
def list_time_zones() -> list[str]:
    # These two are entries of the zone directory, and not IANA locations.
    return sorted(available_timezones() - {"Factory", "localtime"})


class TimeZoneField(serializers.CharField):
    default_error_messages = {"invalid": "Choose a time zone from the list."}

    def to_internal_value(self, data: Any) -> str:
        name = super().to_internal_value(data)
        if name not in list_time_zones():
            self.fail("invalid")
        return name
