from uuid import uuid4

from asgiref.sync import async_to_sync
from django.core.files.storage import default_storage

from testing.clients import create_client
from watchpost.uploads import tasks
from watchpost.uploads.limits import MIN_CHUNK_BYTES


class MediaClient:
    """Makes the requests of one phone, for one file at a time."""

    def __init__(self, user, parent):
        self.http = create_client(user)
        self.parent = parent
        self.id = uuid4()

    def create_upload(self, byte_count=100, **fields):
        body = {
            "id": self.id,
            "parentType": "incident",
            "parentId": self.parent.id,
            "kind": "photo",
            "bytes": byte_count,
        }
        return self.http.post("/media", body | fields)

    def send_chunk(self, offset, content, content_type="application/offset+octet-stream"):
        return self.http.generic(
            "PATCH",
            f"/media/{self.id}/upload",
            content,
            CONTENT_TYPE=content_type,
            content_type=content_type,
            headers={"Upload-Offset": str(offset)},
        )

    def send_content(self, content, start=0):
        for offset in range(start, len(content), MIN_CHUNK_BYTES):
            response = self.send_chunk(offset, content[offset : offset + MIN_CHUNK_BYTES])
            assert response.status_code == 204

    def get_offset(self):
        return int(self.http.head(f"/media/{self.id}/upload")["Upload-Offset"])

    def get_item(self):
        return self.http.get(f"/media/{self.id}/upload").json()["item"]

    def upload_file(self, content, **fields):
        """Send content, run the worker's task, and return the item."""
        assert self.create_upload(len(content), **fields).status_code in (200, 201)
        self.send_content(content)
        tasks.process_received_uploads()
        return self.get_item()

    def download_file(self, suffix="", **headers):
        return self.http.get(f"/media/{self.id}{suffix}", headers=headers)


@async_to_sync
async def read_blocks(response):
    return [block async for block in response.streaming_content]


def read_body(response):
    return b"".join(read_blocks(response))


def list_stored_names(directory=""):
    directories, names = default_storage.listdir(directory)
    return [directory + name for name in names] + [
        name for child in directories for name in list_stored_names(f"{directory}{child}/")
    ]
