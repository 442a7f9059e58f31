import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from testing.concurrency import run_concurrently
from testing.media import create_movie
from watchpost.uploads import tasks
from watchpost.uploads.limits import MIN_CHUNK_BYTES
from watchpost.uploads.tests.helpers import (
    MediaClient,
    list_stored_names,
    read_body,
)

VIDEO = create_movie(sample_byte_count=3 * MIN_CHUNK_BYTES + 1000)
FIRST_CHUNK = VIDEO[:MIN_CHUNK_BYTES]


@pytest.fixture(autouse=True)
def announced_video(phone):
    phone.create_upload(len(VIDEO), kind="video")


def finish_upload(phone):
    phone.send_content(VIDEO, start=phone.get_offset())
    tasks.process_received_uploads()
    return read_body(phone.download_file())


@pytest.mark.parametrize("chunk_count", range(5))
def test_an_upload_cut_after_any_chunk_finishes_identical(phone, each_storage, chunk_count):
    phone.send_content(VIDEO[: chunk_count * MIN_CHUNK_BYTES])

    assert finish_upload(phone) == VIDEO


@pytest.mark.parametrize("chunk_index", range(4))
def test_an_upload_cut_while_storing_any_chunk_finishes_identical(
    phone, each_storage, monkeypatch, chunk_index
):
    offset = chunk_index * MIN_CHUNK_BYTES
    phone.send_content(VIDEO[:offset])
    save = default_storage.save

    def save_and_fail(name, content):
        save(name, ContentFile(content.read(10)))
        raise OSError("Disk failure")

    with monkeypatch.context() as patch:
        patch.setattr(default_storage, "save", save_and_fail)
        with pytest.raises(OSError, match="Disk failure"):
            phone.send_chunk(offset, VIDEO[offset : offset + MIN_CHUNK_BYTES])

    assert finish_upload(phone) == VIDEO
    assert len(list_stored_names()) == 1


def test_a_repeated_chunk_is_a_conflict(phone):
    phone.send_chunk(0, FIRST_CHUNK)

    response = phone.send_chunk(0, FIRST_CHUNK)

    assert (response.status_code, response.json()["code"]) == (409, "offset_mismatch")
    assert phone.get_offset() == MIN_CHUNK_BYTES


@pytest.mark.django_db(transaction=True)
def test_one_of_several_concurrent_chunks_is_kept(phone, officer, site, each_storage):
    phones = [MediaClient(officer, site) for _ in range(3)]
    for other_phone in phones:
        other_phone.id = phone.id

    responses = run_concurrently([lambda p=p: p.send_chunk(0, FIRST_CHUNK) for p in phones])

    assert sorted(response.status_code for response in responses) == [204, 409, 409]
    assert finish_upload(phone) == VIDEO


@pytest.mark.parametrize(
    ("offset", "content", "status"),
    [
        (MIN_CHUNK_BYTES, FIRST_CHUNK, 409),
        (10**30, FIRST_CHUNK, 409),
        (-1, FIRST_CHUNK, 400),
        ("", FIRST_CHUNK, 400),
        (0, b"", 400),
        (0, b"short", 400),
        (0, VIDEO + b"x", 400),
    ],
    ids=["gap", "huge", "negative", "blank", "empty", "short", "overlong"],
)
def test_a_bad_chunk_is_refused(phone, offset, content, status):
    assert phone.send_chunk(offset, content).status_code == status
    assert phone.get_offset() == 0


def test_a_chunk_needs_the_tus_content_type(phone):
    assert phone.send_chunk(0, FIRST_CHUNK, "application/json").status_code == 415


def test_only_the_uploader_can_append(phone, supervisor, site):
    other_phone = MediaClient(supervisor, site)
    other_phone.id = phone.id

    assert other_phone.send_chunk(0, FIRST_CHUNK).status_code == 404
