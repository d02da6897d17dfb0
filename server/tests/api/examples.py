"""One user's data, and a valid request for each operation."""

from copy import deepcopy

from tests.accounts.activity import REFERRAL, Activity
from tests.api.operations import OPERATIONS, ApiRequest, list_parameter_names
from tests.learning.factories import encode_image, insert_image
from tests.registry.harness import FIRST_CODE, FIRST_NAME, SECOND_CODE
from tests.statements.api.builders import build_update

COMPANY = {"companyCode": FIRST_CODE}
STATEMENT = build_update(
    {"code": "cash", "value": "300", "priorValue": "200", "confirmed": True},
    {"code": "total_assets", "value": "900", "priorValue": "800", "confirmed": True},
    {"code": "total_liabilities", "value": "400", "priorValue": "400", "confirmed": True},
)
EXAMPLES = {
    "search_companies": {"query": {"query": FIRST_NAME[:2]}},
    "get_person": {"query": {"name": "林澄"}},
    "list_articles": {"query": {"track": "news"}},
    "request_code": {"body": {"identifier": "new@example.com"}},
    "verify_code": {"body": {"identifier": "new@example.com", "code": "000000"}},
    "update_account": {
        "body": {"displayName": "信贷一部", "reportEmail": "desk@example.com", "language": "en"}
    },
    "create_feedback": {
        "form": {"category": "idea", "text": "希望支持导出清单"},
        "files": {"screenshot": ("screen.png", encode_image())},
    },
    "upload_statement": {"form": COMPANY, "files": {"files": ("balance.csv", b"content")}},
    "create_statement": {"body": STATEMENT | COMPANY},
    "update_statement": {"body": STATEMENT},
    "create_report": {
        "body": COMPANY | {"kind": "full", "emailTo": "desk@example.com", "language": "en"}
    },
    "resend_report": {"body": {"emailTo": "desk@example.com"}},
    "register_push_token": {"body": {"provider": "fcm", "token": "device-token"}},
    "create_watch": {"body": COMPANY},
    "mark_all_alerts_read": {
        "body": COMPANY | {"newestAlertId": 1, "dimensions": ["litigation"], "severities": ["low"]}
    },
    "update_notification_settings": {"body": {"notifyPrefs": {"patents": False}}},
    "match_companies": {"body": {"text": FIRST_NAME}},
    "create_watches": {"body": {"companyCodes": [FIRST_CODE]}},
    "update_article_progress": {"body": {"completed": True, "bookmarked": True}},
    "update_live_reminder": {"body": {"enabled": True}},
    "create_referral": {"body": REFERRAL | COMPANY},
    "update_referral": {"body": REFERRAL | COMPANY},
}


class Account(Activity):
    """Fills the account of client. resource_ids has a value for each path parameter."""

    def __init__(self, context, client):
        super().__init__(context)
        self.monitor.import_records(
            "business_registration", [{"name": "岚序科技有限公司"}], SECOND_CODE
        )
        self.monitor.import_records("shareholders", [{"shareholder": "林澄", "share_ratio": "60"}])
        self.use_all_features(client)
        self.raise_alerts()
        with context.open_session() as session:
            image = insert_image(session, context.adapters, self.article)
        statement = client.post("/statements", json=STATEMENT | COMPANY).raise_for_status().json()
        client.post(f"/statements/{statement['id']}/analysis").raise_for_status()

        def get_first_id(path, key="id"):
            return client.get(path).raise_for_status().json()["items"][0][key]

        self.resource_ids = {
            "creditCode": FIRST_CODE,
            "otherCreditCode": SECOND_CODE,
            "dimension": "litigation",
            "itemId": get_first_id(f"/companies/{FIRST_CODE}/dimensions/litigation", "itemId"),
            "articleId": self.article.id,
            "imageId": image.id,
            "liveSessionId": self.live_session.id,
            "statementId": statement["id"],
            "reportId": get_first_id("/reports"),
            "alertId": get_first_id("/alerts"),
            "referralId": get_first_id("/referrals"),
        }

    def build_request(self, operation_id):
        has_body = "requestBody" in OPERATIONS[operation_id]
        assert operation_id in EXAMPLES or not has_body, f"EXAMPLES lacks {operation_id}"
        names = list_parameter_names(operation_id, "path")
        path = {name: self.resource_ids[name] for name in names}
        return ApiRequest(operation_id, path, **deepcopy(EXAMPLES.get(operation_id, {})))
