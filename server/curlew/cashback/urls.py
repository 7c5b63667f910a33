from django.urls import path

from curlew.cashback import views

urlpatterns = [
    path("cashback", views.CashbackView.as_view()),
]
