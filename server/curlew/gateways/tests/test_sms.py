from curlew.gateways.sms import HttpSmsGateway


def test_message_is_posted_to_the_gateway(partner_server):
    partner_server.queue_response({})

    HttpSmsGateway().send_message(mobile="+61491570006", text="Your code is 123456")

    [request] = partner_server.requests
    assert (request.method, request.path) == ("POST", "/messages")
    assert request.body == {"to": "+61491570006", "text": "Your code is 123456"}
