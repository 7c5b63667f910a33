{% extends "core/public_page.html" %}

{% block title %}Get the app{% endblock %}

{% block content %}
  <h1>Get the latest Curlew</h1>
  <p class="summary">Open the App Store or Google Play on your phone, and search for Curlew.</p>
{% endblock %}

{% block support_prompt %}Need a hand? Contact us.{% endblock %}
