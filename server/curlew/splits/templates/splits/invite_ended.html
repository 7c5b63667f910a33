{% extends "core/public_page.html" %}

{% block title %}No open request{% endblock %}

{% block content %}
  <h1>There's no open request here</h1>
  <p class="summary">It may have been paid or cancelled. If you expected one, check that you opened the whole link, or ask the person who sent it.</p>
{% endblock %}

{% block support_prompt %}Need a hand? Contact us.{% endblock %}
