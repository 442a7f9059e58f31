from typing import Any

from django.core.exceptions import ValidationError
from django.core.management.base import BaseCommand, CommandError, CommandParser

from watchpost.accounts.passwords import generate_password
from watchpost.accounts.services import create_organisation
from watchpost.core.commands import format_validation_error


class Command(BaseCommand):
    help = "Create an organisation and its first admin, and print the admin's initial password."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--name", required=True, help="the organisation's name")
        parser.add_argument("--admin-name", required=True)
        parser.add_argument("--admin-email", required=True)

    def handle(self, *args: Any, **options: Any) -> None:
        password = generate_password()
        try:
            admin = create_organisation(
                name=options["name"].strip(),
                admin_name=options["admin_name"].strip(),
                admin_email=options["admin_email"].strip(),
                password=password,
            )
        except ValidationError as error:
            raise CommandError(format_validation_error(error)) from error
        self.stdout.write(f"Created {admin.organisation.name} with admin {admin.email}.")
        self.stdout.write(f"Initial password: {password}")
