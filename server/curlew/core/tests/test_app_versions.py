import pytest

from curlew.idempotency.models import IdempotencyRecord


@pytest.fixture(autouse=True)
def _set_minimum_version(settings):
    settings.MINIMUM_APP_VERSION = "1.9.0"


def get_wallets(api, version):
    return api.get("/api/v1/wallets", headers={"App-Version": version})


@pytest.mark.parametrize("version", ["0.2.0", "1.8.99", "1.8.0-beta.1"])
def test_version_below_the_minimum_is_rejected(api, version):
    response = get_wallets(api, version)

    assert (response.status_code, response.json()["code"]) == (426, "app_update_required")


@pytest.mark.parametrize("version", ["1.9.0", "1.9.0-beta.1", "1.10.0", "2.0.0"])
def test_version_from_the_minimum_up_is_served(api, version):
    assert get_wallets(api, version).status_code == 200


def test_request_without_a_version_is_served(api):
    assert api.get("/api/v1/wallets").status_code == 200


@pytest.mark.parametrize("version", ["", "latest", "1", "1.².0", "9" * 5000])
def test_invalid_version_counts_as_none(api, version):
    assert get_wallets(api, version).status_code == 200


def test_every_version_is_served_without_a_minimum(api, settings):
    settings.MINIMUM_APP_VERSION = ""

    assert get_wallets(api, "0.0.1").status_code == 200


def test_rejected_write_leaves_its_idempotency_key_unused(api):
    headers = {"App-Version": "1.0.0", "Idempotency-Key": "6f1c1c1e-5a0e-4b53-9d0c-0f6f2f3f7a11"}

    response = api.post("/api/v1/notifications/read", headers=headers)

    assert (response.status_code, IdempotencyRecord.objects.count()) == (426, 0)


def test_web_origin_can_send_the_header(client, settings):
    settings.CORS_ALLOWED_ORIGINS = ["https://web.curlew.example"]
    headers = {"Origin": "https://web.curlew.example", "Access-Control-Request-Method": "GET"}

    response = client.options("/api/v1/wallets", headers=headers)

    assert "app-version" in response["Access-Control-Allow-Headers"]


def test_web_origin_can_read_the_rejection(client, settings):
    settings.CORS_ALLOWED_ORIGINS = ["https://web.curlew.example"]
    headers = {"Origin": "https://web.curlew.example", "App-Version": "1.0.0"}

    response = client.get("/api/v1/wallets", headers=headers)

    assert response["Access-Control-Allow-Origin"] == "https://web.curlew.example"
