import { StyleSheet } from "react-native";
import { AppText } from "../../Components/AppText";
import { Card } from "../../Components/Card";
import { Icon } from "../../Components/Icon";
import { Touchable } from "../../Components/Touchable";
import { useTheme } from "../../Theme/ThemeContext";

type ConnectIntroProps = { isReconnecting: boolean; onOpenApiKeysPage(): void };

export const ConnectIntro = ({ isReconnecting, onOpenApiKeysPage }: ConnectIntroProps) => (
  <Card accentColor={useTheme().primary}>
    <AppText variant="title" role="heading">
      {isReconnecting ? "Reconnect App Store Connect" : "See your downloads and proceeds"}
    </AppText>
    <AppText color="secondaryText" style={styles.message}>
      {isReconnecting
        ? "Add a Team key with the Sales and Reports role. Your figures stay until it works."
        : "Add a Team key with the Sales and Reports role to read your last 30 days."}
    </AppText>
    <Touchable
      role="link"
      aria-label="Open App Store Connect"
      hitSlop={12}
      onPress={onOpenApiKeysPage}
      style={styles.link}
    >
      <AppText variant="label" color="primary">
        Open App Store Connect
      </AppText>
      <Icon name="open-in-new" size={16} color="primary" />
    </Touchable>
  </Card>
);

const styles = StyleSheet.create({
  message: { marginTop: -8 },
  link: { flexDirection: "row", alignItems: "center", alignSelf: "flex-start", gap: 4 },
});
