def test_every_fee_is_zero(api):
    assert set(api.get("/api/v1/pricing").json()["fees"].values()) == {"0.00"}


def test_limits_are_listed(api):
    assert api.get("/api/v1/pricing").json()["limits"] == {
        "minLoadAUD": "10.00",
        "maxLoadAUD": "10000.00",
        "dailyLoadCapAUD": "10000.00",
        "dailySendCapAUD": "5000.00",
        "dailySwapCapAUD": "50000.00",
        "maxSplitParticipantCount": 20,
        "quoteLifetimeSeconds": 30,
    }
