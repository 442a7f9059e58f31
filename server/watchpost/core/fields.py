"""Serializer fields that several apps share."""

import math
from typing import Any, cast

from django.db.models import QuerySet
from rest_framework import serializers

from watchpost.core.models import OrganisationQuerySet

MAX_ACCURACY_M = 100_000


class OrganisationRelatedField(serializers.PrimaryKeyRelatedField):  # type: ignore[type-arg]
    """An id in a request. Another organisation's id gets the same error as an unknown one."""

    default_error_messages = {"does_not_exist": "This is no longer available. Choose another."}

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(pk_field=serializers.UUIDField(), **kwargs)

    def get_queryset(self) -> QuerySet[Any]:
        queryset = cast(OrganisationQuerySet[Any], super().get_queryset())
        return queryset.for_organisation(self.context["request"].user.organisation_id)


class FiniteFloatField(serializers.FloatField):
    """Refuses the string "NaN", which passes both min_value and max_value."""

    def to_internal_value(self, data: Any) -> float:
        value = super().to_internal_value(data)
        if not math.isfinite(value):
            self.fail("invalid")
        return value


class LatitudeField(FiniteFloatField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-90, max_value=90, **kwargs)


class LongitudeField(FiniteFloatField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-180, max_value=180, **kwargs)


class AccuracyField(FiniteFloatField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=0, max_value=MAX_ACCURACY_M, **kwargs)
