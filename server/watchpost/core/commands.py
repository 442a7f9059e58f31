"""Helpers for management commands."""

from django.core.exceptions import NON_FIELD_ERRORS, ValidationError


def format_validation_error(error: ValidationError) -> str:
    """Return the messages of a full_clean() failure, each prefixed with its field's name."""
    return " ".join(
        message if field_name == NON_FIELD_ERRORS else f"{field_name}: {message}"
        for field_name, messages in error.message_dict.items()
        for message in messages
    )
