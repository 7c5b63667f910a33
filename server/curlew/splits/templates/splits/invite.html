{% extends "core/public_page.html" %}
{% load static %}

{% block title %}Your share{% endblock %}

{% block head %}<link rel="stylesheet" href="{% static 'splits/invite.css' %}">{% endblock %}

{% block content %}
  <h1>{{ share.split.owner.public_name }} split a bill with you</h1>

  <section class="share">
    <p class="summary">Your share of “{{ share.split.title }}”</p>
    <p class="share-amount">{{ amount }}</p>
  </section>

  <h2>Pay it with Curlew</h2>
  <ol class="list">
    <li>
      <span class="badge" aria-hidden="true">1</span>
      <div><strong>Get the app and sign up</strong><p class="caption">Find Curlew in the App Store or Google Play.</p></div>
    </li>
    <li>
      <span class="badge" aria-hidden="true">2</span>
      <div><strong>Confirm your mobile</strong><p class="caption">Use the number ending {{ share.participant_mobile|slice:"-3:" }}.</p></div>
    </li>
    <li>
      <span class="badge" aria-hidden="true">3</span>
      <div><strong>Pay from any wallet</strong><p class="caption">The request will be waiting on Home.</p></div>
    </li>
  </ol>

  {% if app_download_url %}
    <a class="link-button" href="{{ app_download_url }}">Get Curlew</a>
  {% endif %}
  <p class="caption alternative">Or pay {{ share.split.owner.public_name }} in cash, and they can mark it as paid.</p>
{% endblock %}

{% block support_prompt %}Not expecting this? You can ignore it, or tell us.{% endblock %}
