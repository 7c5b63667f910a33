from curlew.notifications.tests.helpers import (
    list_notifications,
    notify_of_purchase,
    update_preference,
)


def list_preferences(api):
    return api.get("/api/v1/notification-preferences").json()


def list_muted_categories(api):
    return [item["category"] for item in list_preferences(api) if item["isMuted"]]


def test_categories_are_those_that_version_0_1_0_can_render(api):
    expected = ["purchases", "payments", "splits", "cashback", "rates", "account", "security"]

    assert [preference["category"] for preference in list_preferences(api)] == expected


def test_no_category_starts_muted(api):
    assert list_muted_categories(api) == []


def test_category_can_be_muted(api):
    update_preference(api, "rates", is_muted=True)

    assert list_muted_categories(api) == ["rates"]


def test_category_can_be_unmuted(api):
    update_preference(api, "rates", is_muted=True)

    update_preference(api, "rates", is_muted=False)

    assert list_muted_categories(api) == []


def test_only_security_is_listed_as_mandatory(api):
    categories = [item["category"] for item in list_preferences(api) if not item["canMute"]]

    assert categories == ["security"]


def test_security_cannot_be_muted(api):
    assert update_preference(api, "security", is_muted=True).status_code == 400


def test_muted_notification_still_reaches_the_inbox(api, user):
    update_preference(api, "purchases", is_muted=True)

    notify_of_purchase(user)

    assert len(list_notifications(api)) == 1


def test_list_runs_a_fixed_number_of_queries(api, django_assert_num_queries):
    for category in ["purchases", "rates", "splits"]:
        update_preference(api, category, is_muted=True)

    with django_assert_num_queries(2):
        list_preferences(api)
