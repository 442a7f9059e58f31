from collections.abc import Mapping
from typing import IO, Any

from djangorestframework_camel_case.util import underscoreize
from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser

MAX_JSON_DEPTH = 16
TOO_DEEP_MESSAGE = f"The request body is nested more than {MAX_JSON_DEPTH} levels deep."


class JsonParser(JSONParser):
    """Parses strict UTF-8 JSON of limited depth, and converts its keys to snake_case."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        try:
            # Without parser_context, a charset in Content-Type cannot select another codec.
            data = super().parse(stream)
        except RecursionError as error:
            raise ParseError(TOO_DEEP_MESSAGE) from error
        _check_depth(data, remaining_depth=MAX_JSON_DEPTH)
        return underscoreize(data)


def _check_depth(value: object, remaining_depth: int) -> None:
    if not isinstance(value, dict | list):
        return
    if remaining_depth == 0:
        raise ParseError(TOO_DEEP_MESSAGE)
    for child in value.values() if isinstance(value, dict) else value:
        _check_depth(child, remaining_depth - 1)
