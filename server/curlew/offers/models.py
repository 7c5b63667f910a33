from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex, GistIndex
from django.contrib.postgres.search import SearchVectorField
from django.db import models
from django.db.models import Case, Func, Q, Value, When
from django.db.models.functions import Cast, Concat

from curlew.core.models import BaseModel
from curlew.users.models import User

STUDENT_FLIGHT_DISCOUNT_PCT = 15

# A query uses the index of this expression only if it repeats the expression exactly.
POSITION_CUBE = Func("position", function="cube", output_field=models.Field())


class OfferCategory(models.TextChoices):
    STAYS = "stays"
    FOOD = "food"
    TOURS = "tours"
    TRANSPORT = "transport"
    FLIGHTS = "flights"
    ENTERTAINMENT = "entertainment"
    SHOPPING = "shopping"
    TECH = "tech"
    WELLBEING = "wellbeing"


class Audience(models.TextChoices):
    STUDENT = "student"
    YOUTH = "youth"
    ALL = "all"


# The offers that deliver the discount which the student card advertises.
IS_STUDENT_FARE = Q(
    is_flight=True, audience=Audience.STUDENT, discount_pct=STUDENT_FLIGHT_DISCOUNT_PCT
)
# Lower is listed first.
PRIORITY = Case(
    When(IS_STUDENT_FARE, then=Value("0")),
    When(is_featured=True, then=Value("1")),
    default=Value("2"),
)
# The words, their English stems, and a tag such as "#category:food" for each filter. The function
# is defined in the migrations.
SEARCH_VECTOR = Func(
    "search_text",
    "category",
    "audience",
    "is_exclusive",
    "is_flight",
    PRIORITY,
    "city_key",
    "country",
    "inferred_country",
    function="build_offer_search_vector",
    output_field=SearchVectorField(),
)


class Offer(models.Model):
    # A hash of `partner` and `partner_offer_id`: see `catalogue.build_offer`.
    id = models.UUIDField(primary_key=True, editable=False)
    partner = models.CharField(max_length=80)
    partner_offer_id = models.CharField("partner's offer ID", max_length=80)
    title = models.CharField(max_length=120)
    description = models.CharField(max_length=2000, blank=True)
    category = models.CharField(max_length=16, choices=OfferCategory)
    audience = models.CharField(max_length=10, choices=Audience)
    expires_at = models.DateField(help_text="The last valid day in Sydney.")
    image_url = models.URLField("image URL", max_length=1000, blank=True)
    code = models.CharField(max_length=60, blank=True)
    url = models.URLField("URL", max_length=1000, blank=True)
    discount_pct = models.DecimalField(max_digits=5, decimal_places=2, null=True)
    is_flight = models.BooleanField(default=False, help_text="A discount on airfares.")
    is_exclusive = models.BooleanField(default=False, help_text="From a card-network partner.")
    is_featured = models.BooleanField(default=False, help_text="Listed before other offers.")
    city = models.CharField(max_length=80, blank=True)
    country = models.CharField(max_length=2, blank=True, help_text="ISO 3166 code.")
    # The venue as [x, y, z] in metres from the Earth's centre.
    position = ArrayField(models.FloatField(), size=3, null=True)

    # `catalogue.set_derived_fields` computes these.
    search_text = models.TextField()
    city_key = models.TextField(blank=True)
    inferred_country = models.CharField(
        max_length=2, blank=True, help_text="From the position or city. Used if country is empty."
    )

    # The id is a hash, so the offers of all partners interleave within a priority.
    sort_key = models.GeneratedField(
        expression=Concat(
            PRIORITY, Cast("id", models.TextField()), output_field=models.TextField()
        ),
        output_field=models.TextField(db_collation="C"),
        db_persist=True,
    )
    search_vector = models.GeneratedField(
        expression=SEARCH_VECTOR, output_field=SearchVectorField(), db_persist=True
    )

    class Meta:
        constraints = [
            models.CheckConstraint(condition=~Q(code="", url=""), name="offer_has_code_or_url")
        ]
        indexes = [
            models.Index(fields=["sort_key"], name="offer_order"),
            models.Index(fields=["category", "sort_key"], name="offer_category"),
            models.Index(
                fields=["sort_key"], condition=Q(is_exclusive=True), name="offer_exclusive"
            ),
            models.Index(
                fields=["audience", "discount_pct", "expires_at", "id"],
                condition=Q(is_flight=True),
                name="offer_flight",
            ),
            # With fastupdate, every search after an import would also scan a pending list.
            GinIndex(fields=["search_vector"], fastupdate=False, name="offer_search"),
            GistIndex(POSITION_CUBE, name="offer_position"),
        ]

    def __str__(self) -> str:
        return f"{self.partner}: {self.title}"


class OfferUse(BaseModel):
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+", db_index=False)
    offer = models.ForeignKey(Offer, on_delete=models.CASCADE, related_name="+")

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "offer"], name="offer_use_unique")]


class SavedOffer(BaseModel):
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+", db_index=False)
    offer = models.ForeignKey(Offer, on_delete=models.CASCADE, related_name="+")

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "offer"], name="saved_offer_unique")]


class OfferCount(models.Model):
    """The number of offers with one audience and last day. See `summaries`."""

    audience = models.CharField(max_length=10, choices=Audience)
    expires_at = models.DateField()
    offer_count = models.PositiveIntegerField()

    def __str__(self) -> str:
        return f"{self.audience} until {self.expires_at}"


class OfferCity(models.Model):
    """A city that has offers. See `summaries`."""

    key = models.TextField()
    country = models.CharField(max_length=2, blank=True)
    name = models.CharField(max_length=80)
    offer_count = models.PositiveIntegerField()
    expires_at = models.DateField(help_text="The last day of its last offer.")

    def __str__(self) -> str:
        return self.name


class ImportState(models.TextChoices):
    QUEUED = "queued"
    RUNNING = "running"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class OfferImport(BaseModel):
    """A CSV file that an operator uploaded, and the progress of its import."""

    operator = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    file = models.FileField(upload_to="offer_imports")
    file_name = models.CharField(max_length=255)
    state = models.CharField(max_length=10, choices=ImportState, default=ImportState.QUEUED)
    progress_percent = models.PositiveSmallIntegerField(default=0)
    report = models.TextField(blank=True)

    def __str__(self) -> str:
        return self.file_name

    @property
    def is_finished(self) -> bool:
        return self.state in (ImportState.SUCCEEDED, ImportState.FAILED)
