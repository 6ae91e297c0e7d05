from pathlib import Path
from typing import Any
from uuid import uuid4

from flask import Flask

Json = dict[str, Any]


class DeviceClient:
    """Calls the API in this process as one device."""

    def __init__(self, app: Flask, device_id: str) -> None:
        self.device_id = device_id
        self._client = app.test_client()

    def send_request(self, method: str, path: str, **options: Any) -> Json:
        headers = {"X-Device-Id": self.device_id, "Idempotency-Key": str(uuid4())}
        response = self._client.open(path, method=method, headers=headers, **options)
        if response.status_code >= 400:
            raise RuntimeError(f"{method} {path} returned {response.status_code}: {response.text}")
        body: Json = response.get_json(silent=True) or {}
        return body

    def upload_photo(self, photo_path: Path) -> str:
        """Return the photo's URL."""
        with photo_path.open("rb") as photo:
            return str(self.send_request("POST", "/media", data={"file": photo})["url"])
