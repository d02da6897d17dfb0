import os

import pytest
from PIL import ExifTags, Image

from diligo.errors import InvalidInputError
from diligo.learning.images import MAX_IMAGE_BYTES, delete_unreferenced_article_images
from tests.learning.factories import encode_image, insert_article, insert_image, save_row


@pytest.fixture
def article(session):
    return insert_article(session, track="picture", title_zh="图解")


def list_images(client, article, language="en"):
    response = client.get(f"/articles/{article.id}", headers={"Accept-Language": language})
    return response.json()["images"]


def test_image_is_served_with_its_media_type(client, session, adapters, article):
    content = encode_image("WEBP")
    insert_image(session, adapters, article, content)
    response = client.get(list_images(client, article)[0]["url"])
    assert (response.content, response.headers["content-type"]) == (content, "image/webp")


def test_image_needs_a_token(client, anonymous_client, session, adapters, article):
    insert_image(session, adapters, article)
    assert anonymous_client.get(list_images(client, article)[0]["url"]).status_code == 401


def test_draft_image_is_invisible_under_any_article(client, session, adapters, article):
    image = insert_image(session, adapters, article)
    save_row(session, article, published_at=None)
    for owner in (article, insert_article(session)):
        assert client.get(f"/articles/{owner.id}/images/{image.id}").status_code == 404


def test_missing_file_is_not_found(client, session, adapters, article):
    adapters.storage.delete_file(insert_image(session, adapters, article).file_key)
    assert client.get(list_images(client, article)[0]["url"]).json()["code"] == "image_not_found"


def test_images_of_the_language_are_listed_by_position(client, session, adapters, article):
    insert_image(session, adapters, article, name="english")
    insert_image(session, adapters, article, language="zh", name="a", position=2)
    insert_image(session, adapters, article, language="zh", name="b", position=1)
    assert [image["name"] for image in list_images(client, article, "zh")] == ["b", "a"]


def test_language_without_images_uses_the_other(client, session, adapters, article):
    image = insert_image(session, adapters, article)
    assert [item["id"] for item in list_images(client, article, "zh")] == [image.id]


def test_cleanup_deletes_only_the_replaced_file(context, session, adapters, article):
    paths = [
        adapters.storage.get_path(insert_image(session, adapters, article).file_key)
        for _ in range(2)
    ]
    for path in paths:
        os.utime(path, (0, 0))
    delete_unreferenced_article_images(context)
    assert [path.exists() for path in paths] == [False, True]


def test_rotated_photo_has_its_displayed_size(session, adapters, article):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    image = insert_image(session, adapters, article, encode_image("JPEG", (40, 50), exif=exif))
    assert (image.width, image.height) == (50, 40)


@pytest.mark.parametrize(
    ("arguments", "expected_code"),
    [
        ({"content": b"<svg xmlns='http://www.w3.org/2000/svg'/>"}, "invalid_image"),
        ({"content": encode_image("GIF")}, "invalid_image"),
        ({"content": encode_image(size=(400, 400))[:-200]}, "invalid_image"),
        ({"content": bytes(MAX_IMAGE_BYTES + 1)}, "image_too_large"),
        ({"name": "two words"}, "invalid_image_name"),
        ({"alt_text": " "}, "invalid_alt_text"),
    ],
    ids=["svg", "gif", "truncated", "oversized", "name", "alt_text"],
)
def test_invalid_image_is_refused(session, adapters, article, arguments, expected_code):
    with pytest.raises(InvalidInputError) as error:
        insert_image(session, adapters, article, **arguments)
    assert error.value.code == expected_code
