from datetime import timedelta

from django.utils import timezone

from curlew.students.models import StudentId
from curlew.students.services import approve_student_id
from curlew.users.card_programs import add_years
from dev.testing.uploads import create_upload


def get_date_after(day_count):
    return timezone.localdate() + timedelta(days=day_count)


def set_age(user, age):
    """Give `user` a date of birth on which they turned `age` about a month ago."""
    user.dob = add_years(get_date_after(-30), -age)
    user.save(update_fields=["dob"])


def build_details():
    return {
        "institution": "Southern Coast University",
        "idNumber": "S20418837",
        "validUntil": str(get_date_after(100)),
    }


def post_student_id(api, **overrides):
    body = build_details() | {"photo": create_upload("JPEG"), "document": create_upload("PDF")}
    return api.post("/api/v1/student-id", body | overrides, format="multipart")


def post_correction(api, **overrides):
    body = build_details() | overrides
    return api.post("/api/v1/student-id/correction", body, format="multipart")


def create_pending_id(api, **overrides):
    return StudentId.objects.get(id=post_student_id(api, **overrides).json()["id"])


def create_approved_id(api, **overrides):
    student_id = create_pending_id(api, **overrides)
    approve_student_id(student_id=student_id)
    return student_id


def get_status(api):
    return api.get("/api/v1/student-id").json()


def get_program(api):
    return api.get("/api/v1/card-program").json()["program"]
