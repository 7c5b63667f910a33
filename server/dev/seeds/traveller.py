from django.db.transaction import atomic

from curlew.users.models import User
from dev.users import create_dev_user

TRAVELLER_EMAIL = "mia@example.com"
FRIEND_EMAIL = "jack@example.com"


@atomic
def seed_traveller() -> None:
    if User.objects.filter(email=TRAVELLER_EMAIL).exists():
        return
    balances = {"AUD": "1240.50", "EUR": "310", "JPY": "86400"}
    create_dev_user(email=TRAVELLER_EMAIL, mobile="+61491570006", balances=balances)
    create_dev_user(email=FRIEND_EMAIL, mobile="+61491570156", legal_name="Jack O'Brien")
