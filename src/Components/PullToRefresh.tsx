import { RefreshControl, type RefreshControlProps } from "react-native";
import { useTheme } from "../Theme/ThemeContext";

/** A themed `RefreshControl`. Forwards every prop, because Android passes the scroll view to it as a child. */
export const PullToRefresh = (props: RefreshControlProps) => {
  const theme = useTheme();
  return (
    <RefreshControl
      tintColor={theme.secondaryText}
      colors={[theme.primary]}
      progressBackgroundColor={theme.surface}
      {...props}
    />
  );
};
