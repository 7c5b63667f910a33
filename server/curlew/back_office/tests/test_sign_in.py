from django.test import Client

from curlew.back_office.forms import EMAIL_ATTEMPT_LIMIT
from curlew.back_office.models import Authenticator
from curlew.back_office.tests.helpers import generate_code, is_signed_in, sign_in
from dev.seeds import operator as dev_operator


def test_password_and_code_sign_an_operator_in(client, authenticator):
    sign_in(client, generate_code(authenticator))

    assert is_signed_in(client)


def test_wrong_code_is_rejected(client, authenticator):
    sign_in(client, "1234567")

    assert not is_signed_in(client)


def test_wrong_password_is_rejected(client, authenticator):
    sign_in(client, generate_code(authenticator), password="wrong-password")

    assert not is_signed_in(client)


def test_error_does_not_reveal_a_correct_password(client, authenticator):
    wrong_code_response = sign_in(client, "1234567")
    wrong_password_response = sign_in(client, "1234567", password="wrong-password")

    assert (
        wrong_code_response.context["form"].errors == wrong_password_response.context["form"].errors
    )


def test_code_works_once(client, authenticator):
    code = generate_code(authenticator)
    sign_in(Client(), code)

    sign_in(client, code)

    assert not is_signed_in(client)


def test_session_without_the_second_factor_is_rejected(client, authenticator):
    client.force_login(authenticator.user)

    assert not is_signed_in(client)


def test_user_cannot_sign_in(client, user):
    authenticator = Authenticator.objects.create(user=user)

    sign_in(client, generate_code(authenticator), email=user.email)

    assert not is_signed_in(client)


def test_sign_in_is_throttled(client, authenticator):
    for _ in range(EMAIL_ATTEMPT_LIMIT.max_attempts):
        sign_in(client, "123456", password="wrong-password")

    response = sign_in(client, generate_code(authenticator))

    assert "Too many attempts" in response.text


def test_dev_operator_can_sign_in(client, db):
    dev_operator.seed_operators()

    code = dev_operator.generate_operator_code()
    sign_in(client, code, dev_operator.OPERATOR_EMAILS[0], dev_operator.OPERATOR_PASSWORD)

    assert is_signed_in(client)
