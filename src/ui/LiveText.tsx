import { useEffect, useRef, type ComponentPropsWithRef, type ReactElement } from 'react';
import { AccessibilityInfo, Text as NativeText } from 'react-native';

/**
 * Announces its text to screen readers when it changes, and with the role "alert" also when it appears.
 * React Native's Text announces nothing for that role and ignores `aria-live`.
 */
export function LiveText(props: ComponentPropsWithRef<typeof NativeText>): ReactElement {
  const { children: text, role } = props;
  const announcedTextRef = useRef(role === 'alert' ? undefined : text);

  useEffect(() => {
    if (typeof text !== 'string' || text === announcedTextRef.current) return;
    announcedTextRef.current = text;
    // Without the queue, VoiceOver drops the text while it reads the control that was just pressed.
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);

  return <NativeText {...props} />;
}
