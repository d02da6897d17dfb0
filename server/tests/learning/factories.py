from datetime import timedelta
from io import BytesIO
from uuid import uuid4

from PIL import Image

from diligo.learning.images import store_article_image
from diligo.learning.models import Article, LiveSession
from tests.constants import START_TIME


def insert_article(session, **columns):
    defaults = {
        "slug": uuid4().hex,
        "track": "newcomer",
        "published_at": START_TIME,
        "title_en": "Reading a record",
        "body_en": "Start with the status.",
    }
    return save_row(session, Article(**{**defaults, **columns}))


def insert_live_session(session, **columns):
    defaults = {
        "title_en": "Cash flow",
        "title_zh": "现金流",
        "speaker": "Course team",
        "starts_at": START_TIME + timedelta(hours=1),
    }
    return save_row(session, LiveSession(**{**defaults, **columns}))


def save_row(session, row, **columns):
    row.sqlmodel_update(columns)
    session.add(row)
    session.commit()
    return row


def encode_image(image_format="PNG", size=(40, 50), **options):
    output = BytesIO()
    Image.new("RGB", size, "navy").save(output, image_format, **options)
    return output.getvalue()


def insert_image(session, adapters, article, content=None, **arguments):
    defaults = {"language": "en", "name": "chart", "position": 0, "alt_text": "A chart"}
    image = store_article_image(
        session,
        adapters.storage,
        encode_image() if content is None else content,
        article_id=article.id,
        **{**defaults, **arguments},
    )
    session.commit()
    return image
