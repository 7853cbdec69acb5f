import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout';
import { AppText, type Tone } from '../ui/AppText';
import { Column, Row } from '../ui/Stack';

export interface TileContentProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  notes?: string;
  /** The upper line of the status, such as the kind of task. */
  overline?: string;
  overlineTone?: Tone;
  statusText?: string;
  statusTone?: Tone;
  trailing: ReactNode;
}

/** The row that task tiles and planting tiles share. */
export function TileContent(props: TileContentProps) {
  const {
    leading,
    title,
    subtitle,
    notes,
    overline,
    overlineTone,
    statusText,
    statusTone = 'secondary',
    trailing,
  } = props;
  const isStacked = useIsNarrowLayout();
  const align = isStacked ? undefined : 'right';
  const status = (
    <>
      {overline !== undefined && (
        <AppText variant="overline" tone={overlineTone} align={align}>
          {overline}
        </AppText>
      )}
      {statusText !== undefined && (
        <AppText variant="caption" tone={statusTone} align={align}>
          {statusText}
        </AppText>
      )}
    </>
  );
  return (
    <Row>
      {leading}
      <Column isFlexible>
        <AppText variant="heading" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" tone="secondary" numberOfLines={2}>
          {subtitle}
        </AppText>
        {isStacked && (
          <Row isWrapping style={styles.stackedStatus}>
            {status}
          </Row>
        )}
        {Boolean(notes) && (
          <AppText variant="caption" numberOfLines={2}>
            {notes}
          </AppText>
        )}
      </Column>
      {!isStacked && <Column style={styles.statusColumn}>{status}</Column>}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  statusColumn: { maxWidth: '42%' },
  stackedStatus: { rowGap: 0 },
});
