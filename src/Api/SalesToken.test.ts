import { createPublicKey } from "node:crypto";
import { importSPKI, jwtVerify } from "jose";
import { generateSalesCredentials } from "../../test/fakes/SalesKeys";
import { signSalesToken } from "./SalesToken";

const CREDENTIALS = generateSalesCredentials();
const NOW = Date.parse("2027-01-10T12:00:00Z");

const verifyToken = async (token: string) => {
  const publicPem = createPublicKey(CREDENTIALS.privateKey).export({ type: "spki", format: "pem" });
  return jwtVerify(token, await importSPKI(publicPem, "ES256"), { currentDate: new Date(NOW) });
};

/** Loads the signer afresh and signs while the global `crypto` is absent, as it is on Hermes. */
const signWithoutCrypto = (): string => {
  const descriptor = Object.getOwnPropertyDescriptor(globalThis, "crypto");
  Object.defineProperty(globalThis, "crypto", { value: undefined, configurable: true });
  try {
    jest.resetModules();
    return jest.requireActual("./SalesToken").signSalesToken(CREDENTIALS, NOW);
  } finally {
    Object.defineProperty(globalThis, "crypto", descriptor);
  }
};

test("jose verifies a token with the header and claims that Apple requires", async () => {
  expect(await verifyToken(signSalesToken(CREDENTIALS, NOW))).toEqual({
    protectedHeader: { alg: "ES256", kid: "TEST2KEY34", typ: "JWT" },
    payload: {
      iss: "0a1b2c3d-1111-47e3-e053-5b8c7c11a4d1",
      aud: "appstoreconnect-v1",
      iat: 1799582340,
      exp: 1799583000,
    },
  });
});

test("signs a valid token without a global crypto", async () => {
  await expect(verifyToken(signWithoutCrypto())).resolves.toHaveProperty("payload.aud", "appstoreconnect-v1");
});
