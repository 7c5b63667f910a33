<section class="panel" aria-labelledby="tokens">
  <div>
    <h2 id="tokens">Phone wallets</h2>
    <p class="caption">Type this card into a wallet. To pay with a token, copy its reference into a payment's tokenRef.</p>
  </div>
  <form class="row" method="post" action="{% url 'console:token-requests' %}{{ selection }}#tokens">
    {% csrf_token %}
    <input type="hidden" name="card" value="{{ selected_card.id }}">
    <select name="wallet" aria-label="Wallet">
      {% for value, label in phone_wallets %}<option value="{{ value }}">{{ label|capfirst }}</option>{% endfor %}
    </select>
    <select name="device_type" aria-label="Device type">
      {% for value, label in device_types %}<option value="{{ value }}">{{ label }}</option>{% endfor %}
    </select>
    <input class="grow" name="device_name" value="iPhone 16" aria-label="Device name">
    <button name="is_code_entered" value="true">Add</button>
    <button>Send code only</button>
  </form>
  <ul class="divided">
    {% for token in tokens %}
      <li>
        <form class="row purchase" method="post" action="{% url 'console:token-states' %}{{ selection }}#tokens" aria-label="Token state">
          <div class="grow">
            <h3>{{ token.device_name|default:token.get_wallet_display }} <span class="badge">{{ token.status.label }}</span></h3>
            <p class="caption"><code>{{ token.issuer_ref }}</code></p>
          </div>
          {% csrf_token %}
          <input type="hidden" name="token" value="{{ token.id }}">
          <button name="state" value="suspended">Suspend</button>
          <button name="state" value="active">Activate</button>
          <button class="danger" name="state" value="deleted">Delete</button>
        </form>
      </li>
    {% endfor %}
  </ul>
</section>
