import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme/metrics';
import { AppText, type Tone } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

interface SectionHeadingProps {
  title: string;
  tone?: Tone;
  icon?: IconName;
  /** Follows the title, such as "3 tasks". */
  countText?: string;
  /** At the right: a caption or a link. */
  detail?: string;
  action?: { label: string; onPress(): void };
}

export function SectionHeading({ title, tone, icon, countText, detail, action }: SectionHeadingProps) {
  return (
    <Row isSpread isWrapping gap="xs" style={styles.heading}>
      <Row style={styles.title}>
        {icon && <Icon name={icon} tone={tone} />}
        <AppText variant="heading" role="heading" tone={tone} numberOfLines={2}>
          {title}
        </AppText>
        {countText !== undefined && <Caption>{countText}</Caption>}
      </Row>
      {detail !== undefined && <Caption>{detail}</Caption>}
      {action && <Button variant="text" style={styles.action} {...action} />}
    </Row>
  );
}

function Caption({ children }: { children: ReactNode }) {
  return (
    <AppText variant="caption" tone="secondary">
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs, paddingHorizontal: spacing.xs },
  title: { flexShrink: 1 },
  // The link keeps its full touch target without making the heading taller.
  action: { marginVertical: -spacing.md, marginRight: -spacing.sm },
});
