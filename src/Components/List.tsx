import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CARD_PADDING, CARD_RADIUS, GAP } from "../Theme/Layout";
import type { Theme } from "../Theme/Theme";
import { useTheme } from "../Theme/ThemeContext";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Switch } from "./Switch";
import { Touchable } from "./Touchable";

type ListCellProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row's slice of a card, with the side padding and a divider. The cells of a FlashList add up to one card. */
export const ListCell = ({ isFirst, isLast, children }: ListCellProps) => {
  const styles = getStyles(useTheme());
  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
};

type ListSectionProps = { title?: string; footer?: string; children: ReactNode };

/** A card with one cell per child, an optional heading above it and an optional note below it. */
export const ListSection = ({ title, footer, children }: ListSectionProps) => {
  const styles = getStyles(useTheme());
  const rowCount = Children.toArray(children).length;
  return (
    <View>
      {title !== undefined && (
        <AppText variant="label" color="primary" role="heading" style={styles.sectionTitle}>
          {title}
        </AppText>
      )}
      {Children.map(Children.toArray(children), (row, index) => (
        <ListCell isFirst={index === 0} isLast={index === rowCount - 1}>
          {row}
        </ListCell>
      ))}
      {footer !== undefined && (
        <AppText variant="caption" color="secondaryText" style={styles.sectionFooter}>
          {footer}
        </AppText>
      )}
    </View>
  );
};

export type ListRowProps = {
  title: string;
  description?: string;
  icon?: IconName;
  /** Text at the trailing edge, such as the current value of a setting. */
  value?: string;
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress?(): void;
};

export const ListRow = (props: ListRowProps) => {
  const { title, description, icon, value, trailing, hasChevron, isDestructive, isDisabled, onPress } = props;
  const styles = getStyles(useTheme());
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? "danger" : "secondaryText"} />}
      <View style={styles.rowText}>
        <AppText color={isDestructive ? "danger" : "text"}>{title}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {description}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText color="secondaryText" style={styles.rowValue}>
          {value}
        </AppText>
      )}
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="secondaryText" />}
    </>
  );
  return onPress ? (
    <Touchable disabled={isDisabled} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};

type SwitchRowProps = Pick<ListRowProps, "title" | "description" | "icon" | "isDisabled" | "trailing"> & {
  isOn: boolean;
  onChange(isOn: boolean): void;
};

export const SwitchRow = ({ isOn, onChange, isDisabled, trailing, ...rowProps }: SwitchRowProps) => (
  <ListRow
    {...rowProps}
    trailing={
      <>
        {trailing}
        <Switch label={rowProps.title} isOn={isOn} isDisabled={isDisabled} onChange={onChange} />
      </>
    }
  />
);

const getStyles = (theme: Theme) =>
  StyleSheet.create({
    cell: { paddingHorizontal: CARD_PADDING, backgroundColor: theme.surface },
    firstCell: { borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
    lastCell: { borderBottomLeftRadius: CARD_RADIUS, borderBottomRightRadius: CARD_RADIUS },
    divider: { height: 1, backgroundColor: theme.divider },
    sectionTitle: { paddingHorizontal: CARD_PADDING, paddingTop: 6, paddingBottom: 8 },
    sectionFooter: { paddingHorizontal: CARD_PADDING, paddingTop: 8 },
    row: { minHeight: 52, flexDirection: "row", alignItems: "center", gap: GAP, paddingVertical: 8 },
    rowText: { flex: 1 },
    rowValue: { maxWidth: "50%", textAlign: "right" },
  });
