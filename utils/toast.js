import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { getErrorText } from './errorText';

/**
 * @param {string} text
 * @param {'success' | 'info' | 'error'} [type]
 */
export const showToast = (text, type = 'success') => {
  Toast.show({ type, text1: text });
  AccessibilityInfo.announceForAccessibility(text);
};

/** @param {Parameters<typeof getErrorText>[0]} error */
export const showErrorToast = (error) => showToast(getErrorText(error), 'error');
