{% load money %}
<section class="panel" aria-labelledby="purchases">
  <h2 id="purchases">Recent purchases</h2>
  <ul class="divided">
    {% for purchase in purchases %}
      {% with transaction=purchase.transaction %}
        <li>
          <form class="row purchase" method="post" action="{% url 'console:purchase-events' %}{{ selection }}#purchases" aria-label="Issuer event">
            <div class="grow">
              <h3>{{ transaction.merchant_display_name }} <span class="badge {{ transaction.state }}">{{ transaction.get_state_display }}</span></h3>
              <p class="caption">
                {{ transaction.local_amount|format_money:transaction.local_currency }}
                {% if purchase.credited_local_amount %}· {{ purchase.credited_local_amount|serialize_amount:transaction.local_currency }} credited{% endif %}
                · {{ transaction.created_at|timesince }} ago
              </p>
            </div>
            {% if purchase.is_declined %}
              <code class="caption">{{ transaction.decline_reason }}</code>
            {% else %}
              {% csrf_token %}
              <input type="hidden" name="purchase" value="{{ purchase.id }}">
              <select name="event" aria-label="Event type">
                {% for value, label in purchase_events %}
                  <option value="{{ value }}" {% if value == purchase.hold_release_at|yesno:"capture,refund" %}selected{% endif %}>{{ label }}</option>
                {% endfor %}
              </select>
              {% include "console/amount_field.html" with currency=transaction.local_currency amount=transaction.local_amount|serialize_amount:transaction.local_currency %}
              <button>Send event</button>
              {% include "console/optional_fields.html" with request_id_placeholder="The last request" %}
            {% endif %}
          </form>
        </li>
      {% endwith %}
    {% empty %}
      <li class="caption">Pay or hold above, then send the purchase's later events here.</li>
    {% endfor %}
  </ul>
</section>
