from django import template

from curlew.groups.notifications import format_aud

register = template.Library()
register.filter(format_aud)
