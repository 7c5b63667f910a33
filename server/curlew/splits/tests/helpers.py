from dev.testing.request_bodies import STEP_UP_PROOF


def create_equal_split(api, total, mobiles, *, key=None, **fields):
    """Split `total` between the user of `api` and `mobiles`."""
    participants = [{"mobile": mobile} for mobile in [api.device_login.user.mobile, *mobiles]]
    body = {"title": "Dinner", "total": total, "currency": "AUD", "mode": "equal"}
    return api.post_money_action(
        "/api/v1/splits", {**body, "participants": participants, **fields}, key
    )


def create_custom_split(api, total, mobile_amount_pairs, **fields):
    participants = [{"mobile": mobile, "amount": amount} for mobile, amount in mobile_amount_pairs]
    return create_equal_split(api, total, [], mode="custom", participants=participants, **fields)


def split_purchase(api, purchase, total, mobiles, **fields):
    transaction_id = str(purchase.get_record().transaction_id)
    return create_equal_split(api, total, mobiles, sourceTransactionId=transaction_id, **fields)


def get_split(api, split):
    return api.get(f"/api/v1/splits/{split['id']}").json()


def list_share_values(split, field_name):
    return [share[field_name] for share in split["shares"]]


def pay_share(api, share, *, key=None, proof=STEP_UP_PROOF, **body):
    if proof is not None:
        body["stepUpProof"] = proof
    return api.post_money_action(f"/api/v1/split-shares/{share['id']}/pay", body, key)


def decline_share(api, share):
    return api.post(f"/api/v1/split-shares/{share['id']}/decline")


def cancel_share(api, share):
    return api.post(f"/api/v1/split-shares/{share['id']}/cancel")


def add_participant(api, split, mobile, **body):
    return api.post(f"/api/v1/splits/{split['id']}/shares", {"mobile": mobile, **body})


def replace_participant(api, share, mobile, **body):
    return api.post(f"/api/v1/split-shares/{share['id']}/replace", {"mobile": mobile, **body})


def mark_share_paid(api, share):
    return api.post(f"/api/v1/split-shares/{share['id']}/mark-paid")


def repay_share(api, share, **body):
    body["stepUpProof"] = STEP_UP_PROOF
    return api.post_money_action(f"/api/v1/split-shares/{share['id']}/repay", body)


def mark_share_repaid(api, share):
    return api.post(f"/api/v1/split-shares/{share['id']}/mark-repaid")


def cancel_split(api, split):
    return api.post(f"/api/v1/splits/{split['id']}/cancel")


def remind_participants(api, split, **body):
    return api.post(f"/api/v1/splits/{split['id']}/remind", body)


def create_overpaid_share(api, mobile):
    """Return a share of `mobile` that was paid, and then fell by AUD 30."""
    split = create_equal_split(api, "180", [mobile]).json()
    mark_share_paid(api, split["shares"][1])
    return add_participant(api, split, "+61491570313").json()["shares"][1]


def build_unregistered_mobiles(count):
    return [f"+614915701{index:02}" for index in range(count)]
