from django.urls import path

from curlew.payment_approvals import views

urlpatterns = [
    path("payment-approvals", views.PaymentApprovalsView.as_view()),
    path("payment-approvals/<uuid:id>", views.PaymentApprovalView.as_view()),
    path("payment-approvals/<uuid:id>/approve", views.ApprovePaymentView.as_view()),
    path("payment-approvals/<uuid:id>/reject", views.RejectPaymentView.as_view()),
    path("webhooks/issuer/challenges", views.PaymentChallengeWebhookView.as_view()),
]
