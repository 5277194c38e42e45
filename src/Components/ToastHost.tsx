import {
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {space} from '../constants/theme';
import {useColors} from '../context/ThemeContext';
import {
  ToastContext,
  type Notify,
  type ToastTone,
} from '../context/ToastContext';
import {useAnnouncement} from '../hooks/useAnnouncement';
import type {IconName} from '../types/icons';
import {AppText} from './AppText';
import {Icon} from './Icon';

const kinds: Record<ToastTone, {icon: IconName; showMs: number}> = {
  success: {icon: 'check-circle', showMs: 3500},
  info: {icon: 'information', showMs: 5000},
  danger: {icon: 'alert-circle', showMs: 8000},
};

export function ToastHost({children}: PropsWithChildren): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{tone: ToastTone; message: string} | null>(
    null,
  );
  const notify = useCallback<Notify>(
    (tone, message) => setToast({tone, message}),
    [],
  );
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (toast) {
      const timer = setTimeout(() => setToast(null), kinds[toast.tone].showMs);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  return (
    <ToastContext value={notify}>
      {children}
      {toast && (
        <View
          accessible
          role="status"
          style={[
            styles.pill,
            {
              top: insets.top + space.small,
              backgroundColor: colors.card,
              borderColor: colors.line,
            },
          ]}>
          <Icon name={kinds[toast.tone].icon} color={toast.tone} />
          <AppText variant="value" style={styles.message}>
            {toast.message}
          </AppText>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    // Wide enough to cover the whole title under it.
    minWidth: '76%',
    maxWidth: '92%',
    paddingVertical: space.gap,
    paddingHorizontal: space.margin,
    borderWidth: 1,
    borderRadius: 24,
    boxShadow: '0 4px 16px #0F172A33',
    pointerEvents: 'none',
  },
  message: {flexShrink: 1},
});
