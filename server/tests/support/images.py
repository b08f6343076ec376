import io

from PIL import Image


def encode_image(image, image_format="JPEG", **options):
    content = io.BytesIO()
    image.save(content, image_format, **options)
    return content.getvalue()


def upload_photo(client, content=None, file_name="photo.jpg"):
    content = encode_image(Image.new("RGB", (40, 20))) if content is None else content
    return client.post("/me/photo", data={"photo": (io.BytesIO(content), file_name)})
