"""The validation cases, which the app's tests also run."""

import json
from pathlib import Path

VALIDATION = json.loads(Path(__file__).with_name("validation_cases.json").read_bytes())
REQUEST = VALIDATION["request"]
