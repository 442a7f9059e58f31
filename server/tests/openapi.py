"""The committed OpenAPI file, which drives the tests that cover every route and event."""

import re

import schemathesis
from django.conf import settings

SCHEMA = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")
EVENT_TYPES = sorted(
    SCHEMA.raw_schema["components"]["schemas"]["ServerEvent"]["discriminator"]["mapping"]
)
# Keyed like Route.operation_key: "POST /alerts/{}/escalate".
OPERATIONS = {
    f"{method.upper()} {re.sub(r'{.*?}', '{}', path)}": SCHEMA[path][method]
    for path, methods in SCHEMA.raw_schema["paths"].items()
    for method in methods
}
