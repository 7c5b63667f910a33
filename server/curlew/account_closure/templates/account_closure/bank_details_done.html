{% extends "core/public_page.html" %}

{% block title %}We have your bank details{% endblock %}

{% block content %}
  <h1>We have your bank details</h1>
  <p class="summary">Our team will check them and send your money to the account ending in {{ bank_details.account_number|slice:"-3:" }}. We'll email you when it's on its way.</p>
{% endblock %}

{% block support_prompt %}Made a mistake? Contact us straight away.{% endblock %}
