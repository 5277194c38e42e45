import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has the screen reader say this when it appears or changes. */
export function useAnnouncement(
  ...sentences: (string | false | undefined)[]
): void {
  const announcement = sentences.filter(Boolean).join('. ');
  useEffect(() => {
    if (announcement) {
      AccessibilityInfo.announceForAccessibility(announcement);
    }
  }, [announcement]);
}
