from curlew.notifications.selectors import MAX_UNREAD_COUNT
from curlew.notifications.tests.helpers import list_notifications, notify_of_purchase


def get_unread_count(api):
    return api.get("/api/v1/notifications/unread-count").json()["unreadCount"]


def test_inbox_pages_run_from_newest_to_oldest(api, user):
    for title in ["First", "Second", "Third"]:
        notify_of_purchase(user, title)

    first_page = api.get("/api/v1/notifications", {"limit": 2}).json()
    last_page = api.get("/api/v1/notifications", {"cursor": first_page["nextCursor"]}).json()

    titles = [item["title"] for item in first_page["results"] + last_page["results"]]
    assert titles == ["Third", "Second", "First"]


def test_inbox_omits_notifications_of_other_users(api, other_user):
    notify_of_purchase(other_user)

    assert list_notifications(api) == []


def test_inbox_runs_a_fixed_number_of_queries(api, user, django_assert_num_queries):
    for _ in range(5):
        notify_of_purchase(user)

    with django_assert_num_queries(2):
        list_notifications(api)


def test_marking_one_read_lowers_the_unread_count(api, user):
    notify_of_purchase(user)
    notify_of_purchase(user)

    api.post(f"/api/v1/notifications/{list_notifications(api)[0]['id']}/read")

    assert get_unread_count(api) == 1


def test_marking_all_read_changes_only_the_users_inbox(api, user, other_api, other_user):
    notify_of_purchase(user)
    notify_of_purchase(other_user)

    api.post("/api/v1/notifications/read")

    assert (get_unread_count(api), get_unread_count(other_api)) == (0, 1)


def test_unread_count_stops_at_its_maximum(api, user):
    for _ in range(MAX_UNREAD_COUNT + 1):
        notify_of_purchase(user)

    assert get_unread_count(api) == MAX_UNREAD_COUNT
