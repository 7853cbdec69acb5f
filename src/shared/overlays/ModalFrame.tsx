import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, sizes, spacing } from '../theme/metrics';
import { createStyles } from '../theme/theme';
import { Button, type ButtonProps } from '../ui/Button';
import { HeaderTitle } from '../ui/HeaderTitle';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';
import { FormScrollView } from './FormScrollView';

export interface ModalFrameProps {
  title: string;
  subtitle?: string;
  onClose(): void;
  /** Stays in view above the scrolling body. */
  pinnedContent?: ReactNode;
  /** Buttons that stay in view below the body, the main one last. */
  actions?: ButtonProps[];
  /** Fills the height of the screen instead of fitting its content. */
  isFullHeight?: boolean;
  /** False when `children` scrolls itself, as a `FlatList` does. */
  isScrollable?: boolean;
  scrollViewRef?: Ref<ScrollView>;
  children?: ReactNode;
}

/** The one frame of every form, picker and confirmation. Use it through `ModalPage` or `Sheet`. */
export function ModalFrame({
  title,
  subtitle,
  onClose,
  pinnedContent,
  actions,
  isFullHeight,
  isScrollable = true,
  scrollViewRef,
  children,
}: ModalFrameProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bodyStyle = isFullHeight ? styles.fullHeight : styles.fittedBody;

  return (
    <View style={[styles.frame, isFullHeight && styles.fullHeight, { paddingBottom: insets.bottom }]}>
      <Row role="banner" style={styles.header}>
        <HeaderTitle variant="title" title={title} subtitle={subtitle} />
        <IconButton icon="close" label={t('close')} onPress={onClose} />
      </Row>
      {pinnedContent && <View style={styles.pinnedContent}>{pinnedContent}</View>}
      {isScrollable ? (
        <FormScrollView ref={scrollViewRef} style={bodyStyle} contentContainerStyle={styles.scrollContent}>
          {children}
        </FormScrollView>
      ) : (
        <View style={[bodyStyle, styles.staticContent]}>{children}</View>
      )}
      {actions && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} {...action} style={styles.action} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.modal,
  },
  fullHeight: { flex: 1 },
  fittedBody: { flexGrow: 0, flexShrink: 1 },
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  pinnedContent: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  scrollContent: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
  staticContent: { paddingHorizontal: spacing.lg },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  action: { flexGrow: 1, maxWidth: '100%' },
}));
