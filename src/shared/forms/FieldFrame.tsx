import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { radii, sizes, spacing, typography } from '../theme/metrics';
import { createStyles } from '../theme/theme';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Stack';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  style?: StyleProp<ViewStyle>;
}

export function FieldFrame({ label, hint, error, style, children }: FieldProps & { children: ReactNode }) {
  const footnote = error ?? hint;
  return (
    <Column gap="xs" style={style}>
      <AppText variant="label">{label}</AppText>
      {children}
      {footnote !== undefined && (
        <AppText variant="caption" tone={error ? 'red' : 'secondary'} role={error ? 'alert' : undefined}>
          {footnote}
        </AppText>
      )}
    </Column>
  );
}

export const useInputStyles = createStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: colors.input,
  },
  focusedBox: { borderColor: colors.accents.green.fill },
  invalidBox: { borderColor: colors.accents.red.fill },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontSize: typography.heading.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: { minHeight: sizes.control * 2, verticalAlign: 'top' },
}));
