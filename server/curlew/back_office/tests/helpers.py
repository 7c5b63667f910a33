import pyotp

from dev.testing.factories import PASSWORD

OPERATOR_EMAIL = "priya@curlew.example"


def generate_code(authenticator):
    return pyotp.parse_uri(authenticator.config_url).now()


def sign_in(client, code, email=OPERATOR_EMAIL, password=PASSWORD):
    return client.post("/admin/login/", {"username": email, "password": password, "code": code})


def is_signed_in(client):
    return client.get("/admin/").status_code == 200


def list_records(client, url):
    return list(client.get(url).context["cl"].result_list)
