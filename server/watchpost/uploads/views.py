from typing import Any
from uuid import UUID

from django.http import Http404, HttpResponseBase
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework import status
from rest_framework.exceptions import UnsupportedMediaType
from rest_framework.renderers import BaseRenderer
from rest_framework.request import Request
from rest_framework.response import Response

from watchpost.core.database import release_connection
from watchpost.core.roles import ALL_ROLES
from watchpost.core.views import OrganisationViewSet
from watchpost.uploads import selectors, serializers, services
from watchpost.uploads.downloads import build_download_response
from watchpost.uploads.limits import MAX_CHUNK_BYTES

CHUNK_CONTENT_TYPE = "application/offset+octet-stream"
DOWNLOAD_RESPONSES = {(200, "*/*"): OpenApiTypes.BINARY, (206, "*/*"): OpenApiTypes.BINARY}


class MediaViewSet(OrganisationViewSet):
    # The parent record decides who may attach and who may download.
    allowed_roles = dict.fromkeys(("create", "retrieve", "get_thumbnail"), ALL_ROLES)

    def perform_content_negotiation(
        self, request: Request, force: bool = False
    ) -> tuple[BaseRenderer, str]:
        # An image loader sends "Accept: image/*", which no renderer matches.
        return super().perform_content_negotiation(request, force=True)

    @extend_schema(
        request=serializers.CreateUploadSerializer,
        responses={200: serializers.UploadSerializer, 201: serializers.UploadSerializer},
    )
    def create(self, request: Request) -> Response:
        body = self.validate_body(serializers.CreateUploadSerializer)
        item, is_new = services.create_upload(user=self.user, **body)
        return Response(
            serializers.UploadSerializer(item).data,
            status=status.HTTP_201_CREATED if is_new else status.HTTP_200_OK,
            headers={"Location": f"{item.url}/upload"},
        )

    @extend_schema(responses=DOWNLOAD_RESPONSES)
    def retrieve(self, request: Request, pk: UUID) -> HttpResponseBase:
        item = selectors.get_downloadable_item(self.user, pk)
        return self._stream_file(item.file_name, item.content_type, item.byte_count)

    @extend_schema(responses=DOWNLOAD_RESPONSES)
    def get_thumbnail(self, request: Request, pk: UUID) -> HttpResponseBase:
        item = selectors.get_downloadable_item(self.user, pk)
        if item.thumbnail_url is None:
            raise Http404
        return self._stream_file(item.thumbnail_name, "image/jpeg", item.thumbnail_byte_count)

    def _stream_file(self, name: str, content_type: str, byte_count: int) -> HttpResponseBase:
        # Django would otherwise hold the connection until the last byte is sent.
        release_connection()
        return build_download_response(
            name=name,
            content_type=content_type,
            byte_count=byte_count,
            range_header=self.request.headers.get("Range", ""),
        )


class UploadViewSet(OrganisationViewSet):
    allowed_roles = dict.fromkeys(("retrieve", "append_chunk", "destroy"), ALL_ROLES)
    max_body_bytes = MAX_CHUNK_BYTES

    @extend_schema(responses=serializers.UploadSerializer)
    def retrieve(self, request: Request, pk: UUID) -> Response:
        item = get_object_or_404(selectors.get_own_uploads(self.user), id=pk)
        headers: dict[str, Any] = {
            "Upload-Length": item.byte_count,
            "Upload-Offset": item.received_byte_count,
        }
        return Response(serializers.UploadSerializer(item).data, headers=headers)

    @extend_schema(
        parameters=[OpenApiParameter("Upload-Offset", int, "header", required=True)],
        request={CHUNK_CONTENT_TYPE: OpenApiTypes.BINARY},
        responses={204: None},
    )
    def append_chunk(self, request: Request, pk: UUID) -> Response:
        item = get_object_or_404(selectors.get_own_uploads(self.user), id=pk)
        if request.content_type != CHUNK_CONTENT_TYPE:
            raise UnsupportedMediaType(request.content_type)
        headers = serializers.ChunkHeadersSerializer(
            data={"upload_offset": request.headers.get("Upload-Offset")}
        )
        headers.is_valid(raise_exception=True)
        offset = services.append_chunk(
            item=item, offset=headers.validated_data["upload_offset"], content=request.read()
        )
        return Response(status=status.HTTP_204_NO_CONTENT, headers={"Upload-Offset": str(offset)})

    @extend_schema(responses={204: None})
    def destroy(self, request: Request, pk: UUID) -> Response:
        services.cancel_upload(user=self.user, item_id=pk)
        return Response(status=status.HTTP_204_NO_CONTENT)
