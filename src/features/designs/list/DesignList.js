import { useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button.js';
import { Notice } from '../../../components/Notice.js';
import { usePageStyle } from '../../../components/Screen.js';
import { Row, Stack } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { TextBox } from '../../../components/TextField.js';
import { useLayout } from '../../../components/theme.js';
import { foldText } from '../../../utils/text.js';
import { DesignRow } from './DesignRow.js';
import { EmptyList } from './EmptyList.js';
import { ListDialog } from './ListDialog.js';
import { OpenFileButton } from './OpenFileButton.js';

function matching(designs, search) {
  if (search.trim() === '') return designs;
  const words = foldText(search).split(' ');
  return designs.filter(({ name, company, circuitNumber }) => {
    const text = foldText(`${name} ${company} ${circuitNumber}`);
    return words.every((word) => text.includes(word));
  });
}

/** While it isn't in view it keeps its last contents, so that saving a design doesn't redraw it. */
export function DesignList({ isInView, onNew, onOpen }) {
  const { designs, unreadable } = useSelector(
    (state) => state.library,
    (before, after) => !isInView || before === after,
  );
  const { isNarrow } = useLayout();
  const pageStyle = usePageStyle(960);
  const [search, setSearch] = useState('');
  const [asking, setAsking] = useState(null);
  const shown = useMemo(() => matching(designs, search), [designs, search]);

  if (designs.length + unreadable.length === 0) {
    return (
      <EmptyList onNew={onNew} onOpen={onOpen}>
        <OpenFileButton kind="link" onOpen={onOpen} />
      </EmptyList>
    );
  }

  const searchBox = (
    <TextBox
      label="Search"
      placeholder="Search designs"
      icon="magnify"
      enterKeyHint="search"
      value={search}
      onChangeText={setSearch}
      style={!isNarrow && styles.search}
    />
  );
  const header = (
    <Stack gap={12} style={styles.header}>
      <Row>
        <Text variant="display" level={2} style={styles.title}>
          Designs
        </Text>
        {!isNarrow && searchBox}
        <OpenFileButton onOpen={onOpen} {...(isNarrow && { icon: undefined })} />
        <Button label="New" kind="primary" icon="plus" onPress={onNew} />
      </Row>
      {isNarrow && searchBox}
      {unreadable.map((entry) => (
        <Notice
          key={entry.key}
          tone="warning"
          message={`${entry.name ? `A saved copy of ${entry.name}` : `The file ${entry.key}`} ${entry.message}`}
          actions={
            entry.kind === 'damaged'
              ? [{ label: 'Delete', onPress: () => setAsking({ question: 'deleteFile', entry }) }]
              : []
          }
        />
      ))}
      {shown.length === 0 && search !== '' && (
        <Notice message={`No design matches “${search}”. Try a project, company or circuit.`} />
      )}
    </Stack>
  );

  return (
    <>
      <FlatList
        data={shown}
        keyExtractor={(entry) => entry.address}
        renderItem={({ item }) => <DesignRow entry={item} onOpen={onOpen} onAsk={setAsking} />}
        ListHeaderComponent={header}
        initialNumToRender={7}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[pageStyle, styles.rows]}
      />
      {asking && <ListDialog {...asking} onClose={() => setAsking(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: 8 },
  title: { flex: 1 },
  search: { width: 240 },
  rows: { gap: 8 },
});
