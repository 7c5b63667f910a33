<section class="panel" aria-labelledby="payouts">
  <h2 id="payouts">Bank payouts</h2>
  <ul class="divided">
    {% for payout in payouts %}
      <li>
        <form class="row purchase" method="post" action="{% url 'console:payout-outcomes' %}{{ selection }}#payouts" aria-label="Payout outcome">
          <div class="grow">
            <h3>{{ payout }} <span class="badge">{{ payout.get_state_display }}</span></h3>
            <p class="caption">{{ payout.bsb }} {{ payout.account_number }} · {{ payout.created_at|timesince }} ago</p>
          </div>
          {% if payout.acknowledged_at and not payout.returned_at %}
            {% csrf_token %}
            <input type="hidden" name="payout" value="{{ payout.id }}">
            <select name="return_reason" aria-label="Return reason">
              {% for reason in payout_return_reasons %}<option>{{ reason }}</option>{% endfor %}
            </select>
            <button class="danger" name="is_returned" value="true">Return</button>
            {% if not payout.settled_at %}<button>Settle</button>{% endif %}
          {% endif %}
        </form>
      </li>
    {% empty %}
      <li class="caption">Withdraw or pay a bank account in the app, then settle or return it here.</li>
    {% endfor %}
  </ul>
</section>
