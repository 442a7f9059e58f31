"""Migrates the development database, and seeds it if it has no organisation."""

import django
from django.core.management import call_command

django.setup()

from dev.seed.seeding import seed_if_empty  # noqa: E402

call_command("migrate", verbosity=0)
seed_if_empty()
