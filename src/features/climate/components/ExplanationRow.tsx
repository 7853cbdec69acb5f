import { StyleSheet } from 'react-native';
import type { AccentName } from '../../../shared/theme/colors';
import { AppText } from '../../../shared/ui/AppText';
import type { IconName } from '../../../shared/ui/Icon';
import { IconDisc } from '../../../shared/ui/IconDisc';
import { Column, Row } from '../../../shared/ui/Stack';

interface ExplanationRowProps {
  icon: IconName;
  accent: AccentName;
  title: string;
  message: string;
}

export function ExplanationRow({ icon, accent, title, message }: ExplanationRowProps) {
  return (
    <Row gap="md" style={styles.row}>
      <IconDisc icon={icon} accent={accent} />
      <Column isFlexible>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText tone="secondary">{message}</AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
