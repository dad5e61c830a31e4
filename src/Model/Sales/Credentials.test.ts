import { generateKeyPairSync } from "node:crypto";
import fc from "fast-check";
import { generateSalesCredentials } from "../../../test/fakes/SalesKeys";
import { getKeyIdFromFileName, salesCredentialsSchema } from "./Credentials";

const CREDENTIALS = generateSalesCredentials();
const PEM = CREDENTIALS.privateKey;

const parseWith = (overrides) => salesCredentialsSchema.safeParse({ ...CREDENTIALS, ...overrides });

const listMessages = (overrides) => parseWith(overrides).error?.issues.map((issue) => issue.message);

const generatePem = (type, options, format = "pkcs8") =>
  generateKeyPairSync(type, options).privateKey.export({ type: format, format: "pem" });

test.each([
  ["spaces around the Issuer ID", { issuerId: " 0a1b2c3d-1111-47e3-e053-5b8c7c11a4d1\n" }],
  ["an upper-case Issuer ID with en dashes", { issuerId: "0A1B2C3D–1111–47E3–E053–5B8C7C11A4D1" }],
  ["a lower-case Key ID", { keyId: "test2key34 " }],
  ["a quoted Key ID with a zero-width space", { keyId: '"TEST2KEY34\u200B"' }],
  ["a vendor number in groups", { vendorNumber: "8555 1234" }],
  ["a vendor number in full-width digits", { vendorNumber: "８５５５１２３４" }],
  ["a key with spaces for line breaks", { privateKey: PEM.replaceAll("\n", " ") }],
  ["a key with literal \\n", { privateKey: PEM.replaceAll("\n", "\\n") }],
  ["a key with literal \\r\\n", { privateKey: PEM.replaceAll("\n", "\\r\\n") }],
  ["a key with CRLF", { privateKey: `${PEM.replaceAll("\n", "\r\n")}\r\n` }],
  ["a key in quotes", { privateKey: `“${PEM}”` }],
  ["a key with a BOM", { privateKey: `\uFEFF${PEM}` }],
  ["a key with long dashes", { privateKey: PEM.replaceAll("--", "—") }],
  ["a key on one line", { privateKey: PEM.replaceAll("\n", "") }],
  ["a key from an environment file", { privateKey: `ASC_KEY="${PEM}" # sales` }],
  ["a key without its BEGIN and END lines", { privateKey: PEM.split("\n").slice(1, -1).join("\n") }],
])("reads %s like clean input", (_name, overrides) => {
  expect(parseWith(overrides).data).toEqual(CREDENTIALS);
});

test("accepts the 138-byte key that Node exports", () => {
  const privateKey = generatePem("ec", { namedCurve: "P-256" });

  expect(parseWith({ privateKey }).data.privateKey).toBe(privateKey.trim());
});

test.each([
  [{ issuerId: "" }, "Enter your Issuer ID."],
  [{ issuerId: "0a1b2c3d-1111" }, "An Issuer ID has 36 characters in five groups, joined by hyphens."],
  [{ keyId: "  " }, "Enter your Key ID."],
  [{ keyId: "ABC123" }, "A Key ID has 10 letters and digits."],
  [{ keyId: "ABC123DEF!" }, "A Key ID has 10 letters and digits."],
  [{ vendorNumber: "8555x" }, "A vendor number has only digits, usually 8."],
  [{ privateKey: "\n" }, "Choose your .p8 file, or paste its text."],
  [{ privateKey: "hunter2" }, "This isn't a private key. Use the .p8 file, which starts with “BEGIN PRIVATE KEY”."],
])("rejects %j with one message", (overrides, expectedMessage) => {
  expect(listMessages(overrides)).toEqual([expectedMessage]);
});

test("rejects a key cut off at any character of its body", () => {
  const cutIndexes = fc.integer({ min: PEM.indexOf("\n"), max: PEM.lastIndexOf("\n") - 1 });

  fc.assert(
    fc.property(cutIndexes, (cutIndex) => {
      expect(listMessages({ privateKey: PEM.slice(0, cutIndex) })).toEqual([
        "Part of this key is missing or damaged. Copy all of it, or choose the .p8 file.",
      ]);
    }),
    { seed: 5 },
  );
});

test("rejects a key that lost a line", () => {
  const privateKey = PEM.split("\n").toSpliced(2, 1).join("\n");

  expect(listMessages({ privateKey })).toEqual([expect.stringContaining("Part of this key is missing")]);
});

test.each([
  ["a P-384 key", () => generatePem("ec", { namedCurve: "P-384" })],
  ["a secp256k1 key", () => generatePem("ec", { namedCurve: "secp256k1" })],
  ["an Ed25519 key", () => generatePem("ed25519", {})],
  ["an RSA key", () => generatePem("rsa", { modulusLength: 1024 })],
  ["a SEC 1 key", () => generatePem("ec", { namedCurve: "P-256" }, "sec1")],
])("rejects %s as another kind of key", (_name, generateKey) => {
  expect(listMessages({ privateKey: generateKey() })).toEqual([
    "This is another kind of key. Use the .p8 file from App Store Connect.",
  ]);
});

test("rejects arbitrary text as a key without throwing", () => {
  const texts = fc.oneof(fc.string({ unit: "binary" }), fc.base64String({ maxLength: 300 }));

  fc.assert(
    fc.property(texts, (privateKey) => parseWith({ privateKey }).success === false),
    { seed: 5 },
  );
});

test.each([
  ["AuthKey_2X9R4HXF34.p8", "2X9R4HXF34"],
  ["AuthKey_2X9R4HXF34 (1).p8", "2X9R4HXF34"],
  ["sales.p8", null],
])("reads the Key ID of the file name %s as %s", (fileName, expectedKeyId) => {
  expect(getKeyIdFromFileName(fileName)).toBe(expectedKeyId);
});
