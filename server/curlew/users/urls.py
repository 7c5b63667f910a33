from django.urls import path

from curlew.users import views

urlpatterns = [
    path("auth/refresh", views.RefreshTokensView.as_view()),
    path("auth/signout", views.SignOutView.as_view()),
    path("me", views.CurrentUserView.as_view()),
    path("step-up-challenges", views.StepUpChallengesView.as_view()),
]
