{% load money %}
<section class="panel" aria-labelledby="chargebacks">
  <h2 id="chargebacks">Filed disputes</h2>
  <ul class="divided">
    {% for chargeback in chargebacks %}
      <li>
        <form class="row purchase" method="post" action="{% url 'console:chargeback-events' %}{{ selection }}#chargebacks" aria-label="Dispute outcome">
          <div class="grow">
            <h3>{{ chargeback.capture.merchant_name }} <span class="badge">{{ chargeback.get_state_display }}</span></h3>
            <p class="caption">{{ chargeback.amount_aud|format_money:"AUD" }} · {{ chargeback.created_at|timesince }} ago</p>
          </div>
          {% csrf_token %}
          <input type="hidden" name="chargeback" value="{{ chargeback.id }}">
          {% include "console/amount_field.html" with currency="AUD" amount=chargeback.amount_aud|serialize_amount:"AUD" %}
          <button name="type" value="won">Win</button>
          <button name="type" value="evidence_required">Require evidence</button>
          <button class="danger" name="type" value="lost">Lose</button>
        </form>
      </li>
    {% empty %}
      <li class="caption">Report a purchase in the app and file it in the back office, then decide it here.</li>
    {% endfor %}
  </ul>
</section>
