from django.contrib import admin
from django.urls import URLPattern, URLResolver, include, path, re_path

from curlew.account_closure.bank_details_page import serve_bank_details_page
from curlew.account_security.views.freeze_page import serve_freeze_page
from curlew.groups.views.guest_page import serve_guest_page
from curlew.loads.return_page import serve_return_page
from curlew.splits.invite_page import serve_invite_page

API_APPS = [
    # Django tries the apps in order, and card traffic is the most time-critical.
    "purchases",
    "account_closure",
    "account_security",
    "annotations",
    "cards",
    "cashback",
    "core",
    "disputes",
    "groups",
    "home",
    "idempotency",
    "ledger",
    "loads",
    "notifications",
    "offers",
    "onboarding",
    "payment_approvals",
    "pricing",
    "rate_targets",
    "rates",
    "sends",
    "splits",
    "statements",
    "students",
    "support",
    "swaps",
    "transaction_history",
    "trips",
    "users",
]

urlpatterns: list[URLPattern | URLResolver] = [
    *(path("api/v1/", include(f"curlew.{app_name}.urls")) for app_name in API_APPS),
    path("", include("curlew.core.app_links")),
    path("admin/", admin.site.urls),
    path("bank-details/<str:token>", serve_bank_details_page, name="closure_bank_details"),
    # Users type this URL, so it also accepts a trailing slash.
    re_path(r"^freeze/?$", serve_freeze_page, name="emergency_freeze"),
    # These have no end anchor, because a link copied from a message can keep its punctuation.
    re_path(r"^guest/(?P<token>[-\w]+)", serve_guest_page, name="guest_page"),
    re_path(r"^invites/(?P<token>[-\w]+)", serve_invite_page, name="share_invite"),
    path("loads/return", serve_return_page, name="load_return"),
]

handler404 = "curlew.core.error_responses.respond_not_found"
handler500 = "curlew.core.error_responses.respond_server_error"
