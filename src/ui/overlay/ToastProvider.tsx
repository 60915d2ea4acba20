import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { MOTION_DURATION_MS, RADIUS, SCREEN_MARGIN, SPACING } from '../theme/metrics';
import { createStyles } from '../theme/theme';

interface Toast {
  message: string;
  isError?: boolean;
}

const TOAST_DURATION_MS = 2500;
const ERROR_TOAST_DURATION_MS = 6000;

const ToastContext = createContext<(toast: Toast) => void>(() => {});

/** Returns a function that shows a short message and announces it to screen readers. */
export function useToast(): (toast: Toast) => void {
  return use(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast>();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => setToast(undefined),
      toast.isError ? ERROR_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      <View style={[styles.frame, { top: top + SPACING.sm }]}>
        {toast && (
          <Animated.View
            entering={FadeInUp.duration(MOTION_DURATION_MS)}
            exiting={FadeOut.duration(MOTION_DURATION_MS)}
            style={styles.toast}
          >
            <Icon icon={toast.isError ? CircleAlert : CircleCheck} color="background" size={18} />
            <Text role="alert" preset="secondary" isStrong color="background" style={styles.message}>
              {toast.message}
            </Text>
          </Animated.View>
        )}
      </View>
    </ToastContext>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
    backgroundColor: colors.text,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.22)',
  },
  message: { flexShrink: 1 },
}));
