from django.urls import include, path

from config import urls as production_urls
from dev.card_events import (
    CHALLENGES_PATH,
    DELIVERIES_PATH,
    TOKEN_CODES_PATH,
    TOKEN_REQUESTS_PATH,
    TOKENS_PATH,
)
from dev.views.cards import CardEventsView, IssuedCardView, TokenStatusView
from dev.views.identity_outcomes import IdentityOutcomesView
from dev.views.inbox import InboxView
from dev.views.loads import LoadEventsView, ProcessLowBalanceView, serve_bank_page
from dev.views.offers import serve_offer_image
from dev.views.operators import OperatorsView
from dev.views.payouts import SyncPayoutsView
from dev.views.rates import RatesView, ReachRateTargetsView
from dev.views.students import ApproveStudentIdView, RejectStudentIdView, StudentIdView
from dev.views.users import LoginsView, UsersView

urlpatterns = [
    *production_urls.urlpatterns,
    path("dev/", include("dev.console.urls")),
    path("dev/bank/<slug:charge_ref>", serve_bank_page, name="bank_page"),
    path("dev/card-challenges", CardEventsView.as_view(webhook_path=CHALLENGES_PATH)),
    path("dev/card-deliveries", CardEventsView.as_view(webhook_path=DELIVERIES_PATH)),
    path("dev/card-events", CardEventsView.as_view()),
    path("dev/card-token-codes", CardEventsView.as_view(webhook_path=TOKEN_CODES_PATH)),
    path("dev/card-token-requests", CardEventsView.as_view(webhook_path=TOKEN_REQUESTS_PATH)),
    path("dev/card-tokens", CardEventsView.as_view(webhook_path=TOKENS_PATH)),
    path("dev/card-tokens/<str:token_ref>", TokenStatusView.as_view()),
    path("dev/cards/<uuid:card_id>", IssuedCardView.as_view()),
    path("dev/identity-outcomes", IdentityOutcomesView.as_view()),
    path("dev/inbox", InboxView.as_view()),
    path("dev/logins", LoginsView.as_view()),
    path("dev/offer-pictures/<slug:palette>/<slug:icon>.png", serve_offer_image),
    path("dev/operators", OperatorsView.as_view()),
    path("dev/rates", RatesView.as_view()),
    path("dev/users", UsersView.as_view()),
    path("dev/users/<uuid:user_id>/load-events", LoadEventsView.as_view()),
    path("dev/users/<uuid:user_id>/low-balance/process", ProcessLowBalanceView.as_view()),
    path("dev/users/<uuid:user_id>/payouts/sync", SyncPayoutsView.as_view()),
    path("dev/users/<uuid:user_id>/rate-targets/reach", ReachRateTargetsView.as_view()),
    path("dev/users/<uuid:user_id>/student-id", StudentIdView.as_view()),
    path("dev/users/<uuid:user_id>/student-id/approve", ApproveStudentIdView.as_view()),
    path("dev/users/<uuid:user_id>/student-id/reject", RejectStudentIdView.as_view()),
]

handler404 = production_urls.handler404
handler500 = production_urls.handler500
