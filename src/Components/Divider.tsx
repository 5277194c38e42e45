import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../constants/theme';
import {useColors} from '../context/ThemeContext';

export function Divider(): ReactNode {
  return <View style={[styles.divider, {backgroundColor: useColors().line}]} />;
}

const styles = StyleSheet.create({
  divider: {height: 1, marginVertical: space.tiny},
});
