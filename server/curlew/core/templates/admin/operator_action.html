{% extends "admin/base_site.html" %}

{% block content %}
  <form method="post">
    {% csrf_token %}
    {{ form.non_field_errors }}
    {{ form.reason.errors }}
    <p>{{ form.reason.label_tag }}</p>
    <p>{{ form.reason }}</p>
    <p class="help">{{ action.reason_help_text }}</p>
    <input type="submit" value="{{ action.label }}">
  </form>
{% endblock %}
