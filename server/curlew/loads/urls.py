from django.urls import path

from curlew.loads import views

urlpatterns = [
    path("funding-cards", views.FundingCardsView.as_view()),
    path("funding-cards/<uuid:id>", views.FundingCardView.as_view()),
    path("loads", views.LoadsView.as_view()),
    path("loads/limits", views.LoadLimitsView.as_view()),
    path("loads/<uuid:id>", views.LoadView.as_view()),
    path("loads/<uuid:id>/cancel", views.CancelLoadView.as_view()),
    path("webhooks/processor", views.ProcessorWebhookView.as_view()),
]
