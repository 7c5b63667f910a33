{% extends "admin/operator_record.html" %}

{% block form_top %}
  {{ block.super }}
  <nav class="record-links" aria-label="Records">
    {% for link in record_links %}
      <a href="{{ link.url }}">{{ link.title }} <span class="quiet">{{ link.row_count }}</span></a>
    {% endfor %}
  </nav>
{% endblock %}
