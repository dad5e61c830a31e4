export const SALES_API_URL = "https://api.appstoreconnect.apple.com";
