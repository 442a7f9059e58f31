from datetime import datetime
from typing import ClassVar, Self

from django.contrib.auth.base_user import AbstractBaseUser
from django.contrib.postgres.indexes import GinIndex, OpClass
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.db.models.functions import Lower, Upper
from django.utils import timezone
from rest_framework_simplejwt.settings import api_settings

from watchpost.accounts.encryption import decrypt_secret, encrypt_secret
from watchpost.core.models import ArchivableModel, OrganisationModel, UuidModel
from watchpost.core.roles import Role

MAX_URL_LENGTH = 500


class Organisation(UuidModel):
    name = models.CharField(max_length=120)
    acknowledgement_timeout_seconds = models.PositiveSmallIntegerField(
        default=30, validators=[MinValueValidator(10), MaxValueValidator(300)]
    )
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                Lower("name"),
                name="organisation_unique_name",
                violation_error_message="An organisation with this name already exists.",
            )
        ]

    @property
    def has_sso(self) -> bool:
        return hasattr(self, "sso_provider")


class User(AbstractBaseUser, ArchivableModel):
    """One account in one organisation. An archived account is always inactive."""

    email = models.EmailField()
    name = models.CharField(max_length=120)
    phone = models.CharField(max_length=32, blank=True)
    role = models.CharField(max_length=16, choices=Role.choices)
    is_active = models.BooleanField(default=True)
    must_change_password = models.BooleanField(default=False)
    assigned_site = models.ForeignKey(
        "sites.Site", null=True, blank=True, on_delete=models.SET_NULL, related_name="+"
    )
    # The open shift's site, else the one chosen on Home, which starts as assigned_site.
    current_site = models.ForeignKey(
        "sites.Site", null=True, blank=True, on_delete=models.SET_NULL, related_name="+"
    )
    created_at = models.DateTimeField(default=timezone.now)

    # An email address is unique only within an organisation.
    USERNAME_FIELD: ClassVar[str] = "id"

    class Meta:
        constraints = [
            models.UniqueConstraint(
                "organisation",
                Lower("email"),
                condition=models.Q(archived_at__isnull=True),
                name="user_unique_email",
                violation_error_message="Someone in this organisation already has this email.",
            ),
            models.CheckConstraint(
                condition=models.Q(archived_at__isnull=True) | models.Q(is_active=False),
                name="user_archived_is_inactive",
            ),
        ]
        indexes = [
            models.Index(fields=["organisation", "role"], name="user_by_role"),
            models.Index("organisation", Lower("name"), "id", name="user_by_name"),
            # Serves `icontains`, which compares upper-case values.
            GinIndex(
                OpClass(Upper("name"), name="gin_trgm_ops"),
                OpClass(Upper("email"), name="gin_trgm_ops"),
                OpClass(Upper("phone"), name="gin_trgm_ops"),
                name="user_search",
            ),
        ]

    @property
    def has_password(self) -> bool:
        return bool(self.password) and self.has_usable_password()


class SsoProvider(UuidModel):
    """An organisation's OpenID Connect provider. Only the operator can set it."""

    organisation = models.OneToOneField(
        Organisation, on_delete=models.CASCADE, related_name="sso_provider"
    )
    issuer = models.URLField(max_length=MAX_URL_LENGTH)
    client_id = models.CharField(max_length=255)
    encrypted_client_secret = models.TextField(db_column="client_secret")
    authorization_url = models.URLField(max_length=MAX_URL_LENGTH)
    token_url = models.URLField(max_length=MAX_URL_LENGTH)
    userinfo_url = models.URLField(max_length=MAX_URL_LENGTH)
    jwks_url = models.URLField(max_length=MAX_URL_LENGTH)
    token_auth_method = models.CharField(max_length=32, default="client_secret_basic")

    @property
    def client_secret(self) -> str:
        """Raises cryptography's InvalidToken after a change of SECRET_KEY."""
        return decrypt_secret(self.encrypted_client_secret)

    @client_secret.setter
    def client_secret(self, plaintext: str) -> None:
        self.encrypted_client_secret = encrypt_secret(plaintext)


class SsoIdentity(OrganisationModel):
    """Links an account to a provider's user. Accounts with the same identity are one person."""

    user = models.OneToOneField(User, on_delete=models.CASCADE, related_name="sso_identity")
    issuer = models.URLField(max_length=MAX_URL_LENGTH)
    subject = models.CharField(max_length=255)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["issuer", "subject", "organisation"], name="sso_identity_unique_subject"
            )
        ]


class SignInMethod(models.TextChoices):
    SSO = "sso", "Single sign-on"
    PASSWORD = "password"


class SignInAttempt(OrganisationModel):
    """One run of the sign-in flow, from POST /auth/sso/start to POST /auth/token."""

    method = models.CharField(max_length=16, choices=SignInMethod.choices)
    code_challenge = models.CharField(max_length=43)
    redirect_uri = models.CharField(max_length=MAX_URL_LENGTH)
    expires_at = models.DateTimeField(db_index=True)
    opened_at = models.DateTimeField(null=True)
    # Both are set when the user has proved who they are.
    user = models.ForeignKey(User, null=True, on_delete=models.CASCADE, related_name="+")
    code_digest = models.CharField(max_length=64, null=True, unique=True)  # noqa: DJ001


class DeviceSessionQuerySet(models.QuerySet["DeviceSession"]):
    def active(self, now: models.Expression | None = None) -> Self:
        return self.filter(expires_at__gt=now or timezone.now(), user__is_active=True)

    def used_since(self, time: datetime) -> Self:
        """Keep the sessions whose latest access token was valid at `time` or later."""
        refreshed_at = time - api_settings.ACCESS_TOKEN_LIFETIME
        return self.filter(expires_at__gte=refreshed_at + api_settings.REFRESH_TOKEN_LIFETIME)


class DeviceSession(UuidModel):
    """One sign-in on one phone. Deleting the row revokes its access and refresh tokens."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="sessions")
    # The generation of the newest refresh token that has been used. Older ones are refused.
    refresh_generation = models.PositiveIntegerField(default=0)
    created_at = models.DateTimeField(default=timezone.now)
    expires_at = models.DateTimeField(db_index=True)

    objects = DeviceSessionQuerySet.as_manager()


class AlertToken(models.Model):
    """Authorises one user's alerts and outlives their session. Deleting the row revokes it."""

    digest = models.CharField(primary_key=True, max_length=64)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="alert_tokens")
    created_at = models.DateTimeField(default=timezone.now)
