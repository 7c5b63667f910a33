{% extends "admin/base_site.html" %}

{% block content %}
  <form class="operator-action" method="post">
    {% csrf_token %}
    {{ form.non_field_errors }}
    {% for field in form %}
      <div>
        {{ field.label_tag }}
        {{ field }}
        {{ field.errors }}
      </div>
    {% endfor %}
    <p class="help">{{ action.reason_help_text }}</p>
    <input type="submit" value="{{ action.label }}">
  </form>
{% endblock %}
