{% load money %}
<section class="panel" aria-labelledby="challenge">
  <div>
    <h2 id="challenge">3-D Secure</h2>
    <p class="caption">{{ challenge_merchant.display_name }} asks for approval in the app. No money moves.</p>
  </div>
  <form class="row" method="post" action="{% url 'console:challenges' %}{{ selection }}#challenge">
    {% csrf_token %}
    <input type="hidden" name="card" value="{{ selected_card.id }}">
    {% include "console/amount_field.html" with currency=challenge_merchant.currency amount="89.00" %}
    <button>Send challenge</button>
  </form>
  {% if latest_approval %}
    <p class="caption">
      Latest: {{ latest_approval.local_amount|format_money:latest_approval.local_currency }}
      <span class="badge {{ latest_approval.state }}">{{ latest_approval.state.label }}</span>
    </p>
  {% endif %}
</section>
