import { StyleSheet } from "react-native";
import { Card } from "../../Components/Card";
import type { SalesConnectForm } from "../../Hooks/useSalesConnectForm";
import { CredentialField } from "./CredentialField";
import { PrivateKeyField } from "./PrivateKeyField";

export const CredentialFields = ({ form }: { form: SalesConnectForm }) => (
  <Card style={styles.card}>
    <CredentialField
      control={form.control}
      name="issuerId"
      label="Issuer ID"
      placeholder="e.g. 1a2b3c4d-5e6f-7a8b-…"
      hint="In Users and Access › Integrations, above your keys."
      returnKeyType="next"
      submitBehavior="submit"
      onSubmitEditing={() => form.focusField("keyId")}
      style={styles.issuerId}
    />
    <CredentialField
      control={form.control}
      name="keyId"
      label="Key ID"
      placeholder="e.g. AB12CD34EF"
      hint="Beside the key, and in the name of its file."
      autoCapitalize="characters"
      returnKeyType="next"
      submitBehavior="submit"
      onSubmitEditing={() => form.focusField("privateKey")}
    />
    <PrivateKeyField form={form} />
    <CredentialField
      control={form.control}
      name="vendorNumber"
      label="Vendor number"
      placeholder="e.g. 81234567"
      hint="At the top of Payments and Financial Reports."
      keyboardType="number-pad"
      returnKeyType="done"
    />
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: 16 },
  // Fits the 36 characters on most phones.
  issuerId: { fontSize: 13 },
});
