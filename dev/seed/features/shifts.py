from datetime import timedelta

from django.utils import timezone

from dev.seed.sample import Sample
from watchpost.shifts.models import Shift

ON_SHIFT_NAMES = ["Amaka Obi", "Tunde Bello", "Musa Danjuma", "Kemi Adeyemi", "Halima Sani"]


def seed_feature(sample: Sample) -> None:
    for index, name in enumerate(ON_SHIFT_NAMES):
        user = sample.users[name]
        assert user.current_site
        Shift.objects.create(
            organisation=sample.organisation,
            user=user,
            site=user.current_site,
            started_at=timezone.now() - timedelta(hours=3, minutes=41 - 4 * index),
        )
