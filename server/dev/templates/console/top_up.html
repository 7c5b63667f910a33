{% load money %}
<section class="panel" aria-labelledby="top-up">
  <h2 id="top-up">Auto top-up</h2>
  {% with rule=low_balance_rule %}
    {% if rule %}
      <form class="row purchase" method="post" action="{% url 'console:low-balances' %}{{ selection }}#top-up" aria-label="Low balance">
        <div class="grow">
          <h3>Below {{ rule.threshold|format_money:"AUD" }}{% if rule.is_paused %} <span class="badge">Paused: {{ rule.get_pause_reason_display }}</span>{% endif %}</h3>
          <p class="caption">{% if rule.consent %}Adds {{ rule.consent.amount|format_money:"AUD" }} from {{ rule.consent.funding_card }}{% else %}Only alerts{% endif %}</p>
        </div>
        {% csrf_token %}
        <input type="hidden" name="card" value="{{ selected_card.id }}">
        <button>Spend to below it</button>
      </form>
    {% else %}
      <p class="caption">Turn on auto top-up or the low balance alert in the app, then trigger it here. A test card that declines or challenges a load does so for a top-up too.</p>
    {% endif %}
  {% endwith %}
</section>
