import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AccentName } from '../theme/colors';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Column } from './Stack';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  accent?: AccentName;
  /** Replaces the icon, for example with an illustration. */
  leading?: ReactNode;
  /** Replaces the chevron. It may be a control only when the row has no `onPress`. */
  trailing?: ReactNode;
  onPress?(): void;
}

/** A row inside a card or a sheet. */
export function ListRow({ title, subtitle, icon, accent, leading, trailing, onPress }: ListRowProps) {
  const content = (
    <>
      {leading ?? (icon && <IconDisc icon={icon} accent={accent} />)}
      <Column isFlexible>
        <AppText variant="heading" tone={accent === 'red' ? 'red' : 'default'}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" tone="secondary">
            {subtitle}
          </AppText>
        )}
      </Column>
      {trailing === undefined ? onPress && <Icon name="chevron-right" tone="secondary" /> : trailing}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md } });
