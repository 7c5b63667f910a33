{% extends "core/public_page.html" %}

{% block title %}Your bank details{% endblock %}

{% block content %}
  <h1>Where should we send your money?</h1>
  <p class="summary">Give us an Australian bank account in your name. Check the numbers, because a transfer to the wrong account may not come back.</p>

  <form method="post">
    {% for field in form %}
      <label for="{{ field.id_for_label }}">{{ field.label }}</label>
      {{ field }}
      {% if field.errors %}
        <p id="{{ field.auto_id }}_error" class="error" role="alert">{{ field.errors.0 }}</p>
      {% elif field.help_text %}
        <p id="{{ field.auto_id }}_helptext" class="caption">{{ field.help_text }}</p>
      {% endif %}
    {% endfor %}
    <button>Save bank details</button>
  </form>
{% endblock %}

{% block support_prompt %}Don't have that ID any more? Contact us.{% endblock %}
