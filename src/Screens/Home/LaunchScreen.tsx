import type {ReactNode} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {BrandMark} from '../../Components/BrandMark';
import {useColors} from '../../context/ThemeContext';

/** Continues the phone's own launch screen while stored data is read. */
export function LaunchScreen(): ReactNode {
  return (
    <View style={[styles.screen, {backgroundColor: useColors().brand}]}>
      <StatusBar barStyle="light-content" />
      <BrandMark size={192} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
