from typing import IO, Any

from botocore.config import Config
from storages.backends.s3 import S3Storage


class MediaS3Storage(S3Storage):  # type: ignore[misc]
    def get_default_settings(self) -> dict[str, Any]:
        # The defaults wait 60 s, five times over. The phone and the worker retry anyway.
        config = Config(connect_timeout=5, read_timeout=30, retries={"total_max_attempts": 2})
        return {**super().get_default_settings(), "client_config": config}

    def _save(self, name: str, content: IO[bytes]) -> str:
        """Stream one PUT. The inherited multipart transfer buffers parts of 8 MiB."""
        content.seek(0)
        self.bucket.meta.client.put_object(Bucket=self.bucket_name, Key=name, Body=content)
        return name
