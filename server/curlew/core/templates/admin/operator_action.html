{% extends "admin/base_site.html" %}

{% block content %}
  <form method="post">
    {% csrf_token %}
    {{ form.non_field_errors }}
    {% for field in form %}
      <p>{{ field.label_tag }}<br>{{ field }}</p>
      {{ field.errors }}
    {% endfor %}
    <p class="help">{{ action.reason_help_text }}</p>
    <input type="submit" value="{{ action.label }}">
  </form>
{% endblock %}
