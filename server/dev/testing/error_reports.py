ERROR_REPORT = {
    "platform": "ios",
    "appVersion": "0.1.0",
    "operation": "render",
    "errorName": "TypeError",
    "stack": "formatMoney@1:845120 WalletRow@1:1203377",
}
