{% extends "core/public_page.html" %}
{% load static %}

{% block head %}<link rel="stylesheet" href="{% static 'account_security/freeze.css' %}">{% endblock %}

{% block title %}Your cards {{ is_first_use|yesno:"are,were" }} frozen{% endblock %}

{% block content %}
  {% if is_first_use %}
    <div class="frozen-card" aria-hidden="true">
      {% include "account_security/icon.html" with name="snowflake" %}
      Frozen
    </div>
    <h1>Your cards are frozen</h1>
    <p class="summary">Every device is signed out, and new card payments will be declined.</p>
  {% else %}
    <h1>Your cards were frozen</h1>
    <p class="summary">This code has already frozen your cards and signed out every device. Entering it again changed nothing.</p>
  {% endif %}

  <h2>When you have a phone you trust</h2>
  <ol class="list">
    <li>
      <span class="badge" aria-hidden="true">1</span>
      <div><strong>Reset your password</strong><p class="caption">In the app, with your email and ID number.</p></div>
    </li>
    <li>
      <span class="badge" aria-hidden="true">2</span>
      <div><strong>Unfreeze or replace cards</strong><p class="caption">Report any payment you don't recognise.</p></div>
    </li>
    <li>
      <span class="badge" aria-hidden="true">3</span>
      <div><strong>Get a new emergency code</strong><p class="caption">This one has now been used.</p></div>
    </li>
  </ol>
{% endblock %}

{% block support_prompt %}Need a hand? Contact us.{% endblock %}
