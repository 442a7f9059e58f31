import os
from typing import Any

from django.core.exceptions import ValidationError
from django.core.management.base import BaseCommand, CommandError, CommandParser
from social_core.exceptions import SocialAuthBaseException

from watchpost.accounts.management.arguments import get_organisation
from watchpost.accounts.sign_in.providers import IssuerMismatchError, configure_provider
from watchpost.accounts.sign_in.sso import get_callback_url
from watchpost.core.commands import format_validation_error

# An argument would be visible in the process list and in the shell's history.
SECRET_VARIABLE = "SSO_CLIENT_SECRET"


class Command(BaseCommand):
    help = (
        "Set an organisation's OpenID Connect provider from its discovery document. "
        f"The client secret is read from the environment variable {SECRET_VARIABLE}."
    )

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--organisation", required=True, help="the organisation's name")
        parser.add_argument("--issuer", required=True, help="the provider's https:// issuer URL")
        parser.add_argument("--client-id", required=True)

    def handle(self, *args: Any, **options: Any) -> None:
        organisation, issuer = get_organisation(options["organisation"]), options["issuer"]
        if not issuer.startswith("https://"):
            raise CommandError(f"--issuer must start with https://, got {issuer!r}.")
        if not os.environ.get(SECRET_VARIABLE):
            raise CommandError(f"Set {SECRET_VARIABLE} to the client secret.")

        try:
            configure_provider(
                organisation=organisation,
                issuer=issuer,
                client_id=options["client_id"],
                client_secret=os.environ[SECRET_VARIABLE],
            )
        except (SocialAuthBaseException, IssuerMismatchError) as error:
            raise CommandError(f"Discovery failed for {issuer}: {error}") from error
        except ValidationError as error:
            raise CommandError(format_validation_error(error)) from error
        self.stdout.write(f"{organisation.name} now signs in through {issuer}.")
        self.stdout.write(f"Register this redirect URI with the provider: {get_callback_url()}")
