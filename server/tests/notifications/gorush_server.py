"""A loopback server that follows Gorush's documented contract in sync mode."""

import json
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

PLATFORM_NAMES = {1: "ios", 2: "android", 3: "huawei"}


class GorushHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        request = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        status, body = self.server.response_override or self.server.push(self.path, request)
        self.send_response(status)
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())

    def log_message(self, *_arguments):
        pass


class GorushServer(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), GorushHandler)
        self.notifications = []
        self.errors_by_token = {}
        self.disabled_platforms = set()
        self.response_override = None

    def list_delivered_tokens(self):
        return [token for notification in self.notifications for token in notification["tokens"]]

    def push(self, path, request):
        if path != "/api/push":
            return 404, {}
        if not 1 <= len(request["notifications"]) <= 100:
            return 400, {"code": 400}
        count, logs = 0, []
        for notification in request["notifications"]:
            if notification["platform"] in self.disabled_platforms:
                continue
            for token in notification["tokens"]:
                count += 1
                if token in self.errors_by_token:
                    logs.append(self._create_failure(notification, token))
                else:
                    self.notifications.append({**notification, "tokens": [token]})
        return 200, {"success": "ok", "counts": count, "logs": logs}

    def _create_failure(self, notification, token):
        return {
            "type": "failed-push",
            "platform": PLATFORM_NAMES[notification["platform"]],
            "token": "*" * len(token),
            "message": notification["message"],
            "error": self.errors_by_token[token],
        }
