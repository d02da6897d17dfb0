"""The e-mail and the text message that carry a code."""

from diligo.adapters.mail import Mail
from diligo.auth.limits import CODE_LIFETIME
from diligo.schemas import Language, LocalizedText

MAIL_SUBJECT = LocalizedText(en="Your Diligo sign-in code", zh="Diligo 登录验证码")
MAIL_TEXT = LocalizedText(
    en="Your Diligo sign-in code is {code}\n\n"
    "It works once and expires in {minutes} minutes. Do not share it with anyone.\n\n"
    "If you did not ask for it, you can ignore this e-mail.\n",
    zh="您的 Diligo 登录验证码为：{code}\n\n"
    "验证码 {minutes} 分钟内有效，仅可使用一次，请勿告知他人。\n\n"
    "如非本人操作，请忽略本邮件。\n",
)
SMS_TEXT = LocalizedText(
    en="Your Diligo sign-in code is {code}. It expires in {minutes} minutes. Do not share it.",
    zh="【Diligo】您的登录验证码为 {code}，{minutes} 分钟内有效，请勿告知他人。",
)


def create_code_mail(recipient: str, code: str, language: Language) -> Mail:
    return Mail(recipient, MAIL_SUBJECT.get_text(language), _format_text(MAIL_TEXT, code, language))


def create_code_sms(code: str, language: Language) -> str:
    return _format_text(SMS_TEXT, code, language)


def _format_text(template: LocalizedText, code: str, language: Language) -> str:
    return template.get_text(language).format(code=code, minutes=CODE_LIFETIME.seconds // 60)
