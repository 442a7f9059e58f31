from datetime import timedelta

import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from testing.clients import create_client
from testing.media import create_photo
from watchpost.uploads import processing, storage, tasks
from watchpost.uploads.limits import MIN_CHUNK_BYTES
from watchpost.uploads.models import MediaItem
from watchpost.uploads.tests.helpers import MediaClient, list_stored_names, read_body

PHOTO = create_photo((200, 200), "PNG")


def start_upload(phone):
    phone.create_upload(len(PHOTO))
    phone.send_content(PHOTO[:MIN_CHUNK_BYTES])


def age_items(field_name, age):
    MediaItem.objects.update(**{field_name: timezone.now() - age})


def fail_processing(phone, monkeypatch):
    def raise_error(*args):
        raise OSError

    with monkeypatch.context() as patch:
        patch.setattr(storage, "replace_file", raise_error)
        return phone.upload_file(PHOTO)


def test_a_finished_upload_keeps_only_its_file_and_thumbnail(phone, each_storage):
    phone.upload_file(PHOTO)

    item = MediaItem.objects.get()
    assert sorted(list_stored_names()) == [item.file_name, item.thumbnail_name]


def test_a_refused_upload_keeps_no_bytes(phone, each_storage):
    phone.upload_file(b"text")

    assert list_stored_names() == []


def test_a_repeat_reports_a_failure(phone):
    phone.upload_file(b"text")

    assert phone.create_upload(4).json()["item"]["uploadState"] == "failed"


def test_a_failed_upload_can_be_restarted(phone):
    phone.upload_file(bytes(len(PHOTO)))

    assert phone.upload_file(PHOTO, shouldRestart=True)["uploadState"] == "uploaded"


def test_a_finished_upload_cannot_be_restarted(phone):
    phone.upload_file(PHOTO)

    assert phone.create_upload(len(PHOTO), shouldRestart=True).json()["offset"] == len(PHOTO)


def test_a_claimed_item_is_not_processed_again_during_its_lease(phone, monkeypatch):
    fail_processing(phone, monkeypatch)

    tasks.process_received_uploads()

    assert phone.get_item()["uploadState"] == "pending"


def test_an_interrupted_join_is_repeated_after_its_lease(phone, each_storage, monkeypatch):
    fail_processing(phone, monkeypatch)
    age_items("processing_due_at", timedelta(seconds=1))

    tasks.process_received_uploads()

    assert read_body(phone.download_file()) == PHOTO


def test_an_item_that_keeps_interrupting_the_worker_fails(phone, monkeypatch):
    fail_processing(phone, monkeypatch)
    MediaItem.objects.update(processing_attempt_count=processing.MAX_ATTEMPT_COUNT)
    age_items("processing_due_at", timedelta(seconds=1))

    tasks.process_received_uploads()

    assert phone.get_item()["failureReason"] == processing.ATTEMPTS_EXHAUSTED_MESSAGE


def test_an_abandoned_upload_is_removed(phone, each_storage):
    start_upload(phone)
    age_items("last_received_at", timedelta(days=8))

    tasks.purge_abandoned_uploads()

    assert not MediaItem.objects.exists()
    assert list_stored_names() == []


def test_a_recent_upload_is_not_abandoned(phone):
    start_upload(phone)
    age_items("last_received_at", timedelta(days=6))

    tasks.purge_abandoned_uploads()

    assert phone.get_offset() == MIN_CHUNK_BYTES


def test_a_finished_upload_is_never_abandoned(phone):
    phone.upload_file(PHOTO)
    age_items("last_received_at", timedelta(days=800))

    tasks.purge_abandoned_uploads()

    assert read_body(phone.download_file()) == PHOTO


def test_cancelling_frees_the_slot(phone, officer, site, each_storage):
    phone.create_upload(parentType="gate")

    phone.http.delete(f"/media/{phone.id}/upload")

    assert MediaClient(officer, site).create_upload(parentType="gate").status_code == 201


def test_a_finished_upload_cannot_be_cancelled(phone):
    phone.upload_file(PHOTO)

    phone.http.delete(f"/media/{phone.id}/upload")

    assert read_body(phone.download_file()) == PHOTO


def test_only_the_uploader_can_cancel(phone, supervisor):
    start_upload(phone)

    create_client(supervisor).delete(f"/media/{phone.id}/upload")

    assert phone.get_offset() == MIN_CHUNK_BYTES


@pytest.mark.parametrize(("delay_minutes", "is_ready"), [(1, True), (6, False)])
def test_readiness_reports_a_missing_media_worker(phone, delay_minutes, is_ready):
    phone.create_upload()
    age_items("processing_due_at", timedelta(minutes=delay_minutes))

    assert APIClient().get("/health/ready").json()["checks"]["media"] is is_ready


@pytest.mark.parametrize("task", [tasks.process_received_uploads, tasks.purge_abandoned_uploads])
def test_media_tasks_avoid_the_queue_of_alert_deadlines(task):
    assert task.app.amqp.router.route({}, task.name)["queue"].name == "media"
