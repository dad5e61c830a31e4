import type { SalesCredentials } from "../src/Model/Sales/Credentials";
import { serializePrivateKey } from "../test/fakes/SalesKeys";

const SECRET_KEY = Uint8Array.from({ length: 32 }, (_, index) => index + 1);

/** Accepted only by the fake sales API. The key is derived at run time, so the repository holds no key text. */
export const DEMO_SALES_CREDENTIALS: SalesCredentials = {
  issuerId: "00000000-0000-4000-8000-00000000de30",
  keyId: "DEMO123456",
  privateKey: serializePrivateKey(SECRET_KEY),
  vendorNumber: "80000001",
};
