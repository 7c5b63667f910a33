"""The web page of a guest's link. It needs no JavaScript, no cookie and no account."""

from http import HTTPStatus

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.views.decorators.http import require_safe

from curlew.core.public_pages import protect_url, render_public_page
from curlew.groups.guest_statements import find_guest_statement


@require_safe
@protect_url
def serve_guest_page(request: HttpRequest, token: str) -> HttpResponse:
    statement = find_guest_statement(link_token=token, page_number=request.GET.get("page"))
    if statement is None:
        return render_public_page(request, "groups/link_ended.html", HTTPStatus.NOT_FOUND)
    return render_public_page(
        request,
        "groups/guest_page.html",
        statement=statement,
        app_download_url=settings.APP_DOWNLOAD_URL,
    )
