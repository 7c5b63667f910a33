{% include "console/inbox_items.html" %}
<code id="operator-code">{{ operator_code }}</code>
