PREMIUM = {
    "premium": True,
    "expiresAt": "2100-01-01T00:00:00Z",
    "productId": "app.sukun.premium.monthly",
}
NOT_PREMIUM = {"premium": False, "expiresAt": None, "productId": None}
