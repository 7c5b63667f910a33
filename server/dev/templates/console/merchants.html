<section class="panel" aria-labelledby="merchants">
  <div>
    <h2 id="merchants">Pay with •••• {{ selected_card.last4 }}</h2>
    <p class="caption">Pay sends an authorization and its capture. Hold sends the authorization only.</p>
  </div>

  <div class="merchant-grid">
    {% for sample in sample_purchases %}
      <form class="tile" method="post" action="{% url 'console:payments' %}{{ selection }}" aria-label="{{ sample.merchant.display_name }}">
        {% csrf_token %}
        <input type="hidden" name="card" value="{{ selected_card.id }}">
        <input type="hidden" name="merchant" value="{{ sample.merchant.display_name }}">
        <div class="row">
          <span class="country">{{ sample.merchant.country }}</span>
          <div>
            <h3>{{ sample.merchant.display_name }}</h3>
            <p class="caption">{{ sample.merchant.name }}</p>
            <p class="caption">{{ sample.merchant.city }} · {{ sample.description }}</p>
          </div>
        </div>
        <div class="row">
          {% include "console/amount_field.html" with currency=sample.merchant.currency amount=sample.amount %}
          <button class="primary" name="mode" value="pay">Pay</button>
          <button name="mode" value="authorization">Hold</button>
        </div>
      </form>
    {% endfor %}
  </div>

  <form class="row" method="post" action="{% url 'console:payments' %}{{ selection }}#purchases" aria-labelledby="no-reference">
    {% csrf_token %}
    <input type="hidden" name="card" value="{{ selected_card.id }}">
    <h3 class="grow" id="no-reference">With no reference</h3>
    <select name="mode" aria-label="Event type">
      {% for value, label in event_types %}
        <option value="{{ value }}" {% if value == "refund" %}selected{% endif %}>{{ label }}</option>
      {% endfor %}
    </select>
    <select name="merchant" aria-label="Merchant">
      {% for sample in sample_purchases %}
        <option value="{{ sample.merchant.display_name }}">{{ sample.merchant.display_name }} ({{ sample.merchant.currency }})</option>
      {% endfor %}
    </select>
    <input name="amount" value="20" size="6" inputmode="decimal" aria-label="Amount" required>
    <button>Send event</button>
    {% include "console/optional_fields.html" %}
  </form>
</section>
