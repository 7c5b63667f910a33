from django.urls import path

from curlew.swaps import views

urlpatterns = [
    path("quotes", views.QuotesView.as_view()),
    path("swaps", views.SwapsView.as_view()),
]
