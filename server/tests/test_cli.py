import subprocess
import sys

import pytest
import sqlalchemy as sa


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("TOKEN_SECRET", None),
        ("TOKEN_SECRET", "short-secret"),
        ("DATABASE_URL", "postgresql://root:password@127.0.0.1/diligo"),
        ("DATABASE_URL", "mysql+pymysql://root@127.0.0.1:port/diligo"),
        ("SMTP_SECURITY", "ssl"),
        ("SMTP_PASSWORD", "password-without-username"),
        ("SMTP_CA_FILE", __file__),
        ("MAIL_FROM", "reports-desk"),
        ("SMS_GATEWAY_URL", "gateway-host"),
        ("FORWARDED_ALLOW_IPS", "proxy-host"),
        ("STORAGE_DIRECTORY", __file__),
    ],
)
def test_server_refuses_to_start_and_names_the_invalid_setting(run_command, name, value):
    result = run_command("serve", **{name: value})

    assert result.exit_code == 1
    assert name in result.output


def test_rejected_secret_is_not_printed(run_command):
    assert "short-secret" not in run_command("worker", TOKEN_SECRET="short-secret").output


def test_missing_database_gives_one_line(run_command, database_url):
    url = sa.make_url(database_url).set(database="diligo_test_missing")

    result = run_command("migrate", DATABASE_URL=url.render_as_string(hide_password=False))

    [line] = result.output.splitlines()
    assert result.exit_code == 1
    assert "DATABASE_URL" in line


def test_start_up_imports_neither_fastapi_nor_sqlalchemy():
    program = "import sys, diligo.cli; print({'fastapi', 'sqlalchemy'} & set(sys.modules))"

    assert subprocess.check_output([sys.executable, "-c", program], text=True) == "set()\n"
