from django.urls import path

from curlew.onboarding import views

urlpatterns = [
    path("auth/signup", views.SignUpView.as_view()),
    path("auth/signin", views.SignInView.as_view()),
    path("auth/otp/verify", views.VerifyCodeView.as_view()),
    path("auth/otp/resend", views.ResendCodeView.as_view()),
    path("me/personal-details", views.PersonalDetailsView.as_view()),
    path("me/identity-document", views.IdentityDocumentView.as_view()),
]
