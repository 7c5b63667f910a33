from django.core.mail import send_mail


def send_email(*, email: str, subject: str, text: str) -> None:
    """Send a plain-text mail over SMTP now. Services pass this function to `enqueue_call`."""
    send_mail(subject=subject, message=text, from_email=None, recipient_list=[email])
