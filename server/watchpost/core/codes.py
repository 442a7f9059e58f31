import hashlib
import re
from uuid import UUID

from django.utils.crypto import get_random_string

# No 0, 1, I, L or O, which are confused when a code is typed from a printed sheet.
QR_VALUE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
QR_VALUE_LENGTH = 10
CODE_HASH_LENGTH = 8


def generate_qr_value() -> str:
    """Return an unguessable code (49 bits) that is short enough to type."""
    return get_random_string(QR_VALUE_LENGTH, QR_VALUE_ALPHABET)


def calculate_digest(value: str) -> str:
    """Return the SHA-256 hex digest under which a random secret is stored."""
    return hashlib.sha256(value.encode()).hexdigest()


def normalise_qr_value(text: str) -> str:
    """Return a typed code in its stored form: upper case, without spaces or dashes."""
    return re.sub(r"[\s\-\u2010-\u2015]", "", text).upper()


def calculate_code_hash(qr_value: str, *, salt: UUID) -> str:
    """Return the value by which a phone recognises `qr_value` without holding it.

    It keeps 32 bits of a 49-bit code, so an exhaustive search cannot identify the code. Use one
    `salt` per code, because hashes with different salts could be combined.
    """
    return calculate_digest(f"{salt}:{qr_value}")[:CODE_HASH_LENGTH]
