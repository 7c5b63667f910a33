"""Nobody, not even a superuser, can edit a balance or any other record."""

import pytest
from django.apps import apps
from django.contrib import admin

from curlew.core.operator_admin import OperatorAdmin
from curlew.offers.models import OfferImport
from curlew.users.models import User
from dev.testing.factories import fund_wallet, get_balance
from dev.testing.operators import create_operator_client

MODEL_ADMINS = [
    admin.site.get_model_admin(model)
    for model in apps.get_models()
    if admin.site.is_registered(model)
]


@pytest.fixture
def superuser_request(rf):
    request = rf.get("/admin/")
    request.user = User(is_staff=True, is_superuser=True)
    return request


@pytest.fixture
def pages_and_inlines(superuser_request):
    inline_lists = [item.get_inline_instances(superuser_request) for item in MODEL_ADMINS]
    return [*MODEL_ADMINS, *(inline for inlines in inline_lists for inline in inlines)]


def test_every_page_extends_the_audited_base_class():
    assert [item for item in MODEL_ADMINS if not isinstance(item, OperatorAdmin)] == []


def test_no_record_can_be_changed(pages_and_inlines, superuser_request):
    assert not any(item.has_change_permission(superuser_request) for item in pages_and_inlines)


def test_no_record_can_be_deleted(pages_and_inlines, superuser_request):
    assert not any(item.has_delete_permission(superuser_request) for item in pages_and_inlines)


def test_only_offer_imports_can_be_added(pages_and_inlines, superuser_request):
    models = [
        item.model for item in pages_and_inlines if item.has_add_permission(superuser_request)
    ]

    assert models == [OfferImport]


def test_no_list_has_a_bulk_action(superuser_request):
    assert not any(item.get_actions(superuser_request) for item in MODEL_ADMINS)


def test_balance_posted_to_the_user_page_is_rejected(user):
    fund_wallet(user, "100")
    form = {
        "wallets-TOTAL_FORMS": 1,
        "wallets-INITIAL_FORMS": 1,
        "wallets-0-id": user.wallets.get(currency="AUD").id,
        "wallets-0-balance": "999",
    }

    response = create_operator_client().post(f"/admin/users/user/{user.id}/change/", form)

    assert response.status_code == 403
    assert get_balance(user) == 100
