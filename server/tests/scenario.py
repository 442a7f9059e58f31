"""One organisation in the middle of a shift, with a record of every kind."""

import json
import uuid

from django.test import Client
from django.utils import timezone

from testing.factories import OrganisationFactory, ShiftFactory, SiteFactory, UserFactory
from testing.media import create_photo
from watchpost.accounts.tests.sign_in_flow import PASSWORD, get_code
from watchpost.accounts.tokens import create_session, issue_alert_token, issue_token_pair
from watchpost.alerts.services import raise_alert
from watchpost.contacts.tests.factories import EmergencyContactFactory
from watchpost.gate.services import record_event
from watchpost.incidents.tests.factories import IncidentFactory, NoteFactory, WitnessFactory
from watchpost.musters.services import start_muster
from watchpost.patrols.services import start_run
from watchpost.patrols.tests.factories import PatrolRunFactory
from watchpost.shifts.locations import record_ping
from watchpost.uploads.services import create_upload, import_file
from watchpost.visitors.tests.factories import VisitorFactory

PHOTO = create_photo()
ROLES = {
    "staff": "staff",
    "officer": "officer",
    "supervisor": "supervisor",
    "admin": "admin",
    "author": "staff",
    "assignee": "officer",
}


class Scenario:
    def __init__(self):
        self.organisation = OrganisationFactory()
        self.site, self.other_site = SiteFactory.create_batch(2, organisation=self.organisation)
        self.users = {
            name: UserFactory(current_site=self.site, role=role, password=PASSWORD)
            for name, role in ROLES.items()
        }
        self.records = {
            "organisation": self.organisation,
            "site": self.site,
            "other_site": self.other_site,
            "contact": EmergencyContactFactory(organisation=self.organisation),
            **self.users,
        }
        self._create_shifts()
        self._create_alert()
        self._create_gate_events()
        self._create_incident()
        self._create_patrols()
        self._create_visitors()
        self._create_muster()

        pairs = {name: issue_token_pair(create_session(user)) for name, user in self.users.items()}
        self.access_tokens = {name: pair.access_token for name, pair in pairs.items()}
        self.alert_tokens = {name: issue_alert_token(user) for name, user in self.users.items()}
        self.record_ids = {name: str(record.id) for name, record in self.records.items()}
        self.values = {
            **self.record_ids,
            "assembly_code": self.site.assembly_qr_value,
            "checkpoint_code": self.records["checkpoint"].qr_value,
            "new_id": str(uuid.uuid4()),
            "now": timezone.now().isoformat(),
            "refresh_token": pairs["staff"].refresh_token,
            "sign_in_code": get_code(self.users["staff"]),
        }

    def send_request(self, route, token=None, **body_fields):
        """Send the route's request about this scenario's records, with a bearer token."""
        body = route.build_body(self.values)
        headers = {"Content-Type": "application/json", **route.headers}
        if token:
            headers["Authorization"] = f"Bearer {token}"
        return Client().generic(
            route.method,
            route.build_url(self.values),
            json.dumps(body | body_fields) if isinstance(body, dict) else body or b"",
            content_type=headers.pop("Content-Type"),
            headers=headers,
        )

    def send_request_as(self, route, caller, **body_fields):
        return self.send_request(route, self.access_tokens[caller], **body_fields)

    def _create_shifts(self):
        for name in ("supervisor", "assignee", "officer"):
            self.records["shift"] = ShiftFactory(user=self.users[name], share_location=True)
        record_ping(user=self.users["officer"], lat=6.45, lng=3.36, accuracy_m=5, at=timezone.now())

    def _create_alert(self):
        self.records["alert"], _ = raise_alert(
            user=self.users["author"], id=uuid.uuid4(), type="panic", lat=6.44, lng=3.35
        )

    def _create_gate_events(self):
        officer = self.users["assignee"]
        for name, direction in (("gate_exit", "exit"), ("gate_entry", "entry")):
            self.records[name], _ = record_event(
                user=officer, id=uuid.uuid4(), plate="AB123CD", site=self.site, direction=direction
            )
        self.records["vehicle"] = self.records["gate_exit"].vehicle
        self.records["gate_photo"] = import_photo(officer, "gate", self.records["gate_exit"])

    def _create_incident(self):
        author = self.users["author"]
        incident = IncidentFactory(
            reporter=author, assignee=self.users["assignee"], status="assigned"
        )
        upload, _ = create_upload(
            user=author,
            id=uuid.uuid4(),
            parent_type="incident",
            parent_id=incident.id,
            kind="photo",
            byte_count=len(PHOTO),
        )
        self.records.update(
            incident=incident,
            incident_photo=import_photo(author, "incident", incident),
            note=NoteFactory(incident=incident),
            upload=upload,
            witness=WitnessFactory(incident=incident),
        )

    def _create_patrols(self):
        officer = self.users["assignee"]
        active_run, scheduled_run = PatrolRunFactory.create_batch(2, officer=officer)
        start_run(user=officer, run_id=active_run.id, at=timezone.now())
        self.records.update(
            active_run=active_run,
            checkpoint=self.site.checkpoints.get(id=active_run.schedule.checkpoint_ids[0]),
            schedule=active_run.schedule,
            scheduled_run=scheduled_run,
        )

    def _create_visitors(self):
        for status in ("pending", "approved", "checked_in"):
            self.records[f"{status}_visitor"] = VisitorFactory(
                site=self.site, requester=self.users["author"], status=status
            )

    def _create_muster(self):
        muster, _ = start_muster(supervisor=self.users["supervisor"], site=self.site)
        self.records.update(muster=muster, roll_entry=muster.entries.get(user=self.users["staff"]))


def import_photo(uploader, parent_type, parent):
    return import_file(
        uploader=uploader, parent_type=parent_type, parent_id=parent.id, kind="photo", content=PHOTO
    )
