{% extends "admin/change_form.html" %}
{% load admin_urls %}

{% block object-tools-items %}
  {% for action in operator_actions %}
    <li><a href="{% url opts|admin_urlname:'action' original.pk action.name %}">{{ action.label }}</a></li>
  {% endfor %}
  {{ block.super }}
{% endblock %}
