from typing import Any
from uuid import UUID

from django.apps import apps
from django.conf import settings
from rest_framework import serializers

from watchpost.accounts import passwords
from watchpost.accounts.models import MAX_URL_LENGTH, Organisation, SignInMethod, User
from watchpost.accounts.selectors import list_organisation_ids
from watchpost.core.fields import OrganisationRelatedField

MAX_TOKEN_LENGTH = 1000


class PasswordField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=passwords.MAX_PASSWORD_LENGTH, trim_whitespace=False, **kwargs)


class NewPasswordField(PasswordField):
    def to_internal_value(self, data: Any) -> str:
        password = super().to_internal_value(data)
        if not passwords.meets_password_policy(password):
            raise serializers.ValidationError(passwords.PASSWORD_POLICY_MESSAGE)
        return password


class OrganisationSerializer(serializers.ModelSerializer[Organisation]):
    has_sso = serializers.BooleanField()

    class Meta:
        model = Organisation
        fields = ["id", "name", "has_sso"]


class OrganisationQuerySerializer(serializers.Serializer[Any]):
    search = serializers.CharField(max_length=120, allow_blank=True, default="")


class MeSerializer(serializers.ModelSerializer[User]):
    organisation_id = serializers.UUIDField()
    organisation_name = serializers.CharField(source="organisation.name")
    org_ids = serializers.SerializerMethodField()
    current_site_id = serializers.UUIDField(allow_null=True)

    class Meta:
        model = User
        fields = [
            "id",
            "organisation_id",
            "organisation_name",
            "org_ids",
            "name",
            "email",
            "phone",
            "role",
            "must_change_password",
            "has_password",
            "current_site_id",
        ]

    def get_org_ids(self, user: User) -> list[UUID]:
        return list_organisation_ids(user)


class UpdateMeSerializer(serializers.Serializer[Any]):
    # Looked up by label, as User.current_site does, because sites is above this app.
    current_site_id = OrganisationRelatedField(
        source="site", queryset=apps.get_model("sites.Site").objects.unarchived()
    )


class StartSignInSerializer(serializers.Serializer[Any]):
    organisation_id = serializers.PrimaryKeyRelatedField(
        source="organisation",
        queryset=Organisation.objects.all(),
        pk_field=serializers.UUIDField(),
        error_messages={"does_not_exist": "We couldn't find that organisation."},
    )
    code_challenge = serializers.RegexField(r"^[A-Za-z0-9_-]{43}$")
    redirect_uri = serializers.CharField(max_length=MAX_URL_LENGTH)
    method = serializers.ChoiceField(SignInMethod.choices)

    def validate_redirect_uri(self, redirect_uri: str) -> str:
        if redirect_uri not in settings.SIGN_IN_REDIRECT_URIS:
            raise serializers.ValidationError("This server doesn't accept sign-ins from this app.")
        return redirect_uri


class SignInUrlSerializer(serializers.Serializer[Any]):
    url = serializers.URLField()


class ExchangeCodeSerializer(serializers.Serializer[Any]):
    code = serializers.CharField(max_length=MAX_TOKEN_LENGTH)
    code_verifier = serializers.RegexField(r"^[A-Za-z0-9._~-]{43,128}$")


class TokenPairSerializer(serializers.Serializer[Any]):
    access_token = serializers.CharField()
    refresh_token = serializers.CharField()


class SignInResultSerializer(TokenPairSerializer):
    alert_token = serializers.CharField()
    user = MeSerializer()


class RefreshTokenSerializer(serializers.Serializer[Any]):
    refresh_token = serializers.CharField(max_length=MAX_TOKEN_LENGTH)


class ChangePasswordSerializer(serializers.Serializer[Any]):
    new_password = NewPasswordField()
    current_password = PasswordField(required=False, allow_blank=True)
