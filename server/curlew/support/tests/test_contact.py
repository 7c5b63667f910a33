def test_support_contact_needs_no_token(anonymous_api, settings):
    contact = anonymous_api.get("/api/v1/support").json()

    assert (contact["email"], contact["phone"]) == (settings.SUPPORT_EMAIL, settings.SUPPORT_PHONE)


def test_support_contact_publishes_the_message_limits(anonymous_api):
    limits = anonymous_api.get("/api/v1/support").json()["messageLimits"]

    assert limits == {"maxAttachmentCount": 5, "maxFileBytes": 10_485_760}
