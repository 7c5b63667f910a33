"""Parts of request bodies that several features take."""

from dev.testing.factories import PASSWORD

ADDRESS = {"street": "4 Smith Street", "suburb": "Darwin", "state": "NT", "postcode": "0800"}
STEP_UP_PROOF = {"password": PASSWORD}
STEP_UP = {"stepUpProof": STEP_UP_PROOF}
