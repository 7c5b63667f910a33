from celery import shared_task
from django.utils import timezone
from rest_framework_simplejwt.tokens import RefreshToken

from curlew.users.logins import end_logins
from curlew.users.models import DeviceLogin, OneTimeCode, StepUpChallenge
from curlew.users.one_time_codes import RESEND_WINDOW


@shared_task
def delete_expired_credentials() -> None:
    now = timezone.now()
    # An expired code's row stays for as long as it can be resent.
    OneTimeCode.objects.filter(sent_at__lte=now - RESEND_WINDOW).delete()
    StepUpChallenge.objects.filter(expires_at__lte=now).delete()
    end_logins(DeviceLogin.objects.filter(last_refreshed_at__lte=now - RefreshToken.lifetime))
