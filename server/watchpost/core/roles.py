from django.db import models


class Role(models.TextChoices):
    STAFF = "staff"
    OFFICER = "officer"
    SUPERVISOR = "supervisor"
    ADMIN = "admin"


ALL_ROLES = frozenset(Role)
RESPONDER_ROLES = frozenset({Role.OFFICER, Role.SUPERVISOR})
SUPERVISOR_ROLES = frozenset({Role.SUPERVISOR})
ADMIN_ROLES = frozenset({Role.ADMIN})
