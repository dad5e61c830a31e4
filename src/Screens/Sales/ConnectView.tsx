import { useState } from "react";
import { useFormState } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../Components/AppText";
import { Banner } from "../../Components/Banner";
import { Button } from "../../Components/Button";
import { Dialog } from "../../Components/Dialog";
import { Icon } from "../../Components/Icon";
import { IconButton } from "../../Components/IconButton";
import { PageControls, PageScrollView } from "../../Components/Page";
import { TabScreen } from "../../Components/TabScreen";
import { useIsOnline } from "../../Hooks/useIsOnline";
import { useSalesConnectForm } from "../../Hooks/useSalesConnectForm";
import { GAP } from "../../Theme/Layout";
import { ConnectIntro } from "./ConnectIntro";
import { CredentialFields } from "./CredentialFields";

type ConnectViewProps = {
  isReconnecting?: boolean;
  /** Called when reconnecting succeeds or is cancelled. */
  onClose?(): void;
};

export const ConnectView = ({ isReconnecting = false, onClose }: ConnectViewProps) => {
  const form = useSalesConnectForm(isReconnecting, onClose);
  const { errors, isDirty, isLoading, isSubmitting } = useFormState({ control: form.control });
  const isOnline = useIsOnline();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const cancel = () => (isDirty ? setIsConfirmingDiscard(true) : onClose?.());

  return (
    <TabScreen
      title="Sales"
      actions={isReconnecting && <IconButton icon="close" label="Cancel reconnecting" onPress={cancel} />}
    >
      <PageScrollView>
        {!isOnline && <Banner icon="cloud-off-outline" message="Offline — Apple can't check your key right now" />}
        <ConnectIntro isReconnecting={isReconnecting} onOpenApiKeysPage={form.openApiKeysPage} />
        {!isLoading && <CredentialFields form={form} />}
        <View style={styles.privacyNote}>
          <Icon name="lock-outline" size={16} color="secondaryText" />
          <AppText variant="caption" color="secondaryText" style={styles.privacyText}>
            Your key stays in this phone’s keychain. Reports come straight from Apple.
          </AppText>
        </View>
      </PageScrollView>
      <View style={styles.footer}>
        <PageControls>
          {errors.root?.message !== undefined && <Banner message={errors.root.message} />}
          <Button
            label={isSubmitting ? "Checking with Apple…" : "Connect"}
            isBusy={isSubmitting}
            onPress={form.submit}
          />
        </PageControls>
      </View>
      <Dialog
        title="Discard what you entered?"
        confirmLabel="Discard"
        isDestructive
        isVisible={isConfirmingDiscard}
        onConfirm={() => onClose?.()}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </TabScreen>
  );
};

const styles = StyleSheet.create({
  footer: { paddingTop: GAP },
  privacyNote: { flexDirection: "row", justifyContent: "center", gap: 6, paddingHorizontal: 14 },
  privacyText: { flexShrink: 1 },
});
