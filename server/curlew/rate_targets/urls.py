from django.urls import path

from curlew.rate_targets import views

urlpatterns = [
    path("rate-targets", views.RateTargetsView.as_view()),
    path("rate-targets/<uuid:id>/cancel", views.CancelRateTargetView.as_view()),
]
