{% for term, value in definitions.items %}
  <dt>{{ term }}</dt>
  <dd><code>{{ value }}</code></dd>
{% endfor %}
