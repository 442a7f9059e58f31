from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from watchpost.accounts.management.arguments import get_organisation
from watchpost.administration.importing.reading import ImportFileError, read_rows
from watchpost.administration.importing.services import ImportPlan, import_users


class Command(BaseCommand):
    help = (
        "Create and update users from a CSV with name, email, role, phone and site columns. "
        "Any error leaves every user unchanged."
    )

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("file", type=Path)
        parser.add_argument("--organisation", required=True, help="the organisation's name")
        parser.add_argument(
            "--dry-run", action="store_true", help="list the changes without making them"
        )
        parser.add_argument(
            "--no-invitations", action="store_true", help="send no email to the new users"
        )
        parser.add_argument(
            "--encoding", default="utf-8-sig", help="such as cp1252 or utf-16 (default: UTF-8)"
        )

    def handle(self, *args: Any, **options: Any) -> None:
        organisation = get_organisation(options["organisation"])
        try:
            plan = import_users(
                organisation=organisation,
                rows=read_rows(options["file"], options["encoding"]),
                is_dry_run=options["dry_run"],
                should_invite=not options["no_invitations"],
            )
        except ImportFileError as error:
            raise CommandError("\n".join(["Nothing was imported.", *error.messages])) from error

        if options["dry_run"]:
            self._write_changes(plan)
        self.stdout.write(
            f"{'Dry run, nothing saved' if options['dry_run'] else 'Imported'}: "
            f"{len(plan.creations):,} new, {len(plan.updates):,} updated, "
            f"{plan.unchanged_count:,} unchanged."
        )
        if plan.creations and not organisation.has_sso:
            self.stdout.write(
                f"{organisation.name} has no single sign-on. New users can sign in after "
                "configure_sso, or after an admin sets their password in the app."
            )

    def _write_changes(self, plan: ImportPlan) -> None:
        for verb, user_changes in (("create", plan.creations), ("update", plan.updates)):
            for user_change in user_changes:
                values = ", ".join(
                    f"{change['label']} {change['new_value']!r}" for change in user_change.changes
                )
                self.stdout.write(f"{verb} {user_change.user.email}: {values}")
