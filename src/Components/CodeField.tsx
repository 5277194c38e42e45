import {normalizeIdentifier} from '@al-corriente/contract/identifiers';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {monospace, space} from '../constants/theme';
import {AppText} from './AppText';
import {Field, type FieldProps} from './Field';

interface Props extends FieldProps {
  /** Shows a live count towards this many characters. */
  length?: number;
}

/**
 * For a plate, serial or reference. What is typed is left alone until it is sent: changing it
 * doubles letters on Android, and a `maxLength` would cut a value pasted with spaces.
 */
export function CodeField({length, ...fieldProps}: Props): ReactNode {
  const {t} = useTranslation();
  const typed = normalizeIdentifier(fieldProps.value).length;
  return (
    <Field
      autoCapitalize="characters"
      autoComplete="off"
      spellCheck={false}
      style={styles.code}
      trailing={
        length !== undefined && (
          <AppText
            aria-label={t('common.typedOf', {typed, length})}
            variant="small"
            color={typed > length ? 'danger' : 'muted'}
            style={styles.counter}>
            {typed}/{length}
          </AppText>
        )
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  code: {fontFamily: monospace, fontSize: 17, fontWeight: '700'},
  counter: {paddingRight: space.gap},
});
