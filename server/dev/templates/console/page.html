{% load static %}
<!doctype html>
<html lang="en-AU">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Curlew dev console</title>
    <link rel="icon" href="{% static 'core/logo.svg' %}">
    <link rel="stylesheet" href="{% static 'console/base.css' %}">
    <link rel="stylesheet" href="{% static 'console/sections.css' %}">
    <script defer src="{% static 'console/polled-fragments.js' %}" data-url="{% url 'console:polled-fragments' %}"></script>
  </head>
  <body>
    <header class="row">
      <img src="{% static 'core/logo.svg' %}" alt="" width="36" height="36">
      <h1 class="grow">curlew <span>Dev console</span></h1>
      <a class="button" href="{% url 'admin:index' %}">Open back office</a>
    </header>

    {% for message in messages %}
      <p class="toast {{ message.level_tag }}" role="{% if message.level_tag == 'error' %}alert{% else %}status{% endif %}">{{ message }}</p>
    {% endfor %}

    <main class="stack">
      {% include "console/cardholder.html" %}
      {% if cardholder %}
        {% querystring email=cardholder.email card=selected_card.id as selection %}
        {% include "console/merchants.html" %}
        {% include "console/purchases.html" %}
        {% include "console/chargebacks.html" %}
        {% include "console/payouts.html" %}
        {% include "console/loads.html" %}
        {% include "console/top_up.html" %}
        {% include "console/tokens.html" %}
        <div class="columns">
          {% include "console/challenge.html" %}
          {% include "console/delivery.html" %}
        </div>
      {% endif %}
    </main>

    <aside class="stack">
      <section class="panel" aria-labelledby="inbox">
        <h2 id="inbox">Inbox</h2>
        {% include "console/inbox_items.html" %}
      </section>
      {% include "console/identity.html" %}
      {% include "console/reconciliation.html" %}
      {% include "console/sample_values.html" %}
    </aside>
  </body>
</html>
