from django.urls import path

from curlew.disputes import views

urlpatterns = [path("transactions/<uuid:id>/dispute", views.TransactionDisputeView.as_view())]
