import io
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from uuid import uuid4

from flask.testing import FlaskClient
from PIL import Image


class DeviceClient(FlaskClient):
    """A test client that sends `device_id`, unless it is None."""

    def __init__(self, app, device_id):
        super().__init__(app, app.response_class)
        self.device_id = device_id
        if device_id:
            self.environ_base["HTTP_X_DEVICE_ID"] = str(device_id)

    def open(self, *args, **kwargs):
        # A request would otherwise reuse the test's application context, and so its session.
        with self.application.app_context():
            return super().open(*args, buffered=True, **kwargs)


def build_key_header(key=None):
    return {"Idempotency-Key": str(key or uuid4())}


def encode_image(image=None, image_format="JPEG", **options):
    buffer = io.BytesIO()
    (image or Image.new("RGB", (64, 48), "orange")).save(buffer, image_format, **options)
    return buffer.getvalue()


def upload_photo(client, content=None, **options):
    content = encode_image() if content is None else content
    return client.post("/media", data={"file": (io.BytesIO(content), "photo.jpg")}, **options)


def build_post(client, warehouse, **fields):
    """Return the body of a valid post with `fields`, in wire names, changed."""
    return {
        "warehouseId": str(warehouse.id),
        "itemNumber": "123456",
        "description": "Cordless vacuum",
        "price": "14.97",
        "photoUrl": fields.get("photoUrl") or upload_photo(client).json["url"],
        **fields,
    }


def post_deal(client, warehouse, **fields):
    body = build_post(client, warehouse, **fields)
    return client.post("/deals", json=body, headers=build_key_header())


def get_feed(client, warehouse, **query):
    return client.get("/deals", query_string={"warehouseId": warehouse.id, **query})


def list_feed_values(client, warehouse, field="id", **query):
    return [deal[field] for deal in get_feed(client, warehouse, **query).json["items"]]


def get_deal_count(client, warehouse):
    warehouses = client.get("/warehouses").json["items"]
    return next(item["activeDealCount"] for item in warehouses if item["id"] == str(warehouse.id))


def run_concurrently(functions):
    """Start all `functions` at once, each in a thread, and return their results."""
    barrier = Barrier(len(functions))

    def run(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run, functions))
