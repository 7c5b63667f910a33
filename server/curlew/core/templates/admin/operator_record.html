{% extends "admin/change_form.html" %}
{% load admin_urls %}

{% block object-tools-items %}
  {% for action in operator_actions %}
    <li><a href="{% url opts|admin_urlname:'action' original.pk action.name %}{% if revision %}?revision={{ revision }}{% endif %}">{{ action.label }}</a></li>
  {% endfor %}
  {{ block.super }}
{% endblock %}

{% block form_top %}
  {% for pending_request in pending_requests %}
    <p class="notice">
      <a href="{% url 'admin:core_approvalrequest_change' pending_request.pk %}">{{ pending_request.action_label }}</a>
      is waiting for a second operator.
    </p>
  {% endfor %}
{% endblock %}
