def create_money(amount, currency="CNY"):
    return {"amount": str(amount), "currency": currency}
