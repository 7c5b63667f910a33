from django.utils import timezone

from dev.testing.operators import run_operator_action
from dev.testing.uploads import create_upload


def post_case(api, **fields):
    body = {"topic": "card", "text": "An ATM kept my card."} | fields
    return api.post("/api/v1/support-cases", body, format="multipart")


def create_case_with_attachment(api):
    case_id = post_case(api, attachments=[create_upload("PDF")]).json()["id"]
    return api.device_login.user.support_cases.get(id=case_id)


def post_message(api, case, **fields):
    return api.post(f"/api/v1/support-cases/{case.id}/messages", fields, format="multipart")


def list_cases(api):
    return api.get("/api/v1/support-cases").json()["results"]


def fetch_thread(api, case, **query):
    return api.get(f"/api/v1/support-cases/{case.id}/messages", query).json()


def mark_read(api, message):
    return api.post(f"/api/v1/support-messages/{message['id']}/read")


def respond_as_operator(case, text="We've ordered you a new card.", **fields):
    fields = {"thread_loaded_at": timezone.now().isoformat()} | fields
    return run_operator_action(case, "respond", reason=text, **fields)
