import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { shadows, spacing } from '../theme';
import Banner from './Banner';

const renderToast = (tone, { text1, isVisible }) =>
  isVisible ? <Banner tone={tone} message={text1} style={styles.toast} /> : null;

const TOAST_CONFIG = {
  success: (toast) => renderToast('success', toast),
  info: (toast) => renderToast('primary', toast),
  error: (toast) => renderToast('danger', toast),
};

/** Displays the toasts of utils/toast.js over the header, without blocking its buttons. */
const ToastHost = () => {
  const insets = useSafeAreaInsets();

  return <Toast config={TOAST_CONFIG} swipeable={false} topOffset={insets.top + spacing.xs} />;
};

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    pointerEvents: 'none',
    marginHorizontal: spacing.gutter,
    ...shadows.raised,
  },
});

export default ToastHost;
