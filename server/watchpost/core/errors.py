"""The API's one error shape: {code, message, fieldErrors}."""

from collections.abc import Iterator
from typing import Any

from django.core.exceptions import PermissionDenied as DjangoPermissionDenied
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions, status
from rest_framework.response import Response
from rest_framework.settings import api_settings
from rest_framework.views import exception_handler

NOT_FOUND_MESSAGE = "We couldn't find that. It may have been removed."
BAD_REQUEST_MESSAGE = "The server couldn't read that request."


class ConflictError(exceptions.APIException):
    """A move that the record's current state does not allow. Pass the reason to show."""

    status_code = status.HTTP_409_CONFLICT
    default_code = "conflict"


def build_error_body(code: str, message: str) -> dict[str, Any]:
    return {"code": code, "message": message, "fieldErrors": {}}


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    # Django's messages for these name the model, which tells the caller too much.
    if isinstance(exception, Http404):
        exception = exceptions.NotFound(NOT_FOUND_MESSAGE)
    elif isinstance(exception, DjangoPermissionDenied):
        exception = exceptions.PermissionDenied()

    response = exception_handler(exception, context)
    if response is None or not isinstance(exception, exceptions.APIException):
        return None
    if isinstance(exception, exceptions.ValidationError):
        response.data = _build_validation_body(exception.detail)
    else:
        response.data = build_error_body(str(exception.get_codes()), str(exception.detail))
    return response


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(build_error_body("bad_request", BAD_REQUEST_MESSAGE), status=400)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(build_error_body("not_found", NOT_FOUND_MESSAGE), status=404)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    message = "Something went wrong on the server. Try again."
    return JsonResponse(build_error_body("server_error", message), status=500)


def _build_validation_body(detail: object) -> dict[str, Any]:
    general_key = api_settings.NON_FIELD_ERRORS_KEY
    details = detail if isinstance(detail, dict) else {general_key: detail}
    field_errors = {str(name): list(_flatten_messages(value)) for name, value in details.items()}
    messages = field_errors.pop(general_key, ["Some details need correcting."])
    return {**build_error_body("invalid", messages[0]), "fieldErrors": field_errors}


def _flatten_messages(detail: object) -> Iterator[str]:
    """Yield the messages of a nested field, which are reported under its top-level name."""
    if isinstance(detail, dict):
        detail = list(detail.values())
    if isinstance(detail, list):
        for item in detail:
            yield from _flatten_messages(item)
    else:
        yield str(detail)
