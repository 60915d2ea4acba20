import { AccessibilityInfo } from 'react-native';

// react-native-web lacks these two methods. A browser's screen reader follows the ARIA attributes instead.
AccessibilityInfo.announceForAccessibilityWithOptions = () => {};
AccessibilityInfo.sendAccessibilityEvent = () => {};
