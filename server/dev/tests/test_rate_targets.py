from curlew.rate_targets.tests.helpers import create_target, list_targets


def test_reaching_a_target_ends_it(anonymous_api, api, user, rates):
    create_target(api)

    anonymous_api.post(f"/dev/users/{user.id}/rate-targets/reach")

    assert [target["state"] for target in list_targets(api)["recentlyEnded"]] == ["notified"]
