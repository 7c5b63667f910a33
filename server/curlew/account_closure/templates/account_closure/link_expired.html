{% extends "core/public_page.html" %}

{% block title %}This link no longer works{% endblock %}

{% block content %}
  <h1>This link no longer works</h1>
  <p class="summary">If you've already given us your bank details, we've emailed you a confirmation. If not, use the link in our latest email.</p>
{% endblock %}

{% block support_prompt %}Can't find it? Contact us.{% endblock %}
