from curlew.gateways.sms import HttpSmsGateway, send_sms
from curlew.outbox.services import enqueue_call
from curlew.outbox.tasks import RETRY_DELAYS, deliver_overdue_messages


def test_message_is_posted_to_the_gateway(partner_server):
    partner_server.queue_response({})

    HttpSmsGateway().send_message(mobile="+61491570006", text="Your code is 123456")

    [request] = partner_server.requests
    assert (request.method, request.path) == ("POST", "/messages")
    assert request.body == {"to": "+61491570006", "text": "Your code is 123456"}


def test_message_that_gets_a_204_is_sent_once(db, partner_server, settings, clock):
    settings.PARTNER_BACKENDS = {"sms_gateway": "curlew.gateways.sms.HttpSmsGateway"}
    partner_server.queue_response(b"", status_code=204)
    enqueue_call(send_sms, mobile="+61491570006", text="Mia asked you for AUD 20.00")
    deliver_overdue_messages()

    clock.shift(RETRY_DELAYS[0])
    deliver_overdue_messages()

    assert len(partner_server.requests) == 1
