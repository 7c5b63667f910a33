<section class="panel" aria-labelledby="reconciliation">
  <div>
    <h2 id="reconciliation">Reconciliation</h2>
    <p class="caption">Replaces the stored reports. A missing or unequal line needs an event from today.</p>
  </div>
  <form class="fields" method="post" action="{% url 'console:reconciliations' %}{% querystring %}">
    {% csrf_token %}
    <select name="partner" aria-label="Partner">
      {% for value, label in partners %}<option value="{{ value }}">{{ label }}</option>{% endfor %}
    </select>
    <div class="row">
      <select class="grow" name="kind" aria-label="Planted mismatch">
        {% for value, label in planted_kinds %}<option value="{{ value }}">{{ label }}</option>{% endfor %}
      </select>
      <button>Reconcile</button>
    </div>
  </form>
</section>
