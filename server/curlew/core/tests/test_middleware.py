from django.core.files.uploadedfile import SimpleUploadedFile

from dev.testing.operators import create_operator_client

MEBIBYTE = 1024 * 1024


def post_files(api, *file_sizes):
    files = [SimpleUploadedFile("photo.jpg", bytes(file_size)) for file_size in file_sizes]
    return api.post("/api/v1/student-id", {"files": files}, format="multipart")


def test_oversized_json_body_is_rejected(api, settings):
    response = api.post("/api/v1/quotes", {"fromCurrency": "A" * settings.MAX_BODY_BYTES})

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")


def test_oversized_upload_is_rejected(api):
    response = post_files(api, 22 * MEBIBYTE)

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")


def test_two_files_of_the_maximum_size_reach_the_view(api):
    assert post_files(api, 10 * MEBIBYTE, 10 * MEBIBYTE).status_code != 413


def test_api_response_is_not_cacheable(api):
    assert api.get("/api/v1/wallets")["Cache-Control"] == "no-store"


def test_each_request_gets_its_own_id(api):
    assert api.get("/api/v1/me")["X-Request-ID"] != api.get("/api/v1/me")["X-Request-ID"]


def test_request_id_of_the_proxy_is_kept(api):
    response = api.get("/api/v1/me", headers={"X-Request-ID": "0123456789abcdef"})

    assert response["X-Request-ID"] == "0123456789abcdef"


def test_malformed_request_id_is_replaced(api):
    response = api.get("/api/v1/me", headers={"X-Request-ID": "mia@example.com"})

    assert response["X-Request-ID"] != "mia@example.com"


def test_operator_can_upload_a_large_file(db):
    file = SimpleUploadedFile("offers.csv", bytes(22 * MEBIBYTE))

    response = create_operator_client().post("/admin/offers/offerimport/add/", {"file": file})

    assert response.status_code != 413
