{% load static %}<!doctype html>
<html lang="en-AU">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="dark">
    <title>{% block title %}{% endblock %} · Curlew</title>
    <link rel="icon" href="{% static 'core/logo.svg' %}">
    <link rel="stylesheet" href="{% static 'core/public_page.css' %}">
    {% block head %}{% endblock %}
  </head>
  <body>
    <header class="brand">
      <img src="{% static 'core/logo.svg' %}" alt="" width="32" height="32">
      curlew
    </header>
    <main>{% block content %}{% endblock %}</main>
    <footer>
      <p class="caption">{% block support_prompt %}{% endblock %}</p>
      <a href="tel:{{ support_phone }}">{{ support_phone }}</a>
      <a href="mailto:{{ support_email }}">{{ support_email }}</a>
    </footer>
  </body>
</html>
