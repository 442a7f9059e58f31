import json
import re
from dataclasses import dataclass, field
from string import Template

# Callers. Each is at the site of the scenario's records, and the first four have no part in them.
STAFF = frozenset({"staff"})
OFFICER = frozenset({"officer"})
SUPERVISOR = frozenset({"supervisor"})
ADMIN = frozenset({"admin"})
# A member of staff who raised the alert, reported the incident and requested the visits.
AUTHOR = frozenset({"author"})
# An officer to whom the incident and the patrols are assigned, and who logged the vehicle.
ASSIGNEE = frozenset({"assignee"})

OFFICERS = OFFICER | ASSIGNEE
RESPONDERS = OFFICERS | SUPERVISOR
EVERYONE = STAFF | AUTHOR | RESPONDERS | ADMIN


@dataclass(frozen=True)
class Route:
    """A valid request, and the callers who may make it. `$name` is a value of the scenario."""

    request_line: str
    callers: frozenset[str]
    body: dict | bytes | None = None
    headers: dict = field(default_factory=dict)
    # The callers who may also make it with their alert token.
    alert_token_callers: frozenset[str] = frozenset()
    # The callers who may make it before they change their initial password.
    initial_password_callers: frozenset[str] = frozenset()
    is_public: bool = False
    # The status for a permitted caller, if it is not a 2xx.
    expected_status: int | None = None

    def __str__(self):
        return self.request_line

    @property
    def method(self):
        return self.request_line.split()[0]

    @property
    def path(self):
        return self.request_line.split()[1].partition("?")[0]

    @property
    def operation_key(self):
        return self.method + " " + re.sub(r"\$\w+", "{}", self.path)

    def build_url(self, values):
        return Template(self.request_line.split()[1]).substitute(values)

    def build_body(self, values):
        if not isinstance(self.body, dict):
            return self.body
        return json.loads(Template(json.dumps(self.body)).substitute(values))


def create_public_route(request_line, body=None, **options):
    return Route(request_line, EVERYONE, body, is_public=True, **options)
