{% load money %}
<section class="panel" aria-label="Cardholder">
  <div class="row">
    <div class="grow">
      {% if cardholder %}
        <h2>{{ cardholder.legal_name }}</h2>
        <p class="caption">{{ cardholder.email }} · {{ cardholder.mobile }}</p>
      {% else %}
        <h2>No cardholder found</h2>
        <p class="caption">An account gets its card once its identity check is approved.</p>
      {% endif %}
    </div>
    <form class="row" action="{% url 'console:page' %}" role="search">
      <input type="email" name="email" list="emails" size="17" aria-label="Cardholder e-mail" placeholder="Cardholder e-mail" required>
      <datalist id="emails">
        {% for email in suggested_emails %}<option value="{{ email }}"></option>{% endfor %}
      </datalist>
      <button>Switch</button>
    </form>
  </div>

  {% if cardholder %}
    <div class="row">
      <nav class="row grow" aria-label="Cards">
        {% for card in cards %}
          <a class="payment-card {{ card.type }} {{ card.state }}" href="{% querystring email=cardholder.email card=card.id %}" {% if card == selected_card %}aria-current="true"{% endif %}>
            <span>{{ card.get_type_display }} · {{ card.get_state_display }}</span>
            <strong>•••• {{ card.last4 }}</strong>
          </a>
        {% endfor %}
      </nav>
      <ul class="balances" aria-label="Balances">
        {% for wallet in wallets %}
          <li>
            {% if wallet.held_amount %}<span class="badge pending">{{ wallet.held_amount|serialize_amount:wallet.currency }} held</span>{% endif %}
            {{ wallet.balance|format_money:wallet.currency }}
          </li>
        {% empty %}
          <li class="caption">Every wallet is empty. Load money in the app.</li>
        {% endfor %}
      </ul>
    </div>
  {% endif %}
</section>
