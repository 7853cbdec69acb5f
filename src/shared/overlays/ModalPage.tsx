import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsAfterFirstRender } from '../hooks/useIsAfterFirstRender';
import { spacing } from '../theme/metrics';
import { createStyles } from '../theme/theme';
import { ScreenBackground } from '../ui/ScreenBackground';
import { ModalFrame, type ModalFrameProps } from './ModalFrame';

/** The modal frame as a whole page, for the routes that hide the tab bar. Like `Screen`, it draws its header first. */
export function ModalPage({
  children,
  pinnedContent,
  actions,
  ...frameProps
}: Omit<ModalFrameProps, 'onClose' | 'isFullHeight'>) {
  const styles = useStyles();
  const isBodyMounted = useIsAfterFirstRender();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which the frame already leaves free.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.page, { paddingTop: insets.top + spacing.xs }]}
    >
      <ScreenBackground />
      <ModalFrame
        isFullHeight
        onClose={navigation.goBack}
        pinnedContent={isBodyMounted && pinnedContent}
        actions={isBodyMounted ? actions : undefined}
        {...frameProps}
      >
        {isBodyMounted && children}
      </ModalFrame>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({ page: { flex: 1, backgroundColor: colors.background } }));
