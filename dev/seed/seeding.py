import importlib
import pkgutil

from django.db import transaction

from dev.seed import features
from dev.seed.organisations import DEFINITIONS, create_organisation
from dev.seed.sample import load_sample
from watchpost.accounts.models import Organisation


def seed_feature(name: str) -> None:
    importlib.import_module(f"{features.__name__}.{name}").seed_feature(load_sample())


@transaction.atomic
def seed_if_empty() -> None:
    if Organisation.objects.exists():
        return
    for name in DEFINITIONS:
        create_organisation(name)
    for module in pkgutil.iter_modules(features.__path__):
        seed_feature(module.name)
