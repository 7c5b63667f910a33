{% extends "admin/base_site.html" %}
{% load admin_urls static %}

{% block extrastyle %}<link rel="stylesheet" href="{% static 'back_office/queues.css' %}">{% endblock %}

{% block content_title %}
  <div class="title-row">
    <h1>{{ title }}</h1>
    <form action="{% url 'admin:users_user_changelist' %}" role="search">
      <input type="text" name="q" aria-label="Name, email or mobile" placeholder="Name, email or mobile">
      <input type="submit" value="Find customer">
    </form>
  </div>
{% endblock %}

{% block content %}
  {% for heading, summaries in queues_by_heading.items %}
    {% if summaries %}
      <h2>{{ heading }}</h2>
      <div class="queue-grid">
        {% for summary in summaries %}
          <a class="queue{% if summary.open_count %} has-open-items{% endif %}" href="{{ summary.url }}">
            <span class="queue-count">{{ summary.open_count }}</span>
            <strong>{{ summary.queue.title }}</strong>
            <span class="queue-description">{{ summary.queue.description }}</span>
          </a>
        {% endfor %}
      </div>
    {% endif %}
  {% endfor %}

  <h2>All records</h2>
  <div class="record-links">
    {% for model_admin in model_admins %}
      <a href="{% url model_admin.opts|admin_urlname:'changelist' %}">{{ model_admin.get_list_title }}</a>
    {% endfor %}
  </div>
{% endblock %}
