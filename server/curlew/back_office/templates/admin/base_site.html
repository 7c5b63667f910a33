{% extends "admin/base_site.html" %}
{% load admin_urls static %}

{% block dark-mode-vars %}{% endblock %}

{# This block follows the admin's other style sheets, so the theme overrides them. #}
{% block responsive %}
  {{ block.super }}
  <link rel="stylesheet" href="{% static 'back_office/theme.css' %}">
  <link rel="stylesheet" href="{% static 'back_office/records.css' %}">
  <link rel="icon" href="{% static 'core/logo.svg' %}">
{% endblock %}

{% block branding %}
  <a class="brand" href="{% url 'admin:index' %}">
    <img src="{% static 'core/logo.svg' %}" alt="" width="32" height="32">
    curlew <span>Back office</span>
  </a>
  {% if has_permission %}
    <nav class="main-navigation" aria-label="Main">
      <a href="{% url 'admin:index' %}">Queues</a>
      <a href="{% url 'admin:users_user_changelist' %}">Customers</a>
      <a href="{% url 'admin:ledger_transaction_changelist' %}">Transactions</a>
      <a href="{% url 'admin:reconciliation_ledgerbalance_changelist' %}">Balances</a>
      <a href="{% url 'admin:admin_logentry_changelist' %}">Audit log</a>
    </nav>
  {% endif %}
{% endblock %}

{% block usertools %}
  {% if has_permission %}
    <form class="operator-menu" method="post" action="{% url 'admin:logout' %}">
      {% csrf_token %}
      <span>{{ request.user }}</span>
      <a href="{% url 'admin:password_change' %}">Change password</a>
      <button type="submit">Sign out</button>
    </form>
  {% endif %}
{% endblock %}

{% block nav-breadcrumbs %}{% endblock %}

{% block pretitle %}
  {% if list_title %}
    <a class="back-link" href="{% url opts|admin_urlname:'changelist' %}">&lsaquo; {{ list_title }}</a>
  {% endif %}
{% endblock %}
