from curlew.users.models import User
from dev.seeds.operator import seed_operators


def test_repeated_seeding_leaves_two_operators(db):
    seed_operators()
    seed_operators()

    assert User.objects.filter(groups__name="Operators").count() == 2
