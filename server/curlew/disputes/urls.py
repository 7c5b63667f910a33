from django.urls import path

from curlew.disputes import views

urlpatterns = [
    path("disputes", views.DisputesView.as_view()),
    path("disputes/<uuid:id>", views.DisputeView.as_view()),
    path("transactions/<uuid:id>/dispute", views.TransactionDisputeView.as_view()),
    path("webhooks/issuer/disputes", views.DisputeWebhookView.as_view()),
]
