from django.apps import apps
from django.contrib import admin
from django.contrib.admin.apps import AdminConfig


class BackOfficeAdminConfig(AdminConfig):
    default_site = "curlew.back_office.site.BackOfficeSite"

    def ready(self) -> None:
        super().ready()
        # These library pages would let an operator grant permissions or read authenticator keys.
        admin.site.unregister([apps.get_model("auth.Group"), apps.get_model("otp_totp.TOTPDevice")])
