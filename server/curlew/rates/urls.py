from django.urls import path

from curlew.rates import views

urlpatterns = [
    path("rates", views.RatesView.as_view()),
    path("rates/history", views.RateHistoryView.as_view()),
]
