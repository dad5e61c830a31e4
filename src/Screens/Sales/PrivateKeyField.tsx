import { useFormState, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../Components/AppText";
import { Button } from "../../Components/Button";
import { Icon } from "../../Components/Icon";
import type { SalesConnectForm } from "../../Hooks/useSalesConnectForm";
import { salesCredentialsSchema } from "../../Model/Sales/Credentials";
import { useTheme } from "../../Theme/ThemeContext";
import { CredentialField } from "./CredentialField";

const LABEL = "Private key";

const AddedKey = ({ onRemove }: { onRemove(): void }) => (
  <View style={styles.addedField}>
    <AppText variant="label">{LABEL}</AppText>
    <View style={[styles.addedKey, { backgroundColor: useTheme().surfaceVariant }]}>
      <Icon name="check-circle" color="primary" />
      <AppText weight="medium" role="alert" style={styles.addedText}>
        Key added
      </AppText>
      <Button label="Remove" variant="text" onPress={onRemove} />
    </View>
  </View>
);

/** Takes the key as text, from a file or from the clipboard, and hides it as soon as it is well-formed. */
export const PrivateKeyField = ({ form }: { form: SalesConnectForm }) => {
  const { control } = form;
  const text = useWatch({ control, name: "privateKey" });
  const { errors } = useFormState({ control, name: "privateKey" });

  if (!errors.privateKey && salesCredentialsSchema.shape.privateKey.safeParse(text).success) {
    return <AddedKey onRemove={form.removeKey} />;
  }
  return (
    <View style={styles.field}>
      <CredentialField
        control={control}
        name="privateKey"
        label={LABEL}
        hint="The .p8 file that you downloaded with the key."
        placeholder="-----BEGIN PRIVATE KEY-----"
        multiline
        style={styles.text}
      />
      <View style={styles.actions}>
        <Button
          label="Choose file"
          icon="file-key-outline"
          variant="tonal"
          onPress={form.chooseKeyFile}
          style={styles.action}
        />
        <Button label="Paste" icon="content-paste" variant="tonal" onPress={form.pasteKey} style={styles.action} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: 10 },
  text: { minHeight: 60, maxHeight: 96, fontSize: 13 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  action: { flexGrow: 1 },
  addedField: { gap: 6 },
  addedKey: { minHeight: 48, flexDirection: "row", alignItems: "center", gap: 8, paddingLeft: 12, borderRadius: 12 },
  addedText: { flex: 1 },
});
