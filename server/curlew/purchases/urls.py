from django.urls import path

from curlew.purchases import views

urlpatterns = [
    path("holds", views.HoldsView.as_view()),
    path("webhooks/issuer", views.CardEventWebhookView.as_view()),
]
