import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has the screen reader say this when it appears or changes, unless its screen is behind another. */
export function useAnnouncement(
  ...sentences: (string | false | undefined)[]
): void {
  const announcement = sentences.filter(Boolean).join('. ');
  // Undefined for toasts and dialogs, which belong to no screen.
  const screen = useContext(NavigationContext);
  useEffect(() => {
    if (announcement && (screen?.isFocused() ?? true)) {
      AccessibilityInfo.announceForAccessibility(announcement);
    }
  }, [announcement, screen]);
}
