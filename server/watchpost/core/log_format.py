"""Formats log records as JSON, without the user data that libraries attach to them."""

import copy
import logging
import traceback
from typing import Any

import django.db
import psycopg
import redis
from pythonjsonlogger.json import JsonFormatter

# These describe a failed dependency. Any other message may quote a value: PostgreSQL's
# constraint errors include the whole row.
PRINTABLE_ERRORS = (OSError, django.db.OperationalError, psycopg.OperationalError, redis.RedisError)
# Django's `request` has the query string, and Celery's `data` repeats the exception's message.
PRIVATE_ATTRIBUTES = ("request", "data")


class RedactingFormatter(JsonFormatter):
    def format(self, record: logging.LogRecord) -> str:
        record = copy.copy(record)
        for name in PRIVATE_ATTRIBUTES:
            vars(record).pop(name, None)
        if record.name == "celery.app.trace" and isinstance(record.args, dict):
            record.args = {**record.args, "exc": "see exc_info"}
        return super().format(record)

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        return "Caused by:\n".join(map(_describe_error, _list_causes(exc_info[1])))


def _list_causes(error: BaseException | None) -> list[BaseException]:
    errors: list[BaseException] = []
    while error is not None and error not in errors:
        errors.append(error)
        error = error.__cause__ or error.__context__
    return errors


def _describe_error(error: BaseException) -> str:
    summary = f"{type(error).__module__}.{type(error).__qualname__}"
    if isinstance(error, PRINTABLE_ERRORS):
        summary += f": {error}"
    elif isinstance(error, psycopg.IntegrityError):
        summary += f": {error.diag.constraint_name or error.diag.column_name}"
    return "".join([summary, "\n", *traceback.format_tb(error.__traceback__)])
