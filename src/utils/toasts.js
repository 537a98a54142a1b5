import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { getErrorMessage } from '../domain/errorMessages';

export function showToast({
  title,
  detail,
  tone = 'success',
  icon = 'check-circle',
}) {
  Toast.show({ props: { title, detail, tone, icon } });
  AccessibilityInfo.announceForAccessibility(
    [title, detail].filter(Boolean).join('. '),
  );
}

export function showErrorToast(error) {
  // An error with no code is a programming fault, which the user's message cannot describe.
  if (!error.code) {
    console.error(error);
  }
  if (error.code !== 'aborted') {
    showToast({
      ...getErrorMessage(error.code),
      tone: 'danger',
      icon: 'alert-circle',
    });
  }
}
