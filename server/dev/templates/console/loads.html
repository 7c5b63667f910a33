{% load money %}
<section class="panel" aria-labelledby="loads">
  <h2 id="loads">Loads</h2>
  <ul class="divided">
    {% for load in loads %}
      <li>
        <form class="row purchase" method="post" action="{% if load.has_unfinished_charge %}{% url 'console:load-challenges' %}{% else %}{% url 'console:load-chargebacks' %}{% endif %}{{ selection }}#loads" aria-label="Load event">
          <div class="grow">
            <h3>{{ load.funding_card }} <span class="badge">{{ load.status.label }}</span></h3>
            <p class="caption">{{ load.amount|format_money:"AUD" }} · {{ load.created_at|timesince }} ago</p>
          </div>
          {% csrf_token %}
          <input type="hidden" name="load" value="{{ load.id }}">
          {% if load.has_unfinished_charge %}
            <button name="is_approved" value="true">Pass 3-D Secure</button>
            <button class="danger" name="is_approved" value="false">Fail 3-D Secure</button>
          {% elif load.transaction_id %}
            {% include "console/amount_field.html" with currency="AUD" amount=load.amount|serialize_amount:"AUD" %}
            <button class="danger" name="type" value="chargeback_debited">Charge back</button>
            <button name="type" value="chargeback_reversed">Undo chargeback</button>
          {% endif %}
        </form>
      </li>
    {% empty %}
      <li class="caption">Load money in the app, then decide its 3-D Secure check or charge it back here.</li>
    {% endfor %}
  </ul>
</section>
