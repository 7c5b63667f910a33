from django.urls import path

from curlew.account_security.views import contact_details, devices, emergency_code, passwords

urlpatterns = [
    path("auth/biometric/challenge", devices.SignInChallengeView.as_view()),
    path("auth/biometric/signin", devices.BiometricSignInView.as_view()),
    path("auth/password-reset", passwords.RequestPasswordResetView.as_view()),
    path("auth/password-reset/confirm", passwords.ResetPasswordView.as_view()),
    path("devices", devices.DevicesView.as_view()),
    path("devices/<uuid:id>", devices.DeviceView.as_view()),
    path("me/address", contact_details.AddressView.as_view()),
    path("me/biometric-key", devices.BiometricKeyView.as_view()),
    path("me/email/change", contact_details.RequestEmailChangeView.as_view()),
    path("me/email/confirm", contact_details.ConfirmEmailChangeView.as_view()),
    path("me/emergency-code", emergency_code.EmergencyCodeView.as_view()),
    path("me/emergency-code/confirm", emergency_code.ConfirmEmergencyCodeView.as_view()),
    path("me/mobile/change", contact_details.RequestMobileChangeView.as_view()),
    path("me/mobile/code", contact_details.RequestMobileConfirmationView.as_view()),
    path("me/mobile/confirm", contact_details.ConfirmMobileView.as_view()),
    path("me/password", passwords.ChangePasswordView.as_view()),
    path("me/password/verify", passwords.VerifyPasswordView.as_view()),
]
