from datetime import timedelta
from io import BytesIO
from pathlib import Path
from uuid import uuid4

from django.utils import timezone
from PIL import Image, ImageDraw, ImageFont

from dev.seed.sample import Sample
from watchpost.gate.plates import normalise_plate
from watchpost.gate.services import record_event
from watchpost.uploads.choices import MediaKind, MediaParentType
from watchpost.uploads.services import import_file

FONT_PATH = Path(__file__).parents[3] / "src/assets/fonts/Montserrat-Bold.ttf"
DAY = 24 * 60

# Minutes ago, plate, direction, officer, note, and the vehicle's colour if it was photographed.
MOVEMENTS = [
    (7 * DAY + 95, "LND-204 GH", "entry", "Tunde Bello", "Diesel delivery", "#7a2e2a"),
    (7 * DAY + 20, "LND-204 GH", "exit", "Tunde Bello", "", None),
    (DAY + 310, "LND-204 GH", "entry", "Musa Danjuma", "", "#7a2e2a"),
    (DAY + 240, "LND-204 GH", "exit", "Amaka Obi", "Tank empty, seal checked", "#7a2e2a"),
    (DAY + 180, "EKY-771 BD", "entry", "Musa Danjuma", "Staying overnight in bay 4", None),
    (DAY + 60, "FST-390 KC", "entry", "Halima Sani", "", None),
    (DAY + 5, "FST-390 KC", "exit", "Halima Sani", "", None),
    (205, "ABJ-719 KW", "entry", "Halima Sani", "Auditors, three people", "#2f3b4c"),
    (170, "GGE-551 BC", "entry", "Amaka Obi", "", "#39586e"),
    (130, "APP-118 YT", "entry", "Tunde Bello", "Courier", None),
    (112, "APP-118 YT", "exit", "Tunde Bello", "", None),
    (64, "PHC-845 RV", "entry", "Tamuno Briggs", "", None),
    (38, "LND-204 GH", "entry", "Amaka Obi", "Diesel delivery, two people in the cab", "#7a2e2a"),
    (9, "SMK-062 JE", "entry", "Tunde Bello", "", None),
]


def seed_feature(sample: Sample) -> None:
    for minutes_ago, plate_text, direction, officer_name, note, colour in MOVEMENTS:
        officer = sample.users[officer_name]
        plate = normalise_plate(plate_text)
        assert plate
        assert officer.current_site
        event, _ = record_event(
            user=officer,
            id=uuid4(),
            plate=plate,
            site=officer.current_site,
            direction=direction,
            at=timezone.now() - timedelta(minutes=minutes_ago),
            ocr_text=plate_text if colour else None,
            note=note,
        )
        if colour:
            import_file(
                uploader=officer,
                parent_type=MediaParentType.GATE,
                parent_id=event.id,
                kind=MediaKind.PHOTO,
                content=draw_vehicle(plate_text, colour),
            )


def draw_vehicle(plate_text: str, colour: str) -> bytes:
    """Return a JPEG of a vehicle's front."""
    image = Image.new("RGB", (960, 720), colour)
    draw = ImageDraw.Draw(image)
    draw.rounded_rectangle((250, 90, 710, 250), radius=30, fill="#15181d")
    for left in (50, 750):
        draw.rounded_rectangle((left, 110, left + 160, 220), radius=40, fill="#e9ecd9")
    draw.rectangle((0, 570, 960, 720), fill="#23262b")
    draw.rounded_rectangle((200, 330, 760, 470), radius=14, fill="white", outline="black", width=5)
    font = ImageFont.truetype(FONT_PATH, 76)
    draw.text((480, 400), plate_text, fill="#141938", font=font, anchor="mm")
    output = BytesIO()
    image.save(output, "JPEG")
    return output.getvalue()
