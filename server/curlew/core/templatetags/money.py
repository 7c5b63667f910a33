from django import template

from curlew.core.money import format_money, serialize_amount

register = template.Library()
register.filter(format_money)
register.filter(serialize_amount)
