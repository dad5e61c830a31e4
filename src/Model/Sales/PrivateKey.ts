import { p256 } from "@noble/curves/nist.js";
import { base64nopad, hex } from "@scure/base";

export type PrivateKeyFault = "notAKey" | "incomplete" | "unsupported";

type ParsedPrivateKey = { secretKey: Uint8Array } | { fault: PrivateKeyFault };

/** Any other PEM label, with its spaces removed: a certificate, a public key, or an RSA, SEC 1 or encrypted key. */
const OTHER_LABEL_PATTERN = /BEGIN[A-Z]{0,20}(KEY|CERTIFICATE)/;

/** A DER SEQUENCE in hexadecimal: the tag, a length in long or short form, and the content. */
const SEQUENCE_PATTERN = /^30(?:82(....)|81(..)|(..))(.*)$/;

/**
 * The content of a PKCS#8 PrivateKeyInfo in hexadecimal: version 0, the ecPublicKey and prime256v1 identifiers, and an
 * ECPrivateKey whose first field is the 32-byte scalar. The optional fields after it differ between Apple and OpenSSL.
 */
const P256_CONTENT_PATTERN = /^020100301306072a8648ce3d020106082a8648ce3d03010704..30..0201010420(.{64})/;

/** Recovers the unpadded base64 body from a PEM whose line breaks, dashes or surroundings were changed by pasting. */
const extractBase64Body = (text: string): string =>
  text
    .replace(/\\[nr]/g, "")
    .replace(/[^A-Za-z0-9+/]/g, "")
    .replace(/^.*BEGINPRIVATEKEY/, "")
    .replace(/ENDPRIVATEKEY.*$/, "");

/** The content of the DER SEQUENCE in `body`, or null unless it has exactly its declared length. */
const decodeSequence = (body: string): string | null => {
  try {
    const [, ...groups] = SEQUENCE_PATTERN.exec(hex.encode(base64nopad.decode(body))) ?? [];
    const [twoByteLength, oneByteLength, shortLength = "", content = ""] = groups;
    return content.length / 2 === parseInt(twoByteLength ?? oneByteLength ?? shortLength, 16) ? content : null;
  } catch {
    return null;
  }
};

/** Extracts the P-256 scalar from the text of a .p8 file. */
export const parsePrivateKey = (text: string): ParsedPrivateKey => {
  const body = extractBase64Body(text);
  if (OTHER_LABEL_PATTERN.test(body)) return { fault: "unsupported" };
  const content = decodeSequence(body);
  if (content === null) return { fault: /PRIVATE|^\W*MIG/.test(text) ? "incomplete" : "notAKey" };
  const secretKey = hex.decode(P256_CONTENT_PATTERN.exec(content)?.[1] ?? "");
  return p256.utils.isValidSecretKey(secretKey) ? { secretKey } : { fault: "unsupported" };
};

/** The canonical PEM of the key in `text`: 64-character lines of padded base64 between the standard labels. */
export const normalizePrivateKey = (text: string): string => {
  const body = extractBase64Body(text);
  const lines = body.padEnd(Math.ceil(body.length / 4) * 4, "=").match(/.{1,64}/g) ?? [];
  return ["-----BEGIN PRIVATE KEY-----", ...lines, "-----END PRIVATE KEY-----"].join("\n");
};
