from django import template

from curlew.core.money import format_money
from curlew.groups.notifications import format_aud

register = template.Library()
register.filter(format_money)
register.filter(format_aud)
