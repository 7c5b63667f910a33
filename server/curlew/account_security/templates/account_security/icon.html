{% load static %}<svg class="icon" aria-hidden="true"><use href="{% static 'account_security/icons.svg' %}#{{ name }}"/></svg>
