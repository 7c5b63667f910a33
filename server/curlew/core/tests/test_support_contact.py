def test_support_contact_needs_no_token(anonymous_api, settings):
    response = anonymous_api.get("/api/v1/support")

    assert response.json() == {"email": settings.SUPPORT_EMAIL, "phone": settings.SUPPORT_PHONE}
