<section class="panel" aria-labelledby="identity">
  <div>
    <h2 id="identity">Identity checks</h2>
    <p class="caption">Approved, unless you set an outcome before sign-up.</p>
  </div>
  <form class="fields" method="post" action="{% url 'console:identity-outcomes' %}{% querystring %}">
    {% csrf_token %}
    <input type="email" name="email" aria-label="Applicant e-mail" placeholder="Applicant e-mail" required>
    <div class="row">
      <select class="grow" name="outcome" aria-label="Outcome">
        {% for value, label in identity_outcomes %}<option value="{{ value }}">{{ label }}</option>{% endfor %}
      </select>
      <button>Set outcome</button>
    </div>
  </form>
  {% for check in identity_checks %}
    <form class="tile" method="post" action="{% url 'console:identity-decisions' %}{% querystring %}" aria-label="{{ check.user.email }}">
      {% csrf_token %}
      <input type="hidden" name="check" value="{{ check.id }}">
      <div>
        <h3>{{ check.user.legal_name }} <span class="badge {{ check.state }}">{{ check.get_state_display }}</span></h3>
        <p class="caption">{{ check.user.email }}</p>
      </div>
      <div class="row">
        <button class="primary" name="is_approved" value="true">Approve</button>
        {% if check.state != "rejected" %}<button class="danger" name="is_approved" value="false">Reject</button>{% endif %}
      </div>
    </form>
  {% endfor %}
</section>
