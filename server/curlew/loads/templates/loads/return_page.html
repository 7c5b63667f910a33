{% extends "core/public_page.html" %}

{% block title %}Checking your load{% endblock %}

{% block content %}
  <h1>We're checking with your bank</h1>
  <p class="summary">The Curlew app will show whether your load went through.</p>
{% endblock %}

{% block support_prompt %}Need a hand? Contact us.{% endblock %}
