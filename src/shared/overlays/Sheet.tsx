import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme/metrics';
import { createStyles } from '../theme/theme';
import { DeferredMount } from '../ui/DeferredMount';
import { EntryAnimation } from '../ui/EntryAnimation';
import { useConfirmDiscard } from './confirmation';
import { ModalFrame, type ModalFrameProps } from './ModalFrame';
import { useSheetRegistration } from './sheetStack';

export interface SheetProps extends ModalFrameProps {
  /** When true, closing asks first. */
  hasEdits?: boolean;
}

function OpenSheet({ hasEdits, onClose, ...frameProps }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const confirmDiscard = useConfirmDiscard();

  async function requestClose() {
    if (!hasEdits || (await confirmDiscard())) {
      onClose();
    }
  }

  const isTopSheet = useSheetRegistration(requestClose);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <NavigationContext value={navigation}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          // A flattened view receives no escape gesture, and its children are reparented when it is hidden.
          collapsable={false}
          role="dialog"
          aria-label={frameProps.title}
          aria-hidden={!isTopSheet}
          onAccessibilityEscape={requestClose}
          style={[styles.overlay, { paddingTop: insets.top + spacing.lg }]}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={requestClose} style={styles.scrim} />
          {/* A portal mounts its children synchronously, so the transition that follows the scrim starts inside it. */}
          <DeferredMount>
            <EntryAnimation style={frameProps.isFullHeight ? styles.fullHeight : styles.fitted}>
              <ModalFrame onClose={requestClose} {...frameProps} />
            </EntryAnimation>
          </DeferredMount>
        </KeyboardAvoidingView>
      </NavigationContext>
    </Portal>
  );
}

/** A tapped reminder can hide a page whose sheet is open. The sheet returns with its page. */
function PageSheet(props: SheetProps) {
  return useIsFocused() && <OpenSheet {...props} />;
}

/**
 * The modal frame over the current page, open while mounted. It is a portal and not a native modal, so
 * that the snackbar stays above it and one sheet can open as another closes, which iOS modals cannot.
 */
export function Sheet(props: SheetProps) {
  const isInPage = useContext(NavigationContext) !== undefined;
  return isInPage ? <PageSheet {...props} /> : <OpenSheet {...props} />;
}

const useStyles = createStyles(({ colors }) => ({
  overlay: { flex: 1, justifyContent: 'flex-end' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  fullHeight: { flex: 1 },
  fitted: { flexShrink: 1 },
}));
