from django.urls import path

from curlew.sends import views

urlpatterns = [
    path("payees", views.PayeesView.as_view()),
    path("payees/own", views.OwnAccountView.as_view()),
    path("payees/recent", views.RecentPayeesView.as_view()),
    path("payees/<uuid:id>", views.PayeeView.as_view()),
    path("recipient-lookups", views.RecipientLookupsView.as_view()),
    path("sends", views.SendsView.as_view()),
    path("sends/limits", views.SendLimitsView.as_view()),
    path("withdrawal-quotes", views.WithdrawalQuotesView.as_view()),
    path("withdrawals", views.WithdrawalsView.as_view()),
]
