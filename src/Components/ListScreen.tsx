import type {ReactElement, ReactNode} from 'react';
import {SectionList, StyleSheet, View} from 'react-native';
import {space} from '../constants/theme';
import {AppText} from './AppText';
import {ScreenFrame, type ScreenProps} from './ScreenFrame';

interface Section<Row> {
  title?: string;
  data: Row[];
}

interface Props<Row> extends ScreenProps {
  /** Those with no rows are left out. */
  sections: Section<Row>[];
  renderRow(row: Row, position: number): ReactElement;
  empty: ReactElement | false;
}

function renderTitle({
  section,
}: {
  section: Section<unknown>;
}): ReactElement | null {
  return section.title ? (
    <AppText role="heading" variant="label" color="primary" style={styles.row}>
      {section.title}
    </AppText>
  ) : null;
}

/** Renders only the rows in view, however many there are. Its children stand above them. */
export function ListScreen<Row extends {id: string}>({
  sections,
  renderRow,
  empty,
  children,
  ...frame
}: Props<Row>): ReactNode {
  return (
    <ScreenFrame {...frame}>
      <SectionList<Row, Section<Row>>
        sections={sections
          .filter(section => section.data.length > 0)
          .map(section => ({...section, key: section.title}))}
        keyExtractor={row => row.id}
        renderItem={({item, index}) => (
          <View style={styles.row}>{renderRow(item, index)}</View>
        )}
        renderSectionHeader={renderTitle}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={<View style={styles.above}>{children}</View>}
        ListEmptyComponent={empty || null}
        contentContainerStyle={styles.list}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 1, padding: space.margin, paddingTop: space.tiny},
  above: {gap: space.gap},
  row: {paddingTop: space.gap},
});
