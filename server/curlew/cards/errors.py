from http import HTTPStatus

from curlew.core.errors import ApiError


class CardCancelledError(ApiError):
    code = "card_cancelled"
    message = "This card has been cancelled."
    status_code = HTTPStatus.CONFLICT


class CardNotActivatedError(ApiError):
    code = "card_not_activated"
    message = "This card isn't active yet."
    status_code = HTTPStatus.CONFLICT


class CardAlreadyActivatedError(ApiError):
    code = "card_already_activated"
    message = "This card is already activated."
    status_code = HTTPStatus.CONFLICT


class PhysicalCardExistsError(ApiError):
    code = "physical_card_exists"
    message = "You already have a physical card. Cancel it before you order another."
    status_code = HTTPStatus.CONFLICT


class PhysicalCardRequiredError(ApiError):
    code = "physical_card_required"
    message = "Only a physical card has a PIN."


class CardFrozenError(ApiError):
    code = "card_frozen"
    message = "Unfreeze your card before you add it to a wallet."
    status_code = HTTPStatus.CONFLICT


class ProvisioningExpiredError(ApiError):
    code = "provisioning_expired"
    message = "That took too long. Start adding your card again."
    status_code = HTTPStatus.CONFLICT


class TokenDeletedError(ApiError):
    code = "token_deleted"
    message = "Your card has been removed from that device."
    status_code = HTTPStatus.CONFLICT
