from curlew.gateways.webhooks import SignedWebhookView


class IssuerWebhookView(SignedWebhookView):
    secret_setting_name = "ISSUER_WEBHOOK_SECRET"
