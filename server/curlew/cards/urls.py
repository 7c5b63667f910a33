from django.urls import path

from curlew.cards import views

urlpatterns = [
    path("cards", views.CardsView.as_view()),
    path("cards/physical", views.PhysicalCardView.as_view()),
    path("cards/physical/options", views.OrderOptionsView.as_view()),
    path("cards/<uuid:id>/activate", views.ActivateCardView.as_view()),
    path("cards/<uuid:id>/allow-dcc-once", views.AllowDccOnceView.as_view()),
    path("cards/<uuid:id>/cancel", views.CancelCardView.as_view()),
    path("cards/<uuid:id>/controls", views.CardControlsView.as_view()),
    path("cards/<uuid:id>/freeze", views.FreezeCardView.as_view()),
    path("cards/<uuid:id>/pin", views.CardPinView.as_view()),
    path("cards/<uuid:id>/reveal", views.RevealCardView.as_view()),
    path("cards/<uuid:id>/unfreeze", views.UnfreezeCardView.as_view()),
    path("webhooks/issuer/deliveries", views.CardDeliveryWebhookView.as_view()),
]
