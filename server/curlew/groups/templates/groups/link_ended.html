{% extends "core/public_page.html" %}

{% block title %}This link no longer works{% endblock %}

{% block content %}
  <h1>This link no longer works</h1>
  <p class="summary">Ask someone in your group to share a new one. If you've joined the group on Curlew, you'll find it in the app under Split.</p>
{% endblock %}

{% block support_prompt %}Need a hand? Contact us.{% endblock %}
