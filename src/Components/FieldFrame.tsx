import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {minHeight, radius} from '../constants/theme';
import {useColors} from '../context/ThemeContext';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {AppText} from './AppText';

export interface FieldFrameProps {
  label: string;
  error?: string;
  /** Marks the field when its error is told elsewhere. */
  isWrong?: boolean;
}

/** The label, box and error that every input has. */
export function FieldFrame({
  label,
  error,
  isWrong,
  isFocused,
  children,
}: PropsWithChildren<FieldFrameProps & {isFocused?: boolean}>): ReactNode {
  const colors = useColors();
  useAnnouncement(error);
  const isFaulty = isWrong || error !== undefined;
  const restingEdge = isFocused ? colors.primary : colors.fieldEdge;

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="strong" color="primary">
        {label}
      </AppText>
      <View
        style={[
          styles.box,
          (isFocused || isFaulty) && styles.marked,
          {
            backgroundColor: colors.card,
            borderColor: isFaulty ? colors.danger : restingEdge,
          },
        ]}>
        {children}
      </View>
      {error !== undefined && (
        <AppText role="alert" variant="small" color="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: minHeight.control,
    padding: 1,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  marked: {padding: 0, borderWidth: 2},
});
