"""The student login, and sample student IDs for other dev users."""

from datetime import date

import typst
from django.core.files.base import ContentFile
from django.db.transaction import atomic
from django.utils import timezone

from curlew.students.models import StudentId
from curlew.students.services import approve_student_id, submit_student_id
from curlew.users.models import User
from dev.seeds.images import draw_portrait_png
from dev.users import create_dev_user

STUDENT_EMAIL = "student@example.com"
# From the range that is reserved for fiction.
STUDENT_MOBILE = "+61491570157"
STUDENT_AGE = 21

ENROLMENT_LETTER_SOURCE = b"""
= #sys.inputs.institution
== Confirmation of enrolment (sample)
#sys.inputs.name, student number #sys.inputs.number, is enrolled until #sys.inputs.date.
"""


def submit_sample_student_id(
    *,
    user: User,
    institution: str = "Southern Coast University",
    id_number: str = "S20418837",
    valid_until: date | None = None,
) -> StudentId:
    """Apply with a drawn photo and letter. `valid_until` defaults to 31 March next year."""
    valid_until = valid_until or date(timezone.localdate().year + 1, 3, 31)
    letter_inputs = {
        "institution": institution,
        "name": user.legal_name,
        "number": id_number,
        "date": f"{valid_until:%d %B %Y}",
    }
    letter = typst.compile(
        ENROLMENT_LETTER_SOURCE, sys_inputs=letter_inputs, ignore_system_fonts=True
    )
    return submit_student_id(
        user=user,
        institution=institution,
        id_number=id_number,
        valid_until=valid_until,
        photo=ContentFile(draw_portrait_png()),
        document=ContentFile(letter),
    )


@atomic
def seed_student() -> None:
    if User.objects.filter(email=STUDENT_EMAIL).exists():
        return
    dev_user = create_dev_user(
        email=STUDENT_EMAIL,
        mobile=STUDENT_MOBILE,
        legal_name="Anika Rao",
        dob=date(timezone.localdate().year - STUDENT_AGE, 1, 1),
        balances={"AUD": "480", "EUR": "120"},
    )
    approve_student_id(student_id=submit_sample_student_id(user=dev_user.user))
