"""Draws the sample images from the SVG templates in dev/templates/images."""

from functools import cache

import typst
from django.template.loader import render_to_string

# The dark and light ends of each background gradient.
PALETTES = {
    "amber": ("#9a5a06", "#f7c244"),
    "blue": ("#173f94", "#58a0fa"),
    "green": ("#14653c", "#5fd08a"),
    "indigo": ("#2a2a86", "#7f8cf8"),
    "orange": ("#b8480a", "#ffa733"),
    "red": ("#9c1f2b", "#ff8066"),
    "rose": ("#9b2363", "#ff8fc4"),
    "teal": ("#0f6a70", "#4fcdc8"),
    "violet": ("#5637ad", "#b48cff"),
}

# Typst, which the server has for statements, also rasterizes SVG.
SVG_PAGE_SOURCE = b"""
#set page(width: auto, height: auto, margin: 0pt)
#image(bytes(sys.inputs.svg), format: "svg")
"""


def _rasterize_template(template_name: str, **context: str) -> bytes:
    svg = render_to_string(f"images/{template_name}", context)
    return typst.compile(
        SVG_PAGE_SOURCE, format="png", ppi=72, sys_inputs={"svg": svg}, ignore_system_fonts=True
    )


@cache
def draw_offer_png(*, palette: str, icon: str) -> bytes:
    dark_color, light_color = PALETTES[palette]
    return _rasterize_template(
        "offer.svg", icon=icon, dark_color=dark_color, light_color=light_color
    )


@cache
def draw_portrait_png() -> bytes:
    return _rasterize_template("portrait.svg")
