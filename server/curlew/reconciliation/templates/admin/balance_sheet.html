{% extends "admin/base_site.html" %}
{% load money static %}

{% block extrastyle %}<link rel="stylesheet" href="{% static 'reconciliation/balance_sheet.css' %}">{% endblock %}

{% block content %}
  <section class="balances" aria-labelledby="accounts" tabindex="0">
    <h2 id="accounts">Customers and system accounts</h2>
    <p>A positive amount is owed by Curlew. Each row sums to zero.</p>
    <table>
      <thead>
        <tr>
          <th scope="col">Currency</th>
          <th scope="col">Owed to customers</th>
          <th scope="col">Their debts</th>
          {% for account in sheet.system_accounts %}<th scope="col">{{ account.label|lower|capfirst }}</th>{% endfor %}
        </tr>
      </thead>
      <tbody>
        {% for row in sheet.balances %}
          <tr>
            <th scope="row">{{ row.currency }}</th>
            <td><strong>{{ row.owed_amount|format_money:row.currency }}</strong></td>
            <td>{% if row.debt_amount %}{{ row.debt_amount|format_money:row.currency }}{% endif %}</td>
            {% for amount in row.system_amounts %}<td>{% if amount %}{{ amount|format_money:row.currency }}{% endif %}</td>{% endfor %}
          </tr>
        {% empty %}
          <tr><td colspan="3">No money has moved yet.</td></tr>
        {% endfor %}
      </tbody>
    </table>
  </section>

  <section class="balances" aria-labelledby="position" tabindex="0">
    <h2 id="position">Open exchange position</h2>
    <p>Every partner settles in AUD, so Curlew is short of each foreign balance until it is spent or swapped. Hedges are not recorded here.</p>
    <table>
      <thead>
        <tr>
          <th scope="col">Currency</th>
          <th scope="col">Short</th>
          <th scope="col">At the latest rate</th>
        </tr>
      </thead>
      <tbody>
        {% for position in sheet.positions %}
          <tr>
            <th scope="row">{{ position.currency }}</th>
            <td>{{ position.short_amount|format_money:position.currency }}</td>
            <td>{% if position.value_aud is None %}No rate{% else %}{{ position.value_aud|format_money:"AUD" }}{% endif %}</td>
          </tr>
        {% endfor %}
        <tr>
          <th scope="row" colspan="2">Total</th>
          <td><strong>{% if sheet.position_value_aud is None %}Unknown{% else %}{{ sheet.position_value_aud|format_money:"AUD" }}{% endif %}</strong></td>
        </tr>
      </tbody>
    </table>
  </section>
{% endblock %}
