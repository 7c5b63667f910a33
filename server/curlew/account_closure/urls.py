from django.urls import path

from curlew.account_closure import views

urlpatterns = [
    path("account-closure", views.AccountClosureView.as_view()),
    path("account-closure/outcome", views.ClosureOutcomeView.as_view()),
    path("account-closure/preview", views.ClosurePreviewView.as_view()),
]
