import pytest

from curlew.loads.models import FundingCard, Load
from curlew.loads.tests.helpers import create_funding_card, create_load
from dev.fakes.funding_processor import SampleCard
from dev.testing.migrations import reapply_migrations

pytestmark = pytest.mark.django_db(transaction=True)
SCHEMA_MIGRATION = "0002_challenges_and_chargebacks"


def test_settled_load_gets_the_time_of_its_transaction(api, user):
    create_load(api, create_funding_card(api))
    Load.objects.update(settled_at=None)

    reapply_migrations("loads", SCHEMA_MIGRATION)

    assert Load.objects.get().settled_at == user.transactions.get().created_at


def test_only_a_card_whose_latest_load_was_declined_is_marked(api):
    create_load(api, create_funding_card(api))
    create_load(api, create_funding_card(api, SampleCard.DECLINED))
    FundingCard.objects.update(is_declined=False)

    reapply_migrations("loads", SCHEMA_MIGRATION)

    assert FundingCard.objects.get(is_declined=True).last4 == "0002"
