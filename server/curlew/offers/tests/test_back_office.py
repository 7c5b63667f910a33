from functools import partial

import pytest
from django.contrib.admin.models import LogEntry
from django.core.files.base import ContentFile
from django.db import connection

from curlew.offers.imports import run_import
from curlew.offers.models import Offer, OfferImport
from curlew.offers.tests.helpers import create_offer
from curlew.outbox.tasks import deliver_overdue_messages
from curlew.users.models import User
from dev.testing.concurrency import run_concurrently

UPLOAD_URL = "/admin/offers/offerimport/add/"
CATALOGUE = (
    b"offer_id,partner,title,category,audience,expires_at,code\n"
    b"1,Corner Roasters,Second coffee free,food,all,2047-03-31,COFFEE\n"
)


def upload_catalogue(operator_client, content=CATALOGUE):
    file = ContentFile(content, name="offers.csv")
    return operator_client.post(UPLOAD_URL, {"file": file, "reason": "March catalogue"})


def test_upload_page_lists_the_columns(operator_client):
    assert "offer_id, partner, title" in operator_client.get(UPLOAD_URL).text


def test_import_page_refreshes_until_the_worker_finishes(operator_client):
    page_url = upload_catalogue(operator_client).url
    assert "Refresh" in operator_client.get(page_url).headers

    deliver_overdue_messages()

    assert "Refresh" not in operator_client.get(page_url).headers


def test_import_page_shows_the_summary(operator_client):
    page_url = upload_catalogue(operator_client).url

    deliver_overdue_messages()

    assert "Offers: 1 added" in operator_client.get(page_url).text


def test_import_page_shows_the_invalid_row_as_text(operator_client):
    page_url = upload_catalogue(operator_client, CATALOGUE.replace(b"food", b"<b>x</b>")).url

    deliver_overdue_messages()

    assert "category &#x27;&lt;b&gt;x" in operator_client.get(page_url).text


def test_uploaded_file_is_deleted_after_the_import(operator_client, settings):
    upload_catalogue(operator_client)

    deliver_overdue_messages()

    assert list(settings.MEDIA_ROOT.rglob("*.csv")) == []


def test_redelivered_job_keeps_its_first_result(operator_client):
    upload_catalogue(operator_client)
    deliver_overdue_messages()

    run_import(import_id=str(OfferImport.objects.get().id))

    assert OfferImport.objects.get().report.startswith("Offers: 1 added")


def test_job_of_a_crashed_worker_runs_again(operator_client):
    upload_catalogue(operator_client)
    OfferImport.objects.update(state="running")

    deliver_overdue_messages()

    assert Offer.objects.count() == 1


def test_job_does_not_start_while_another_worker_runs_it(db):
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtext('import-1'))")

    with pytest.raises(RuntimeError, match="running in another worker"):
        run_concurrently([partial(run_import, import_id="import-1")])


def test_staff_without_the_permission_cannot_upload(operator_client):
    User.objects.filter(is_staff=True).update(is_superuser=False)

    assert upload_catalogue(operator_client).status_code == 403


def test_operator_searches_the_catalogue(operator_client):
    create_offer()
    cafe_offer = create_offer(partner="Café Lumière")

    response = operator_client.get("/admin/offers/offer/", {"q": "cafe"})

    assert list(response.context["cl"].result_list) == [cafe_offer]


def test_upload_is_in_the_audit_log(operator_client):
    upload_catalogue(operator_client)

    assert LogEntry.objects.get().change_message == "Import offers: March catalogue"
