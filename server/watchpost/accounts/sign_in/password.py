from datetime import timedelta
from uuid import UUID

from django import forms
from django.contrib.auth.hashers import verify_password

from watchpost.accounts.models import User
from watchpost.accounts.passwords import MAX_PASSWORD_LENGTH
from watchpost.accounts.selectors import find_user_by_email
from watchpost.accounts.sign_in.attempts import SignInRefusedError, check_user_is_active
from watchpost.core.database import release_connection
from watchpost.core.throttling import RateLimit

# Above one site's shift change, and a bound on the CPU time that one address can spend on hashes.
ADDRESS_LIMIT = RateLimit("password-address", max_count=1000, window=timedelta(minutes=15))
# The strict limit is per address, so that a stranger elsewhere cannot use it to lock a guard out.
ACCOUNT_AT_ADDRESS_LIMIT = RateLimit("password-account-address", 10, timedelta(minutes=15))
ACCOUNT_LIMIT = RateLimit("password-account", max_count=100, window=timedelta(minutes=15))


class PasswordForm(forms.Form):
    email = forms.EmailField(
        max_length=254,
        error_messages={"required": "Enter your email.", "invalid": "Enter a valid email."},
    )
    password = forms.CharField(
        max_length=MAX_PASSWORD_LENGTH,
        strip=False,
        error_messages={"required": "Enter your password."},
    )


def authenticate_password(
    *, organisation_id: UUID, email: str, password: str, client_address: str
) -> User:
    """Return the account, or raise SignInRefusedError or RateLimitError."""
    user = find_user_by_email(organisation_id=organisation_id, email=email)
    # Keyed by the stored address, so that no other spelling of it has a count of its own.
    account_key = f"{organisation_id}:{(user.email if user else email).lower()}"
    account_at_address_key = f"{account_key}:{client_address}"
    ADDRESS_LIMIT.record_attempt(client_address)
    ACCOUNT_AT_ADDRESS_LIMIT.record_attempt(account_at_address_key)
    ACCOUNT_LIMIT.record_attempt(account_key)

    release_connection()
    if user is None:
        # This hashes the password too, so the response time does not reveal who has an account.
        verify_password(password, "")
    if user is None or not user.check_password(password):
        raise SignInRefusedError("That email or password isn't right.")
    check_user_is_active(user)
    ACCOUNT_AT_ADDRESS_LIMIT.reset_count(account_at_address_key)
    return user
