from curlew.core.serializer_fields import SingleLineField
from curlew.core.serializers import CamelCaseSerializer
from curlew.sends.models import MAX_ACCOUNT_NAME_LENGTH
from curlew.sends.serializer_fields import AccountNumberField, BsbField


class BankDetailsSerializer(CamelCaseSerializer):
    """An Australian bank account. Spaces and hyphens in a request's numbers are ignored."""

    account_name = SingleLineField(max_length=MAX_ACCOUNT_NAME_LENGTH)
    bsb = BsbField()
    account_number = AccountNumberField()
