from zoneinfo import ZoneInfo

from django.db import models

from watchpost.core.codes import QR_VALUE_LENGTH, generate_qr_value
from watchpost.core.models import ArchivableModel


class Site(ArchivableModel):
    name = models.CharField(max_length=120)
    state = models.CharField(max_length=80)
    time_zone = models.CharField(max_length=64, help_text="An IANA name, such as Africa/Lagos.")
    lat = models.FloatField()
    lng = models.FloatField()
    assembly_qr_value = models.CharField(max_length=QR_VALUE_LENGTH, default=generate_qr_value)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(lat__range=(-90, 90), lng__range=(-180, 180)),
                name="site_valid_position",
            )
        ]

    @property
    def zone_info(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)
