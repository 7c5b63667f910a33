from io import BytesIO

import pytest
from django.core.management import call_command
from django.template.loader import render_to_string
from PIL import Image

from curlew.offers.models import Offer, OfferCategory
from curlew.students.tests.helpers import create_approved_id
from dev.seeds.offers import read_data_file, seed_offers

pytestmark = pytest.mark.django_db


def test_seeding_twice_adds_each_offer_once():
    seed_offers()
    seed_offers()

    assert Offer.objects.count() == len(read_data_file("offers.csv"))


def test_seed_covers_every_category():
    seed_offers()

    assert set(Offer.objects.values_list("category", flat=True)) == set(OfferCategory.values)


def test_seed_fills_the_flight_banner(api):
    create_approved_id(api)

    seed_offers()

    assert api.get("/api/v1/offers/flight-banner").json()["offer"]["title"] == "15% off flights"


def test_every_sample_icon_is_defined():
    icons_svg = render_to_string("images/icons.svg")
    icons = [row["icon"] for row in read_data_file("offers.csv")]

    assert [icon for icon in icons if f'id="{icon}"' not in icons_svg] == []


def test_image_url_serves_a_png(client):
    seed_offers()

    response = client.get(Offer.objects.first().image_url)

    assert Image.open(BytesIO(response.content)).format == "PNG"


def test_generating_again_adds_only_the_missing_offers():
    call_command("generate_offers", count=100)

    assert call_command("generate_offers", count=150) == "Added 50 offers."


@pytest.mark.parametrize(
    "search", ["hotels", "japan", "restaurant", "student", "ramen in tokyo", "bali", "uk"]
)
def test_seed_has_results_for_common_searches(api, search):
    create_approved_id(api)

    seed_offers()

    assert api.get("/api/v1/offers", {"search": search}).json()["results"] != []
