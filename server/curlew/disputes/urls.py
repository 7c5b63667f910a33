from django.urls import path

from curlew.disputes import views
from curlew.disputes.card_report_views import CardReportView

urlpatterns = [
    path("cards/<uuid:id>/report", CardReportView.as_view()),
    path("disputes", views.DisputesView.as_view()),
    path("disputes/<uuid:id>", views.DisputeView.as_view()),
    path("transactions/<uuid:id>/dispute", views.TransactionDisputeView.as_view()),
    path("webhooks/issuer/disputes", views.DisputeWebhookView.as_view()),
]
