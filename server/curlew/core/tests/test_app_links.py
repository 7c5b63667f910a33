"""No test here has database access, which proves that the pages read no record."""

import re

import pytest

from curlew.core.app_links import LINK_KINDS

RECORD_ID = "3f2b8c1e-7a4d-4e9b-b1c2-5d6e7f8a9b0c"
FINGERPRINT = ":".join(["AB"] * 32)


@pytest.mark.parametrize("path", ["pay/61491570156", f"groups/{RECORD_ID}", f"splits/{RECORD_ID}"])
def test_page_links_to_the_same_path_in_the_app(client, path):
    assert f'href="curlew://{path}"' in client.get(f"/{path}").text


def test_app_link_keeps_only_the_payment_parameters(client):
    response = client.get("/pay/61491570156?fbclid=abc&currency=EUR&amount=12.50")

    assert 'href="curlew://pay/61491570156?amount=12.50&amp;currency=EUR"' in response.text


def test_pages_of_two_payment_links_differ_only_in_their_app_link(client):
    responses = [client.get("/pay/61491570156?amount=9.00&currency=AUD"), client.get("/pay/1")]

    first_page, second_page = [re.sub(r'"curlew://.*?"', "", page.text) for page in responses]

    assert first_page == second_page


def test_markup_in_a_parameter_stays_text(client):
    assert "<script>" not in client.get('/pay/61491570156?amount="><script>').text


def test_page_is_kept_out_of_referrers_and_search_indexes(client):
    response = client.get("/pay/61491570156")

    assert (response["Referrer-Policy"], response["X-Robots-Tag"]) == ("no-referrer", "noindex")


def test_download_redirects_to_the_configured_address(client, settings):
    assert client.get("/download")["Location"] == settings.APP_DOWNLOAD_URL


def test_download_names_the_stores_without_a_configured_address(client, settings):
    settings.APP_DOWNLOAD_URL = ""

    assert "App Store or Google Play" in client.get("/download").text


def test_apple_association_covers_links_and_passwords(client, settings):
    settings.APNS_TEAM_ID, settings.APNS_TOPIC = "TEAM123456", "au.curlew.wallet"

    association = client.get("/.well-known/apple-app-site-association").json()

    [details] = association["applinks"]["details"]
    assert details["appIDs"] == association["webcredentials"]["apps"]
    assert details["appIDs"] == ["TEAM123456.au.curlew.wallet"]
    assert {"/": "/pay/*"} in details["components"]


def test_asset_links_name_the_signing_certificates(client, settings):
    settings.ANDROID_CERT_FINGERPRINTS = [FINGERPRINT]

    [statement] = client.get("/.well-known/assetlinks.json").json()

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "au.curlew.wallet",
        "sha256_cert_fingerprints": [FINGERPRINT],
    }


def test_asset_links_are_empty_without_a_certificate(client):
    assert client.get("/.well-known/assetlinks.json").json() == []


def test_android_manifest_lists_the_same_paths(settings):
    manifest = (settings.BASE_DIR.parent / "android/app/src/main/AndroidManifest.xml").read_text()

    assert re.findall(r'pathPrefix="/(\w+)/"', manifest) == LINK_KINDS
