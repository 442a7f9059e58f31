"""What people type is stored as typed or refused, and stays text wherever it is shown."""

import email
import email.policy
import json

import pypdfium2
import pytest
from django.utils.html import escape

from tests.isolation import roll_back_changes
from tests.routes import ROUTES, get_route
from watchpost.accounts.models import Organisation, User
from watchpost.accounts.tests.sign_in_flow import open_password_page
from watchpost.administration.tasks import send_invitations
from watchpost.alerts.tests.helpers import run_tasks_after
from watchpost.patrols.models import PatrolRun, PatrolSchedule
from watchpost.sites.models import Site
from watchpost.visitors.models import Visitor

pytestmark = pytest.mark.django_db

TEXTS = [
    """<script>alert("1")</script> & <b>O'Neil</b>""",
    "{name} {{7*7}} %s $1 \\ '; --",
    "Adá Ọbí 👩🏾‍🚒",
    "\u202bمحمد بن سلمان\u202c דוד",
]
HEADER_TEXT = "Ada\r\nBcc: other@example.com"

LINE_FIELDS = [
    *(("POST /visitors", name) for name in ("name", "host", "purpose")),
    ("POST /visitors/{}/reject", "reason"),
    ("POST /admin/sites", "name"),
    ("POST /admin/sites", "state"),
    ("POST /admin/users", "name"),
    ("POST /admin/checkpoints", "label"),
    ("POST /admin/schedules", "name"),
    ("POST /admin/contacts", "label"),
    ("POST /incidents/{}/witnesses", "name"),
    ("POST /incidents/{}/witnesses", "contact"),
]
PARAGRAPH_FIELDS = [
    ("POST /alerts/{}/resolve", "note"),
    ("POST /gate-events", "note"),
    ("POST /gate-events", "ocrText"),
    ("POST /incidents", "description"),
    ("POST /incidents/{}/notes", "text"),
]


def post_text(scenario, operation_key, field_name, text):
    route = get_route(operation_key)
    with roll_back_changes():
        return scenario.send_request_as(route, max(route.callers), **{field_name: text})


def assert_has_text(response, text):
    assert json.dumps(text) in json.dumps(response.json())


def parse_email(message):
    return email.message_from_bytes(message.message().as_bytes(), policy=email.policy.default)


@pytest.mark.parametrize(("operation_key", "field_name"), LINE_FIELDS + PARAGRAPH_FIELDS)
def test_text_is_stored_as_typed(scenario, operation_key, field_name):
    for text in TEXTS:
        assert_has_text(post_text(scenario, operation_key, field_name, text), text)


@pytest.mark.parametrize(("operation_key", "field_name"), LINE_FIELDS + PARAGRAPH_FIELDS)
def test_nul_is_refused_under_its_field(scenario, operation_key, field_name):
    response = post_text(scenario, operation_key, field_name, "Ada\0Obi")

    assert (response.status_code, list(response.json()["fieldErrors"])) == (400, [field_name])


@pytest.mark.parametrize(("operation_key", "field_name"), LINE_FIELDS)
def test_a_line_break_in_a_name_becomes_a_space(scenario, operation_key, field_name):
    assert_has_text(post_text(scenario, operation_key, field_name, "Ada\r\nObi"), "Ada Obi")


@pytest.mark.parametrize(("operation_key", "field_name"), PARAGRAPH_FIELDS)
def test_a_paragraph_keeps_its_line_breaks(scenario, operation_key, field_name):
    assert_has_text(post_text(scenario, operation_key, field_name, "One\nTwo"), "One\nTwo")


@pytest.mark.parametrize("text", TEXTS)
def test_the_password_page_shows_a_name_as_text(scenario, text):
    Organisation.objects.update(name=text)

    page = open_password_page(scenario.organisation).get("/auth/password")

    assert f"<bdi>{escape(text)}</bdi>" in page.text


@pytest.mark.parametrize("text", [*TEXTS, HEADER_TEXT])
def test_an_email_has_a_name_only_in_its_plain_text_body(scenario, mailoutbox, text):
    scenario.send_request_as(get_route("POST /admin/users"), "admin")
    for model in (Organisation, Site, User):
        model.objects.update(name=text)

    send_invitations()
    run_tasks_after(60, scenario.record_ids["alert"])

    assert len({message.subject for message in mailoutbox}) == 2
    for message in map(parse_email, mailoutbox):
        assert message.get_content_type() == "text/plain"
        assert text.splitlines()[0] in message.get_content()
        assert not any(text.splitlines()[0] in value for value in message.values())
        assert message["Bcc"] is None


@pytest.mark.parametrize("text", TEXTS)
def test_the_qr_sheet_has_a_name_only_as_text(scenario, text):
    Site.objects.update(name=text)
    scenario.site.checkpoints.update(label=text)

    response = scenario.send_request_as(get_route("GET /admin/sites/{}/qr-sheet"), "admin")

    document = pypdfium2.PdfDocument(response.content)
    assert document.get_metadata_value("Title") == f"{text}: QR codes"


@pytest.mark.parametrize("route", [route for route in ROUTES if route.method != "GET"], ids=str)
def test_the_longest_names_fit_every_notice_and_record(scenario, route):
    for model in (Organisation, Site, User, Visitor, PatrolSchedule, PatrolRun):
        model.objects.update(name="W" * model._meta.get_field("name").max_length)
    tokens = scenario.access_tokens if route.callers else scenario.alert_tokens

    response = scenario.send_request(route, tokens[max(route.callers or route.alert_token_callers)])

    assert response.status_code < 300
