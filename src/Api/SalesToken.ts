import { p256 } from "@noble/curves/nist.js";
import { base64urlnopad } from "@scure/base";
import type { SalesCredentials } from "../Model/Sales/Credentials";
import { parsePrivateKey } from "../Model/Sales/PrivateKey";
import { SalesError } from "../Model/Sales/SalesError";
import { SECOND_MS } from "../Model/Time";

/** Apple rejects a token issued in its future, which a slightly fast clock would produce. */
const BACKDATING_SECONDS = 60;
const LIFETIME_SECONDS = 600;

const encodeJson = (value: object): string => base64urlnopad.encode(new TextEncoder().encode(JSON.stringify(value)));

/** An ES256 JWT. The nonce is deterministic (RFC 6979), so signing needs neither WebCrypto nor a random source. */
export const signSalesToken = ({ issuerId, keyId, privateKey }: SalesCredentials, now: number): string => {
  const parsedKey = parsePrivateKey(privateKey);
  if ("fault" in parsedKey) throw new SalesError("rejected");
  const nowSeconds = Math.floor(now / SECOND_MS);
  const header = encodeJson({ alg: "ES256", kid: keyId, typ: "JWT" });
  const claims = encodeJson({
    iss: issuerId,
    aud: "appstoreconnect-v1",
    iat: nowSeconds - BACKDATING_SECONDS,
    exp: nowSeconds + LIFETIME_SECONDS,
  });
  const signature = p256.sign(new TextEncoder().encode(`${header}.${claims}`), parsedKey.secretKey);
  return `${header}.${claims}.${base64urlnopad.encode(signature)}`;
};
