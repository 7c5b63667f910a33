"""The web page that takes the bank details of a closed account."""

from http import HTTPStatus

from django.http import HttpRequest, HttpResponse
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.debug import sensitive_post_parameters, sensitive_variables
from django.views.decorators.http import require_http_methods

from curlew.account_closure.bank_details_requests import get_linked_closure, submit_bank_details
from curlew.account_closure.errors import DocumentNumberMismatchError
from curlew.account_closure.forms import SubmitBankAccountForm
from curlew.core.errors import NotFoundError, ThrottledError
from curlew.core.public_pages import protect_url, render_public_page
from curlew.gateways.bank_payouts import BankDetails

FORM_TEMPLATE_NAME = "account_closure/bank_details_form.html"


def _submit_form(request: HttpRequest, token: str) -> HttpResponse:
    form = SubmitBankAccountForm(request.POST)
    if not form.is_valid():
        return render_public_page(request, FORM_TEMPLATE_NAME, HTTPStatus.BAD_REQUEST, form=form)
    document_number = form.cleaned_data.pop("document_number")
    bank_details = BankDetails(**form.cleaned_data)
    try:
        submit_bank_details(token=token, document_number=document_number, bank_details=bank_details)
    except (DocumentNumberMismatchError, ThrottledError) as error:
        form.add_error("document_number", error.message)
        return render_public_page(request, FORM_TEMPLATE_NAME, error.status_code, form=form)
    return render_public_page(
        request, "account_closure/bank_details_done.html", bank_details=bank_details
    )


# CSRF protection is unnecessary: the token is the credential, and no cookie is read.
@csrf_exempt
@require_http_methods(["GET", "HEAD", "POST"])
@sensitive_post_parameters()
@sensitive_variables()
@protect_url
def serve_bank_details_page(request: HttpRequest, token: str) -> HttpResponse:
    try:
        get_linked_closure(token=token)
        if request.method == "POST":
            return _submit_form(request, token)
    except NotFoundError as error:
        return render_public_page(request, "account_closure/link_expired.html", error.status_code)
    return render_public_page(request, FORM_TEMPLATE_NAME, form=SubmitBankAccountForm())
