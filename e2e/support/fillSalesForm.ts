const FIELD_LABELS = {
  issuerId: "Issuer ID",
  keyId: "Key ID",
  privateKey: "Private key",
  vendorNumber: "Vendor number",
};

/** Types the given credentials into the connect form, and leaves the other fields as they are. */
export const fillSalesForm = async (page, credentials) => {
  for (const [name, value] of Object.entries(credentials)) await page.getByLabel(FIELD_LABELS[name]).fill(value);
};
