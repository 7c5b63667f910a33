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


def cancel_split(api, split):
    return api.post(f"/api/v1/splits/{split['id']}/cancel")


def remind_participants(api, split, **body):
    return api.post(f"/api/v1/splits/{split['id']}/remind", body)


def build_unregistered_mobiles(count):
    return [f"+614915701{index:02}" for index in range(count)]
