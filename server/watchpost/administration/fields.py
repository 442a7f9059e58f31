"""Input rules that the API and the user import share."""

from functools import cache
from typing import Any
from zoneinfo import available_timezones

from rest_framework import serializers

MAX_NAME_LENGTH = 120
MAX_STATE_LENGTH = 80
MAX_EMAIL_LENGTH = 254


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
