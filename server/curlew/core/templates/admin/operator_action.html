{% extends "admin/base_site.html" %}

{% block content %}
  <form class="operator-action" method="post"{% if form.is_multipart %} enctype="multipart/form-data"{% endif %}>
    {% csrf_token %}
    {{ form.non_field_errors }}
    {% for field in form %}
      <div>
        {{ field.label_tag }}
        {{ field }}
        {% if field.help_text %}<p class="help" id="{{ field.auto_id }}_helptext">{{ field.help_text }}</p>{% endif %}
        {{ field.errors }}
      </div>
    {% endfor %}
    <p class="help">{{ action.reason_help_text }}</p>
    {% if action.requires_approval %}
      <p class="notice">Nothing changes until a second operator approves this.</p>
    {% endif %}
    <input type="submit" value="{{ action.label }}">
  </form>
{% endblock %}
