from django.http import HttpResponse
from django.utils.http import content_disposition_header
from rest_framework.renderers import BaseRenderer
from rest_framework.request import Request
from rest_framework.views import APIView


class PublicView(APIView):
    """An endpoint that takes no bearer token."""

    authentication_classes = ()
    permission_classes = ()


class FileView(APIView):
    """An endpoint that responds with a file, and with JSON only for an error."""

    def perform_content_negotiation(
        self, request: Request, force: bool = False
    ) -> tuple[BaseRenderer, str]:
        # The JSON renderer would reject `Accept: image/*` or `application/pdf` with 406.
        return super().perform_content_negotiation(request, force=True)


def build_download_response(content: bytes, *, file_name: str, media_type: str) -> HttpResponse:
    disposition = content_disposition_header(as_attachment=True, filename=file_name)
    return HttpResponse(
        content, content_type=media_type, headers={"Content-Disposition": disposition}
    )
