"""Input rules that the API and the user import share."""

from functools import cache
from typing import Any
from zoneinfo import available_timezones

from drf_spectacular.utils import extend_schema_field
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


# OpenAPI's "time" format requires seconds and an offset.
@extend_schema_field({"type": "string", "pattern": "^[0-9]{2}:[0-9]{2}$"})
class LocalTimeField(serializers.TimeField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(format="%H:%M", input_formats=["%H:%M"], **kwargs)
