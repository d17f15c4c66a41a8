import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { Menu } from '../../../components/Menu.js';
import { Row, Stack } from '../../../components/Stack.js';
import { Tappable } from '../../../components/Tappable.js';
import { Text } from '../../../components/Text.js';
import { card, RADIUS, useLayout } from '../../../components/theme.js';
import { dayOf, formatDay, formatMoment } from '../../../utils/dates.js';
import { countOf } from '../../../utils/text.js';
import { saveStoredAsFile } from '../fileActions.js';
import { duplicateDesign } from '../libraryActions.js';
import { DropBadge, LoadingBadge } from '../Verdicts.js';
import { Thumbnail } from './Thumbnail.js';

/** `onAsk({ question, entry })` opens the rename or delete dialog. */
export const DesignRow = memo(function DesignRow({ entry, onOpen, onAsk }) {
  const dispatch = useDispatch();
  const { isNarrow } = useLayout();
  const { address, name, circuitNumber, updatedAt } = entry;
  const facts = [
    circuitNumber && (isNarrow ? circuitNumber : `Circuit ${circuitNumber}`),
    `${entry.systemVoltage} V`,
    countOf(entry.poleCount, 'pole'),
  ];
  const modified = isNarrow ? formatDay(dayOf(new Date(updatedAt))) : `Modified ${formatMoment(updatedAt)}`;
  const verdicts = (
    <Row wrap gap={4} style={styles.verdicts}>
      <DropBadge isSmall of={entry} percent={entry.worstPercent} />
      <LoadingBadge isSmall of={entry} />
    </Row>
  );
  return (
    <Row gap={0} style={styles.row} testID="design">
      <Tappable onPress={() => onOpen(address)} style={styles.body}>
        <Row gap={isNarrow ? 12 : 16}>
          <Thumbnail versionKey={entry.key} width={isNarrow ? 88 : 152} height={88} />
          <Stack fill gap={2}>
            <Text variant="heading" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="small" numberOfLines={1}>
              {facts.filter(Boolean).join(' · ')}
            </Text>
            <Text variant="small" color="muted">
              {modified} · Revision {entry.revision}
            </Text>
            {isNarrow && verdicts}
          </Stack>
          {!isNarrow && verdicts}
        </Row>
      </Tappable>
      <Menu
        label={`Actions for ${name}`}
        color="muted"
        items={[
          { label: 'Open', icon: 'vector-polyline', onPress: () => onOpen(address) },
          { label: 'Rename', icon: 'pencil-outline', onPress: () => onAsk({ question: 'rename', entry }) },
          { label: 'Duplicate', icon: 'content-copy', onPress: () => dispatch(duplicateDesign(address)) },
          { label: 'Save as file', icon: 'tray-arrow-down', onPress: () => dispatch(saveStoredAsFile(address)) },
          {
            label: 'Delete',
            icon: 'trash-can-outline',
            color: 'fail',
            onPress: () => onAsk({ question: 'delete', entry }),
          },
        ]}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { ...card, paddingRight: 2 },
  body: { flex: 1, padding: 8, borderRadius: RADIUS },
  verdicts: { marginTop: 2 },
});
