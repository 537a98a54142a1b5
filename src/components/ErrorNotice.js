import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { getErrorMessage } from '../domain/errorMessages';
import Notice from './Notice';

const ErrorNotice = ({ code }) => {
  const message = getErrorMessage(code);

  // iOS has no live regions, so VoiceOver ignores the aria-live of Notice.
  useEffect(() => {
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message.title);
    }
  }, [message.title]);

  return <Notice tone="danger" icon="alert-circle" {...message} />;
};

export default ErrorNotice;
