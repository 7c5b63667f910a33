from zoneinfo import ZoneInfo

from celery import shared_task
from django.db.models import Q
from django.utils import timezone

from curlew.core.batches import isolate_failure
from curlew.students.models import OPEN_STATES, StudentId
from curlew.students.services import expire_user_eligibility
from curlew.users.card_programs import MAX_YOUTH_AGE, add_years
from curlew.users.models import CardProgram, User

# Each day ends first in this zone, UTC+14.
EASTERNMOST_TIME_ZONE = ZoneInfo("Pacific/Kiritimati")


@shared_task
def expire_eligibility() -> None:
    today = timezone.localdate()
    # `expire_user_eligibility` checks each of these in its holder's time zone.
    ending_student_ids = StudentId.objects.filter(
        state__in=OPEN_STATES, valid_until__lt=timezone.localdate(timezone=EASTERNMOST_TIME_ZONE)
    )
    users = User.objects.filter(
        Q(id__in=ending_student_ids.values("user_id"))
        | Q(card_program=CardProgram.YOUTH, dob__lte=add_years(today, -(MAX_YOUTH_AGE + 1))),
        closed_at=None,
    )
    for user_id in users.values_list("id", flat=True):
        with isolate_failure(user_id):
            expire_user_eligibility(user_id=user_id)
