{% extends "core/public_page.html" %}
{% load group_money money static %}

{% block head %}<link rel="stylesheet" href="{% static 'groups/guest_page.css' %}">{% endblock %}

{% block title %}{{ statement.guest.group.name }}{% endblock %}

{% block content %}{% with guest=statement.guest page=statement.expense_page %}
  <h1>{{ guest.group.name }}</h1>
  <p class="summary">{{ guest.name }} · This page updates as your group adds expenses.</p>

  <section class="balance">
    {% if guest.balance_aud %}
      <p class="caption">{% if guest.balance_aud > 0 %}You're owed{% else %}You owe{% endif %}</p>
      <strong>{{ guest.balance_aud|format_aud }}</strong>
    {% else %}
      <p class="caption">Nothing to pay</p>
      <strong>All settled</strong>
    {% endif %}
  </section>

  {% if statement.suggested_payments %}
    <h2>To settle up</h2>
    <ul class="list">
      {% for payment in statement.suggested_payments %}
        <li>
          <strong>{% if payment.from_member == guest %}You pay {{ payment.to_member }}{% else %}{{ payment.from_member }} pays you{% endif %}</strong>
          <div class="amount"><strong>{{ payment.amount_aud|format_aud }}</strong></div>
        </li>
      {% endfor %}
    </ul>
    <p class="caption note">Use cash or a bank transfer, then ask someone in the group to record it. Curlew never asks for money or card details on this page.</p>
  {% endif %}

  <h2>Your expenses</h2>
  <ul class="list">
    {% for expense, balance_change in statement.expense_rows %}
      <li>
        <time class="badge" datetime="{{ expense.date|date:'Y-m-d' }}">{{ expense.date|date:"j" }}<small>{{ expense.date|date:"M" }}</small></time>
        <div>
          <strong>{{ expense.title }}</strong>
          <p class="caption">{% if not expense.amount %}Refunded{% else %}{% if expense.payer_member == guest %}You{% else %}{{ expense.payer_member }}{% endif %} paid {{ expense.amount|format_money:expense.currency }}{% endif %}</p>
        </div>
        <div class="amount">
          {% if balance_change > 0 %}
            <strong class="lent">{{ balance_change|format_aud }}</strong><p class="caption">you lent</p>
          {% elif balance_change < 0 %}
            <strong class="owed">{{ balance_change|format_aud }}</strong><p class="caption">your share</p>
          {% else %}
            <p class="caption">nothing owed</p>
          {% endif %}
        </div>
      </li>
    {% empty %}
      <li class="caption">You're not in any expenses yet. Check back later.</li>
    {% endfor %}
  </ul>
  {% if page.has_other_pages %}
    <nav aria-label="Expense pages">
      {% if page.has_previous %}<a href="?page={{ page.previous_page_number }}">Newer</a>{% endif %}
      <span class="caption">Page {{ page.number }} of {{ page.paginator.num_pages }}</span>
      {% if page.has_next %}<a href="?page={{ page.next_page_number }}">Older</a>{% endif %}
    </nav>
  {% endif %}

  {% if statement.payments %}
    <h2>Payments</h2>
    <ul class="list">
      {% for payment in statement.payments %}
        <li>
          <time class="badge badge-success" datetime="{{ payment.created_at|date:'Y-m-d' }}">{{ payment.created_at|date:"j" }}<small>{{ payment.created_at|date:"M" }}</small></time>
          <strong>{% if payment.from_member == guest %}You paid {{ payment.to_member }}{% else %}{{ payment.from_member }} paid you{% endif %}</strong>
          <div class="amount"><strong>{{ payment.amount_aud|format_aud }}</strong></div>
        </li>
      {% endfor %}
    </ul>
  {% endif %}

  <h2>Want to add your own?</h2>
  <p class="summary">
    {% if guest.user_id %}Open Split in the Curlew app and accept your invitation.
    {% elif guest.mobile %}Sign up to Curlew and confirm your mobile ending in {{ guest.mobile_last_digits }}.
    {% else %}Sign up to Curlew, then ask someone in the group to add your mobile to your name.
    {% endif %}
    Everything here comes with you.
  </p>
  {% if app_download_url %}<nav><a href="{{ app_download_url }}">Get the Curlew app</a></nav>{% endif %}
{% endwith %}{% endblock %}

{% block support_prompt %}Anyone with this link can see this page. Questions? Contact us.{% endblock %}
