import os
from typing import Any

from django.core.management.base import BaseCommand, CommandError

from watchpost.accounts.sign_in.providers import reencrypt_secrets

OLD_KEY_VARIABLE = "OLD_SECRET_KEY"


class Command(BaseCommand):
    help = (
        "Encrypt the single sign-on client secrets with the current SECRET_KEY. "
        f"The previous key is read from the environment variable {OLD_KEY_VARIABLE}."
    )

    def handle(self, *args: Any, **options: Any) -> None:
        if not os.environ.get(OLD_KEY_VARIABLE):
            raise CommandError(f"Set {OLD_KEY_VARIABLE} to the previous SECRET_KEY.")
        if failed_names := reencrypt_secrets(old_secret_key=os.environ[OLD_KEY_VARIABLE]):
            raise CommandError(
                f"Neither key decrypts the client secret of: {', '.join(failed_names)}. "
                f"Correct {OLD_KEY_VARIABLE}, or run configure_sso for each."
            )
        self.stdout.write("Every client secret is encrypted with the current SECRET_KEY.")
