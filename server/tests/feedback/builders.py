"""Requests and files for tests of feedback."""

from io import BytesIO

from PIL import Image


def build_image(image_format="PNG"):
    output = BytesIO()
    Image.new("RGB", (4, 8)).save(output, image_format)
    return output.getvalue()


def post_feedback(client, *, screenshot=None, key=None, **fields):
    return client.post(
        "/feedback",
        data={"category": "idea", "text": "希望支持导出清单", **fields},
        files=None if screenshot is None else {"screenshot": ("screen.png", screenshot)},
        headers={"Idempotency-Key": key} if key else None,
    )
