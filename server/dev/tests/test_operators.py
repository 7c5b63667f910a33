from django.test import Client


def sign_in_operator(operator):
    fields = {"username": operator["email"], "password": operator["password"]}
    return Client().post("/admin/login/", {**fields, "code": operator["code"]})


def test_two_new_operators_sign_in_with_the_same_code(anonymous_api, clock):
    operators = [anonymous_api.post("/dev/operators").json() for _ in range(2)]

    assert [sign_in_operator(operator).status_code for operator in operators] == [302, 302]
