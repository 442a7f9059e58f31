"""Uses a site as the parent record, so that these tests depend on no feature's rules."""

from uuid import uuid4

import pytest
from django.core.files.storage import default_storage
from moto.server import ThreadedMotoServer
from rest_framework.exceptions import PermissionDenied

from watchpost.core.errors import ConflictError
from watchpost.core.roles import Role
from watchpost.sites.models import Site
from watchpost.uploads.choices import MediaKind, MediaParentType
from watchpost.uploads.parents import PARENTS, MediaParent
from watchpost.uploads.tests.helpers import MediaClient


def check_attachment(user, site, queued_duration):
    if user.role == Role.STAFF:
        raise PermissionDenied("Staff can't attach.")
    if site.archived_at:
        raise ConflictError("The record is closed.")


@pytest.fixture(autouse=True)
def changed_parent_ids(monkeypatch):
    parent_ids = []
    for parent_type, kinds, max_item_count in [
        (MediaParentType.INCIDENT, frozenset(MediaKind), 3),
        (MediaParentType.GATE, frozenset({MediaKind.PHOTO}), 1),
    ]:
        parent = MediaParent(
            parent_type=parent_type,
            kinds=kinds,
            max_item_count=max_item_count,
            get_visible_records=lambda user: Site.objects.filter(id=user.current_site_id),
            check_attachment=check_attachment,
            notify_change=parent_ids.append,
        )
        monkeypatch.setitem(PARENTS, parent_type, parent)
    return parent_ids


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path


@pytest.fixture(scope="session")
def s3_url():
    server = ThreadedMotoServer(ip_address="127.0.0.1", port=0, verbose=False)
    server.start()
    yield f"http://127.0.0.1:{server.get_host_and_port()[1]}"
    server.stop()


@pytest.fixture(params=["file-system", "s3"])
def each_storage(request, settings):
    if request.param == "s3":
        options = {
            "access_key": "test",
            "bucket_name": uuid4().hex,
            "endpoint_url": request.getfixturevalue("s3_url"),
            "region_name": "us-east-1",
            "secret_key": "test",
        }
        backend = "watchpost.uploads.s3.MediaS3Storage"
        settings.STORAGES = {"default": {"BACKEND": backend, "OPTIONS": options}}
        default_storage.bucket.create()


@pytest.fixture
def phone(officer, site):
    return MediaClient(officer, site)
