{% extends "admin/base_site.html" %}

{% block content %}
  <p>
    A row updates the offer with the same partner and offer_id, or adds a new one. A column that you
    leave out keeps its values, and an empty cell clears its value. If any row is wrong, nothing
    changes. To withdraw an offer, import it with a past expiry date.
  </p>
  <p><strong>Required columns:</strong> {{ required_columns|join:", " }}. Each offer also needs a code or a url.</p>
  <p><strong>Optional columns:</strong> {{ optional_columns|join:", " }}.</p>
  <form method="post" enctype="multipart/form-data">
    {% csrf_token %}
    {{ form.as_p }}
    <input type="submit" value="Import">
  </form>
{% endblock %}
