import {
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Dropdown, type IDropdownRef} from 'react-native-element-dropdown';
import {minHeight, radius, space} from '../constants/theme';
import {useColors} from '../context/ThemeContext';
import {AppText} from './AppText';
import {FieldFrame, type FieldFrameProps} from './FieldFrame';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface Choice<Id> {
  id: Id;
  name: string;
}

interface Props<Id> extends FieldFrameProps {
  choices: Choice<Id>[];
  value: Id | null;
  placeholder?: string;
  onChange(id: Id): void;
}

// The dropdown gives its own touchables no role, so the field and the rows that people tap are ours.
export function Picker<Id extends string>({
  choices,
  value,
  placeholder,
  onChange,
  ...frame
}: Props<Id>): ReactNode {
  const colors = useColors();
  const dropdown = useRef<IDropdownRef>(null);
  const [isOpen, setIsOpen] = useState(false);
  // Copies, because the dropdown writes into its rows and the store's are frozen.
  const rows = useMemo(() => choices.map(choice => ({...choice})), [choices]);
  const chosen = choices.find(choice => choice.id === value);

  function open(): void {
    Keyboard.dismiss();
    dropdown.current?.open();
  }

  function choose({id}: Choice<Id>): void {
    onChange(id);
    dropdown.current?.close();
  }

  function renderField(): ReactElement {
    return (
      <Touchable
        role="combobox"
        aria-label={frame.label}
        aria-valuetext={chosen?.name}
        aria-expanded={isOpen}
        disabled={choices.length === 0}
        onPress={open}
        style={styles.row}>
        <AppText color={chosen ? 'text' : 'muted'} style={styles.name}>
          {chosen?.name ?? placeholder}
        </AppText>
        <Icon name="chevron-down" color="muted" />
      </Touchable>
    );
  }

  function renderRow(choice: Choice<Id>): ReactElement {
    const isChosen = choice.id === value;
    return (
      <Touchable
        role="radio"
        aria-checked={isChosen}
        onPress={() => choose(choice)}
        style={[styles.row, styles.choice]}>
        <AppText style={styles.name}>{choice.name}</AppText>
        {isChosen && <Icon name="check" color="info" />}
      </Touchable>
    );
  }

  return (
    <FieldFrame {...frame} isFocused={isOpen}>
      <View style={styles.name}>
        <Dropdown
          ref={dropdown}
          mode="modal"
          data={rows}
          labelField="name"
          valueField="id"
          value={value}
          autoScroll={false}
          inverted={false}
          onChange={choose}
          onFocus={() => setIsOpen(true)}
          onBlur={() => setIsOpen(false)}
          renderRightIcon={renderField}
          renderItem={renderRow}
          selectedTextProps={{style: styles.hidden}}
          flatListProps={{accessibilityLabel: frame.label}}
          activeColor={colors.infoTint}
          backgroundColor={colors.scrim}
          containerStyle={[
            styles.list,
            {backgroundColor: colors.card, borderColor: colors.line},
          ]}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.gap,
  },
  choice: {minHeight: minHeight.control, paddingHorizontal: space.margin},
  name: {flex: 1},
  hidden: {display: 'none'},
  list: {borderRadius: radius.card, overflow: 'hidden'},
});
