{% extends "admin/base_site.html" %}
{% load static %}

{% block title %}Sign in | {{ site_title }}{% endblock %}
{% block extrastyle %}<link rel="stylesheet" href="{% static 'back_office/sign_in.css' %}">{% endblock %}
{% block content_title %}{% endblock %}

{% block content %}
  <form class="sign-in" method="post">
    {% csrf_token %}
    <h1>Sign in</h1>
    {% for error in form.non_field_errors %}
      <p class="errornote" role="alert">{{ error }}</p>
    {% endfor %}
    {% for field in form %}
      <div>
        <label for="{{ field.id_for_label }}">{{ field.label }}</label>
        {{ field }}
        {{ field.errors }}
      </div>
    {% endfor %}
    <input type="hidden" name="next" value="{{ next }}">
    <input type="submit" value="Sign in">
  </form>
{% endblock %}
