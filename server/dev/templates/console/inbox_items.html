<ul class="divided inbox" id="inbox-items">
  {% for item in inbox_items %}
    <li>
      <p class="caption"><span class="badge">{{ item.message.channel|upper }}</span> {{ item.message.recipient|truncatechars:36 }}</p>
      {% if item.code %}<code class="one-time-code">{{ item.code }}</code>{% endif %}
      <details>
        <summary>{{ item.message.subject|default:item.message.body|truncatechars:40 }}</summary>
        <p class="caption">{{ item.message.body|urlize|linebreaksbr }}</p>
      </details>
    </li>
  {% empty %}
    <li class="caption">Codes and other mail, SMS and push messages appear here as they are sent.</li>
  {% endfor %}
</ul>
