{% extends "admin/operator_record.html" %}
{% load admin_urls static %}

{% block responsive %}
  {{ block.super }}
  <link rel="stylesheet" href="{% static 'support/thread.css' %}">
{% endblock %}

{% block content %}
  {{ block.super }}
  <section class="thread" aria-label="Messages">
    {% for dispute in original.disputes.all %}
      <a class="thread-dispute" href="{% url 'admin:disputes_dispute_change' dispute.pk %}">
        {{ dispute }} <span>{{ dispute.get_state_display }}</span>
      </a>
    {% endfor %}

    {% for message in thread %}
      <article class="thread-message {{ message.author }}">
        <header>
          <strong>
            {% if message.author == "user" %}
              {{ original.user.legal_name|default:original.user }}
            {% else %}
              {{ message.operator|default:"Automatic update" }}
            {% endif %}
          </strong>
          {{ message.created_at|date:"j M Y, H:i" }}
          {% if message.author != "user" and message.created_at <= original.read_until %}· Read{% endif %}
        </header>
        {{ message.text|linebreaks }}
        {% for attachment in message.attachments.all %}
          {% url "admin:support_attachment" attachment.id as attachment_url %}
          <a class="thread-attachment" href="{{ attachment_url }}" target="_blank">
            {% if attachment.thumbnail %}<img src="{{ attachment_url }}" alt="" loading="lazy">{% endif %}
            {{ attachment.file_name }} ({{ attachment.byte_count|filesizeformat }})
          </a>
        {% endfor %}
      </article>
    {% endfor %}

    {% if response_form %}
      <form class="operator-action" method="post" enctype="multipart/form-data" action="{% url opts|admin_urlname:'action' original.pk 'respond' %}">
        {% csrf_token %}
        {{ response_form.thread_loaded_at }}
        <div class="thread-response">{{ response_form.reason.label_tag }} {{ response_form.reason }}</div>
        <div>{{ response_form.attachment.label_tag }} {{ response_form.attachment }}</div>
        <input type="submit" value="Send reply">
      </form>
    {% endif %}
  </section>
{% endblock %}
