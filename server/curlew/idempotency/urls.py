from django.urls import path

from curlew.idempotency import views

urlpatterns = [
    path("idempotency-keys/<str:key>", views.MoneyActionOutcomeView.as_view()),
    path("idempotency-keys/<str:key>/cancel", views.CancelIdempotencyKeyView.as_view()),
]
