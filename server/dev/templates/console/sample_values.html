<section class="panel" aria-labelledby="app-logins">
  <h2 id="app-logins">Test logins</h2>
  <dl>{% include "console/definitions.html" with definitions=app_logins %}</dl>
</section>

<section class="panel" aria-labelledby="operator-login">
  <h2 id="operator-login">Back-office login</h2>
  <dl>
    {% include "console/definitions.html" with definitions=operator_login %}
    <dt>Authenticator</dt>
    <dd><code id="operator-code">{{ operator_code }}</code></dd>
  </dl>
</section>

<section class="panel" aria-labelledby="funding-cards">
  <div>
    <h2 id="funding-cards">Test cards</h2>
    <p class="caption">For loads, with any future expiry.</p>
  </div>
  <dl>{% include "console/definitions.html" with definitions=funding_cards %}</dl>
</section>

<section class="panel" aria-labelledby="bank-accounts">
  <div>
    <h2 id="bank-accounts">Test bank accounts</h2>
    <p class="caption">For sends, with any BSB. Other numbers settle.</p>
  </div>
  <dl>{% include "console/definitions.html" with definitions=bank_accounts %}</dl>
</section>
