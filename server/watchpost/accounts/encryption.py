"""Encrypts single sign-on client secrets with a key derived from SECRET_KEY."""

import base64

from cryptography.fernet import Fernet
from django.utils.crypto import salted_hmac

# Stored secrets depend on this value.
KEY_SALT = "watchpost.accounts.encryption"


def encrypt_secret(plaintext: str) -> str:
    return _create_cipher().encrypt(plaintext.encode()).decode()


def decrypt_secret(ciphertext: str, *, secret_key: str | None = None) -> str:
    """Raise cryptography's InvalidToken unless `secret_key` (default: SECRET_KEY) encrypted it."""
    return _create_cipher(secret_key).decrypt(ciphertext).decode()


def _create_cipher(secret_key: str | None = None) -> Fernet:
    key = salted_hmac(KEY_SALT, "", secret=secret_key, algorithm="sha256").digest()
    return Fernet(base64.urlsafe_b64encode(key))
