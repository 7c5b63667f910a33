from django.urls import path

from curlew.ledger import views

urlpatterns = [
    path("wallets", views.WalletsView.as_view()),
    path("wallets/total", views.TotalBalanceView.as_view()),
]
