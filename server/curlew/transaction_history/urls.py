from django.urls import path

from curlew.transaction_history import views

urlpatterns = [
    path("transactions", views.TransactionsView.as_view()),
    path("transactions/<uuid:id>", views.TransactionView.as_view()),
]
