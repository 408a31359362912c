import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Phones' screen readers do not read out an alert just because it appeared. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
