"""The values of label fields."""

from diligo.schemas import LocalizedText

ROLE_LABELS = {
    "shareholder": LocalizedText(en="Shareholder", zh="股东"),
    "officer": LocalizedText(en="Officer", zh="主要人员"),
    "representative": LocalizedText(en="Legal representative", zh="法定代表人"),
    "investee": LocalizedText(en="Investee", zh="对外投资"),
}
RELATIONSHIP_LABELS = {
    "head_office": LocalizedText(en="Head office", zh="总公司"),
    "controller": LocalizedText(en="In the chain of control", zh="控制链上企业"),
    "suspected_controller": LocalizedText(
        en="In the suspected chain of control", zh="疑似控制链上企业"
    ),
    "subsidiary": LocalizedText(en="Controlled company", zh="控制企业"),
    "sibling": LocalizedText(en="Same controller", zh="同一实际控制人"),
    "suspected_sibling": LocalizedText(en="Same suspected controller", zh="同一疑似控制人"),
    "shareholder": ROLE_LABELS["shareholder"],
    "investee": ROLE_LABELS["investee"],
    "officer_company": LocalizedText(en="An officer's other company", zh="主要人员关联企业"),
}
CONTROL_LABELS = {
    "determined": LocalizedText(en="Majority control", zh="多数表决权控制"),
    "suspected": LocalizedText(en="Suspected", zh="疑似"),
}
INCOMPLETE_CONTROL_LABELS = {
    "determined": LocalizedText(en="Incomplete chain", zh="控制链不完整"),
    "suspected": LocalizedText(en="Suspected, incomplete chain", zh="疑似，控制链不完整"),
}
BENEFIT_LABELS = {
    "ownership": LocalizedText(en="Holds 25% or more", zh="持股25%及以上"),
    "control": LocalizedText(en="Controls the company", zh="实际控制"),
    "representative": LocalizedText(en="Legal representative, by default", zh="视同受益所有人"),
}
CONTACT_LABELS = {
    "phone": LocalizedText(en="Same phone number", zh="相同电话"),
    "email": LocalizedText(en="Same e-mail address", zh="相同邮箱"),
    "address": LocalizedText(en="Same address", zh="相同地址"),
}
MATCHED_BY_NAME_LABEL = LocalizedText(en="Matched by name", zh="按姓名匹配")
