from django.urls import path

from curlew.cards import token_views, views

urlpatterns = [
    path("card-tokens/<uuid:id>", token_views.CardTokenView.as_view()),
    path("card-tokens/<uuid:id>/resume", token_views.ResumeCardTokenView.as_view()),
    path("card-tokens/<uuid:id>/suspend", token_views.SuspendCardTokenView.as_view()),
    path("cards", views.CardsView.as_view()),
    path("cards/physical", views.PhysicalCardView.as_view()),
    path("cards/physical/options", views.OrderOptionsView.as_view()),
    path("cards/<uuid:id>", views.CardView.as_view()),
    path("cards/<uuid:id>/activate", views.ActivateCardView.as_view()),
    path("cards/<uuid:id>/allow-dcc-once", views.AllowDccOnceView.as_view()),
    path("cards/<uuid:id>/cancel", views.CancelCardView.as_view()),
    path("cards/<uuid:id>/controls", views.CardControlsView.as_view()),
    path("cards/<uuid:id>/freeze", views.FreezeCardView.as_view()),
    path("cards/<uuid:id>/pin", views.CardPinView.as_view()),
    path("cards/<uuid:id>/provisioning-sessions", token_views.ProvisioningSessionsView.as_view()),
    path("cards/<uuid:id>/reveal", views.RevealCardView.as_view()),
    path("cards/<uuid:id>/tokens", token_views.CardTokensView.as_view()),
    path("cards/<uuid:id>/unfreeze", views.UnfreezeCardView.as_view()),
    path("provisioning-sessions/<uuid:id>/apple-payload", token_views.ApplePayloadView.as_view()),
    path("provisioning-sessions/<uuid:id>/google-payload", token_views.GooglePayloadView.as_view()),
    path("webhooks/issuer/deliveries", views.CardDeliveryWebhookView.as_view()),
    path("webhooks/issuer/token-codes", token_views.TokenCodeWebhookView.as_view()),
    path("webhooks/issuer/token-requests", token_views.TokenRequestWebhookView.as_view()),
    path("webhooks/issuer/tokens", token_views.TokenStateWebhookView.as_view()),
]
