import { useState } from "react";
import { IconButton } from "../../src/Components/IconButton";
import { ListRow, ListSection } from "../../src/Components/List";
import { browserClipboard } from "../Browser/BrowserClipboard";
import { DEMO_SALES_CREDENTIALS } from "../SalesCredentials";

const FIELDS = [
  { label: "Issuer ID", value: DEMO_SALES_CREDENTIALS.issuerId },
  { label: "Key ID", value: DEMO_SALES_CREDENTIALS.keyId },
  { label: "Private key", value: DEMO_SALES_CREDENTIALS.privateKey },
  { label: "Vendor number", value: DEMO_SALES_CREDENTIALS.vendorNumber },
];

export const CredentialsSection = () => {
  const [copiedLabel, setCopiedLabel] = useState<string | null>(null);
  return (
    <ListSection title="Test sales credentials">
      {FIELDS.map(({ label, value }) => (
        <ListRow
          key={label}
          title={label}
          description={value.split("\n")[0]}
          trailing={
            <IconButton
              icon={label === copiedLabel ? "check" : "content-copy"}
              label={`Copy ${label}`}
              color="primary"
              fill="surfaceVariant"
              onPress={() => void browserClipboard.setText(value).then(() => setCopiedLabel(label))}
            />
          }
        />
      ))}
    </ListSection>
  );
};
