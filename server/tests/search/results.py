def get_names(items):
    return [item["name"] for item in items]


def format_match(item):
    segments = item["match"]["segments"]
    text = "".join(f"[{part['text']}]" if part["isMatch"] else part["text"] for part in segments)
    return item["match"]["kind"], text
