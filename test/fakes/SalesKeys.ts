import { p256 } from "@noble/curves/nist.js";
import { base64, hex } from "@scure/base";
import type { SalesCredentials } from "../../src/Model/Sales/Credentials";
import { normalizePrivateKey } from "../../src/Model/Sales/PrivateKey";

const PKCS8_PREFIX = "308193020100301306072a8648ce3d020106082a8648ce3d030107047930770201010420";
const PUBLIC_KEY_PREFIX = "a00a06082a8648ce3d030107a144034200";

/** The 150-byte PKCS#8 form of Apple's .p8 files. */
export const serializePrivateKey = (secretKey: Uint8Array): string => {
  const publicKey = p256.getPublicKey(secretKey, false);
  const der = hex.decode(PKCS8_PREFIX + hex.encode(secretKey) + PUBLIC_KEY_PREFIX + hex.encode(publicKey));
  return normalizePrivateKey(base64.encode(der));
};

/** Well-formed credentials with a new random key. */
export const generateSalesCredentials = (overrides: Partial<SalesCredentials> = {}): SalesCredentials => ({
  issuerId: "0a1b2c3d-1111-47e3-e053-5b8c7c11a4d1",
  keyId: "TEST2KEY34",
  privateKey: serializePrivateKey(p256.utils.randomSecretKey()),
  vendorNumber: "85551234",
  ...overrides,
});
