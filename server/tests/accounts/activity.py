"""Uses every feature as one user, and lists everything that the server stores."""

from datetime import timedelta
from uuid import uuid4

from sqlmodel import SQLModel

from diligo.learning.models import Article, LiveSession, Track
from diligo.monitoring.jobs import process_alerts
from diligo.statements.recognition.recognizer import recognize_files
from tests.constants import START_TIME
from tests.feedback.builders import build_image, post_feedback
from tests.monitoring.harness import Monitor
from tests.registry.harness import FIRST_CODE, FIRST_NAME, create_cases
from tests.statements.api.builders import build_recognition

CONTACT_PHONE = "13912345678"
REFERRAL = {
    "projectName": "产线扩建",
    "companyName": FIRST_NAME,
    "industry": "制造业",
    "amountCny": "5000000",
    "stage": "growth",
    "description": f"计划扩建两条精密加工产线，详情请联系 {CONTACT_PHONE}。",
    "contactPhone": CONTACT_PHONE,
}


class Activity:
    def __init__(self, context):
        self.context = context
        self.monitor = Monitor(context, None)
        self.monitor.import_records("business_registration", [{"name": FIRST_NAME}])
        context.adapters.isolated_runner.replacements[recognize_files] = lambda _paths: (
            build_recognition()
        )
        self.article = Article(
            slug="basics", track=Track.NEWCOMER, published_at=START_TIME, title_en="Basics"
        )
        self.live_session = LiveSession(
            title_en="Course", speaker="Diligo", starts_at=START_TIME + timedelta(days=1)
        )
        with context.open_session() as session:
            session.add_all([self.article, self.live_session])
            session.commit()

    def build_requests(self, client):
        """Return a function for each request that writes a user's data, by name."""
        company = {"companyCode": FIRST_CODE}
        return {
            "account": lambda: client.patch("/me", json={"displayName": "信贷一部"}),
            "notification_settings": lambda: client.patch(
                "/me/notification-settings", json={"notifyPrefs": {"patents": False}}
            ),
            "push_token": lambda: client.put(
                "/me/push-token", json={"provider": "fcm", "token": uuid4().hex}
            ),
            "watch": lambda: client.post("/watches", json=company),
            "read_alerts": lambda: client.post("/alerts/read", json={"newestAlertId": 1}),
            "report": lambda: client.post("/reports", json=company),
            "upload": lambda: client.post(
                "/statements/uploads", data=company, files={"files": ("balance.csv", b"content")}
            ),
            "progress": lambda: client.patch(
                f"/articles/{self.article.id}/progress",
                json={"completed": True, "bookmarked": True},
            ),
            "reminder": lambda: client.put(
                f"/live/{self.live_session.id}/reminder", json={"enabled": True}
            ),
            "referral": lambda: client.post("/referrals", json=REFERRAL),
            "feedback": lambda: post_feedback(client, screenshot=build_image()),
        }

    def use_all_features(self, client):
        for send_request in self.build_requests(client).values():
            send_request().raise_for_status()
        [report] = client.get("/reports").json()["items"]
        client.get(report["fileUrl"], params={"format": "docx"}).raise_for_status()

    def raise_alerts(self):
        """Alert every watcher, and leave the pushes in the outbox."""
        self.monitor.import_records("litigation", create_cases(1))
        process_alerts(self.context)

    def dump_tables(self):
        with self.context.engine.connect() as connection:
            return {
                table.name: sorted(map(repr, connection.execute(table.select())))
                for table in SQLModel.metadata.sorted_tables
            }

    def list_files(self):
        directory = self.context.settings.storage_directory
        return {path for path in directory.rglob("*") if path.is_file()}
