{% extends "core/public_page.html" %}

{% block title %}{{ is_payment|yesno:"Payment link,Open in the app" }}{% endblock %}

{% block content %}
  <h1>{{ is_payment|yesno:"Pay with Curlew,This link opens in Curlew" }}</h1>
  <p class="summary">
    {% if is_payment %}
      The app shows who you're paying and how much. Nothing is sent until you confirm.
    {% else %}
      Sign in to the app to see it. Only the people it belongs to can open it.
    {% endif %}
  </p>
  <a class="link-button" href="{{ app_url }}">Open in Curlew</a>

  <h2>Don't have the app?</h2>
  <ol class="list">
    <li>
      <span class="badge" aria-hidden="true">1</span>
      <div><strong>Get the app and sign up</strong><p class="caption">Find Curlew in the App Store or Google Play.</p></div>
    </li>
    <li>
      <span class="badge" aria-hidden="true">2</span>
      <div><strong>Open this link again</strong><p class="caption">Use the phone that has the app.</p></div>
    </li>
  </ol>
  {% if app_download_url %}
    <a class="link-button link-button-secondary" href="{{ app_download_url }}">Get Curlew</a>
  {% endif %}
{% endblock %}

{% block support_prompt %}Not expecting this? You can ignore it, or tell us.{% endblock %}
