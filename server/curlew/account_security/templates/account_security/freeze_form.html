{% extends "core/public_page.html" %}
{% load static %}

{% block head %}<link rel="stylesheet" href="{% static 'account_security/freeze.css' %}">{% endblock %}

{% block title %}Emergency freeze{% endblock %}

{% block content %}
  <h1>Phone lost or stolen?</h1>
  <p class="summary">Enter your emergency code to freeze your cards straight away. No sign-in needed.</p>

  <form method="post">
    <label for="code">Emergency code</label>
    <input id="code" name="code" value="{{ code }}" placeholder="XXXX-XXXX-XXXX-XXXX-XXXX" required
           autocomplete="off" autocapitalize="characters" autocorrect="off" spellcheck="false"
           aria-describedby="code-message"{% if error_message %} aria-invalid="true"{% endif %}>
    {% if error_message %}
      <p id="code-message" class="error" role="alert">{{ error_message }}</p>
    {% else %}
      <p id="code-message" class="caption">Capitals, spaces and dashes don't matter.</p>
    {% endif %}
    <button>Freeze all cards</button>
  </form>

  <ul class="list">
    <li>
      <span class="badge">{% include "account_security/icon.html" with name="snowflake" %}</span>
      <div><strong>Freezes every card</strong><p class="caption">New payments are declined.</p></div>
    </li>
    <li>
      <span class="badge badge-warning">{% include "account_security/icon.html" with name="log-out" %}</span>
      <div><strong>Signs out every device</strong><p class="caption">Biometric sign-in stops too.</p></div>
    </li>
    <li>
      <span class="badge badge-success">{% include "account_security/icon.html" with name="check" %}</span>
      <div><strong>Leaves your money alone</strong><p class="caption">Unfreeze in the app any time.</p></div>
    </li>
  </ul>
{% endblock %}

{% block support_prompt %}Don't have your code? Contact us.{% endblock %}
