import uuid
from urllib.parse import urlsplit

from django.test import Client

from dev.testing.request_bodies import STEP_UP_PROOF

# The names of the `group` fixture's members, in their order.
MIA, JACK, SAM = "Mia T.", "Jack O.", "Sam"
DINNER = {
    "title": "Dinner",
    "amount": "90",
    "currency": "AUD",
    "category": "food",
    "date": "2027-01-05",
}


def post_group(api, members, name="Japan crew"):
    return api.post("/api/v1/groups", {"name": name, "members": members})


def accept_invitation(api, group):
    return api.post(f"/api/v1/groups/{group['id']}/accept")


def decline_invitation(api, group):
    return api.post(f"/api/v1/groups/{group['id']}/decline")


def create_joined_group(api, *member_apis):
    """Return a group of the users of `api` and `member_apis`, and then the guest Sam."""
    users = [member_api.device_login.user for member_api in member_apis]
    members = [{"name": user.legal_name, "mobile": user.mobile} for user in users]
    group = post_group(api, [*members, {"name": SAM}]).json()
    for member_api in member_apis:
        accept_invitation(member_api, group)
    return get_group(api, group)


def get_group(api, group):
    return api.get(f"/api/v1/groups/{group['id']}").json()


def get_overview(api):
    return api.get("/api/v1/groups").json()


def get_member(group, name):
    return next(member for member in group["members"] if member["name"] == name)


def get_member_path(group, name):
    return f"/api/v1/group-members/{get_member(group, name)['id']}"


def get_balances(api, group):
    return {member["name"]: member["balanceAUD"] for member in get_group(api, group)["members"]}


def add_member(api, group, **body):
    return api.post(f"/api/v1/groups/{group['id']}/members", body)


def remind_member(api, group, name):
    return api.post(f"{get_member_path(group, name)}/remind")


def open_guest_link(member, **query):
    return Client().get(urlsplit(member["linkUrl"]).path, query)


def post_expense(api, group=None, *, payer=None, **fields):
    """Add AUD 90 to `group`, paid by the member named `payer` or else by the caller."""
    body = {"id": str(uuid.uuid4()), **DINNER}
    if group is not None:
        body["groupId"] = group["id"]
    if payer is not None:
        body["payerMemberId"] = get_member(group, payer)["id"]
    return api.post("/api/v1/expenses", body | fields)


def build_shares(group, field_name, values):
    """Return a share for each of the first members, with its value under `field_name`."""
    members = group["members"][: len(values)]
    return [
        {"memberId": member["id"], field_name: value}
        for member, value in zip(members, values, strict=True)
    ]


def build_equal_shares(group, *names):
    return [{"memberId": get_member(group, name)["id"]} for name in names]


def list_share_amounts(expense, field_name="amount"):
    return [share[field_name] for share in expense["shares"]]


def get_expense(api, expense):
    return api.get(f"/api/v1/expenses/{expense['id']}").json()


def edit_expense(api, expense, **fields):
    return api.patch(f"/api/v1/expenses/{expense['id']}", {"version": expense["version"], **fields})


def delete_expense(api, expense):
    return api.delete(f"/api/v1/expenses/{expense['id']}?version={expense['version']}")


def list_changes(api, group, **query):
    return api.get(f"/api/v1/groups/{group['id']}/changes", query).json()["results"]


def share_latest_purchase(api, group, **fields):
    purchase = get_group(api, group)["shareablePurchases"][0]
    body = {name: purchase[name] for name in ["title", "amount", "currency", "category"]}
    return post_expense(api, group, sourceTransactionId=purchase["transactionId"], **body | fields)


def send_payment(api, group, recipient, amount, *, key=None, proof=STEP_UP_PROOF, **fields):
    body = {"toMemberId": get_member(group, recipient)["id"], "amountAUD": amount, **fields}
    if proof is not None:
        body["stepUpProof"] = proof
    return api.post_money_action(f"/api/v1/groups/{group['id']}/sends", body, key)


def record_payment(api, group, sender, recipient, amount):
    body = {
        "fromMemberId": get_member(group, sender)["id"],
        "toMemberId": get_member(group, recipient)["id"],
        "amountAUD": amount,
    }
    return api.post(f"/api/v1/groups/{group['id']}/payments", body)


def reject_payment(api, payment):
    return api.post(f"/api/v1/group-payments/{payment['id']}/reject")


def get_latest_notification(user):
    notification = user.notifications.latest("created_at")
    return notification.title, notification.body
