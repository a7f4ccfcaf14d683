import { AccessibilityInfo, type HostInstance } from 'react-native';

export interface ScreenReader {
  isEnabled(): Promise<boolean>;
  /** Moves the VoiceOver or TalkBack cursor to `element`. Does nothing while no screen reader runs. */
  focusElement(element: HostInstance): void;
}

export const nativeScreenReader: ScreenReader = {
  isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  focusElement: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
};
