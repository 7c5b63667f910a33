"""The https links that open the app, and the files that let iOS and Android verify them."""

from urllib.parse import urlencode

from django.conf import settings
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import redirect
from django.urls import path, re_path
from django.views.decorators.cache import cache_control
from django.views.decorators.http import require_safe

from curlew.core.public_pages import protect_url, render_public_page

APP_SCHEME = "curlew"
ANDROID_PACKAGE_NAME = "au.curlew.wallet"
# AndroidManifest.xml and src/navigation/parseLink.ts list the same paths.
LINK_KINDS = ["groups", "pay", "splits", "transactions"]
PAYMENT_PARAMETERS = ["amount", "currency"]

cache_for_an_hour = cache_control(public=True, max_age=60 * 60)


@require_safe
@protect_url
def serve_link_page(request: HttpRequest, kind: str, identifier: str) -> HttpResponse:
    """Reads no record, so the page cannot reveal whether `identifier` exists or whose it is."""
    # Messaging apps append tracking parameters, which version 0.1.0 of the app rejects.
    query = urlencode(
        {name: request.GET[name] for name in PAYMENT_PARAMETERS if name in request.GET}
    )
    return render_public_page(
        request,
        "core/app_link.html",
        is_payment=kind == "pay",
        app_url=f"{APP_SCHEME}://{kind}/{identifier}?{query}".removesuffix("?"),
        app_download_url=settings.APP_DOWNLOAD_URL,
    )


@require_safe
def serve_download_page(request: HttpRequest) -> HttpResponse:
    if settings.APP_DOWNLOAD_URL:
        return redirect(settings.APP_DOWNLOAD_URL)
    return render_public_page(request, "core/download.html")


@require_safe
@cache_for_an_hour
def serve_apple_association(request: HttpRequest) -> JsonResponse:
    app_ids = [f"{settings.APNS_TEAM_ID}.{settings.APNS_TOPIC}"]
    components = [{"/": f"/{kind}/*"} for kind in LINK_KINDS]
    return JsonResponse(
        {
            "applinks": {"details": [{"appIDs": app_ids, "components": components}]},
            "webcredentials": {"apps": app_ids},
        }
    )


@require_safe
@cache_for_an_hour
def serve_android_asset_links(request: HttpRequest) -> JsonResponse:
    statement = {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": ANDROID_PACKAGE_NAME,
            "sha256_cert_fingerprints": settings.ANDROID_CERT_FINGERPRINTS,
        },
    }
    return JsonResponse([statement] if settings.ANDROID_CERT_FINGERPRINTS else [], safe=False)


urlpatterns = [
    path(".well-known/apple-app-site-association", serve_apple_association),
    path(".well-known/assetlinks.json", serve_android_asset_links),
    path("download", serve_download_page),
    re_path(
        rf"^(?P<kind>{'|'.join(LINK_KINDS)})/(?P<identifier>[0-9a-f-]{{1,36}})$", serve_link_page
    ),
]
