from django.urls import path

from curlew.loads import views
from curlew.loads.low_balance import views as low_balance_views

urlpatterns = [
    path("funding-cards", views.FundingCardsView.as_view()),
    path("funding-cards/<uuid:id>", views.FundingCardView.as_view()),
    path("loads", views.LoadsView.as_view()),
    path("loads/limits", views.LoadLimitsView.as_view()),
    path("loads/<uuid:id>", views.LoadView.as_view()),
    path("loads/<uuid:id>/cancel", views.CancelLoadView.as_view()),
    path("low-balance-rule", low_balance_views.LowBalanceRuleView.as_view()),
    path("low-balance-rule/alert", low_balance_views.LowBalanceAlertView.as_view()),
    path("low-balance-rule/top-up", low_balance_views.AutoTopUpView.as_view()),
    path("webhooks/processor", views.ProcessorWebhookView.as_view()),
]
