import pytest
from django.core.management import CommandError, call_command

from curlew.back_office.management.commands import create_operator
from curlew.back_office.models import Authenticator
from curlew.back_office.tests.helpers import OPERATOR_EMAIL, generate_code, is_signed_in, sign_in
from dev.testing.factories import PASSWORD

pytestmark = pytest.mark.django_db


def run_create_operator(monkeypatch, email=OPERATOR_EMAIL, password=PASSWORD):
    monkeypatch.setattr(create_operator, "getpass", lambda prompt: password)
    call_command("create_operator", email)


def test_new_operator_gets_an_authenticator_qr_code(monkeypatch, capsys):
    run_create_operator(monkeypatch)

    output = capsys.readouterr().out
    assert "█" in output
    assert Authenticator.objects.get().config_url in output


def test_weak_password_is_rejected(monkeypatch):
    with pytest.raises(CommandError):
        run_create_operator(monkeypatch, password="password")


def test_email_of_a_user_is_rejected(monkeypatch, user):
    with pytest.raises(CommandError, match="already exists"):
        run_create_operator(monkeypatch, email=user.email.upper())


def test_disabled_operator_is_signed_out(operator_client):
    call_command("disable_operator", OPERATOR_EMAIL)

    assert not is_signed_in(operator_client)


def test_replacing_an_authenticator_signs_its_operator_out(operator_client):
    call_command("replace_authenticator", OPERATOR_EMAIL)

    assert not is_signed_in(operator_client)


def test_replaced_authenticator_cannot_sign_in(client, authenticator):
    call_command("replace_authenticator", OPERATOR_EMAIL)

    sign_in(client, generate_code(authenticator))

    assert not is_signed_in(client)


def test_replacement_authenticator_signs_in(client, authenticator):
    call_command("replace_authenticator", OPERATOR_EMAIL)

    sign_in(client, generate_code(Authenticator.objects.get()))

    assert is_signed_in(client)


def test_disabled_operator_gets_no_authenticator(authenticator):
    call_command("disable_operator", OPERATOR_EMAIL)

    with pytest.raises(CommandError, match="No active operator"):
        call_command("replace_authenticator", OPERATOR_EMAIL)
