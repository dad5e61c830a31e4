import * as z from "zod";
import { normalizePrivateKey, parsePrivateKey, type PrivateKeyFault } from "./PrivateKey";

/** A .p8 file has about 260 characters. */
export const MAX_KEY_LENGTH = 10_000;

export const KEY_FAULT_MESSAGES: Record<PrivateKeyFault, string> = {
  notAKey: "This isn't a private key. Use the .p8 file, which starts with “BEGIN PRIVATE KEY”.",
  incomplete: "Part of this key is missing or damaged. Copy all of it, or choose the .p8 file.",
  unsupported: "This is another kind of key. Use the .p8 file from App Store Connect.",
};

/** Converts full-width characters and typographic dashes to ASCII, and removes spaces, invisible marks and quotes. */
const normalizeIdentifier = (text: string): string =>
  text
    .normalize("NFKC")
    .replace(/\p{Pd}/gu, "-")
    .replace(/[\s\p{Cf}"'“”‘’]/gu, "");

const createIdentifierSchema = (emptyMessage: string) =>
  z.string().overwrite(normalizeIdentifier).min(1, { error: emptyMessage, abort: true });

const privateKeySchema = z
  .string()
  .trim()
  .min(1, { error: "Choose your .p8 file, or paste its text.", abort: true })
  .max(MAX_KEY_LENGTH, { error: KEY_FAULT_MESSAGES.notAKey, abort: true })
  .superRefine((text, context) => {
    const result = parsePrivateKey(text);
    if ("fault" in result) context.addIssue({ code: "custom", message: KEY_FAULT_MESSAGES[result.fault] });
  })
  .overwrite(normalizePrivateKey);

/** Validates the connect form and the keychain item. The output is canonical, and parsing it again changes nothing. */
export const salesCredentialsSchema = z.object({
  issuerId: createIdentifierSchema("Enter your Issuer ID.")
    .toLowerCase()
    .regex(z.regexes.guid, "An Issuer ID has 36 characters in five groups, joined by hyphens."),
  keyId: createIdentifierSchema("Enter your Key ID.")
    .toUpperCase()
    .regex(/^[A-Z0-9]{10}$/, "A Key ID has 10 letters and digits."),
  privateKey: privateKeySchema,
  vendorNumber: createIdentifierSchema("Enter your vendor number.").regex(
    /^\d{1,20}$/,
    "A vendor number has only digits, usually 8.",
  ),
});

export type SalesCredentials = z.infer<typeof salesCredentialsSchema>;

/** Apple names a downloaded key `AuthKey_<Key ID>.p8`. */
export const getKeyIdFromFileName = (fileName: string): string | null =>
  /^AuthKey_([A-Z0-9]{10})(?![A-Z0-9])/.exec(fileName)?.[1] ?? null;
