<section class="panel" aria-labelledby="delivery">
  <div>
    <h2 id="delivery">Physical card delivery</h2>
    <p class="caption">
      {% if card_in_delivery %}
        Activate it in the app with its last 4 digits: <code>{{ card_in_delivery.last4 }}</code>
      {% else %}
        Order a physical card in the app, then reload this page.
      {% endif %}
    </p>
  </div>
  {% if card_in_delivery %}
    <form class="row" method="post" action="{% url 'console:deliveries' %}{{ selection }}#delivery">
      {% csrf_token %}
      <input type="hidden" name="card" value="{{ card_in_delivery.id }}">
      <button name="status" value="shipped" {% if card_in_delivery.shipped_at %}disabled{% endif %}>Ship</button>
      <button name="status" value="delivered" {% if card_in_delivery.delivered_at %}disabled{% endif %}>Deliver</button>
      <button class="danger" name="status" value="returned">Return to sender</button>
    </form>
  {% endif %}
</section>
