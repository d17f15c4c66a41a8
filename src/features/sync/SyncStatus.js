import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Field } from '../../components/Field.js';
import { Notice } from '../../components/Notice.js';
import { Row, Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { formatMoment } from '../../utils/dates.js';
import { countOf, listNames } from '../../utils/text.js';
import { syncNow } from './syncActions.js';
import { selectConflictCopies, selectPendingDesigns, selectSync } from './syncSlice.js';

function WaitingNotices({ waiting }) {
  const namesOf = (isNewer) =>
    listNames(waiting.filter((file) => file.isNewer === isNewer).map((file) => file.name ?? file.key));
  const [newer, partial] = [namesOf(true), namesOf(false)];
  return (
    <>
      {newer !== '' && (
        <Notice tone="warning" message={`Saved by a newer Lotwire: ${newer}. Update this app to bring that in.`} />
      )}
      {partial !== '' && (
        <Notice message={`Not whole in the folder yet: ${partial}. That comes in once your cloud has delivered it.`} />
      )}
    </>
  );
}

export function SyncStatus() {
  const dispatch = useDispatch();
  const { folder, lastSyncAt, isSyncing, problem, waiting } = useSelector(selectSync);
  const pending = useSelector(selectPendingDesigns).map((entry) => entry.name);
  return (
    <Card title="Status">
      <Row>
        <Field fill label="Last sync">
          <Text>{lastSyncAt ? formatMoment(lastSyncAt) : 'Never'}</Text>
        </Field>
        <Button
          label="Sync now"
          kind="primary"
          icon="sync"
          isBusy={isSyncing}
          disabled={!folder?.isConnected}
          onPress={() => dispatch(syncNow())}
        />
      </Row>
      {problem && <Notice role="alert" tone="fail" message={`${problem} Lotwire tries again every 5 minutes.`} />}
      <WaitingNotices waiting={waiting} />
      <Field label="Pending">
        <Text>
          {pending.length === 0
            ? 'Nothing is waiting to be copied.'
            : `${countOf(pending.length, 'design')}: ${listNames(pending, 8)}`}
        </Text>
      </Field>
    </Card>
  );
}

export function ConflictList({ onOpen }) {
  const conflicts = useSelector(selectConflictCopies);
  return (
    <Card title="Conflicts">
      <Text color="muted">
        {conflicts.length === 0
          ? 'None. If a design changes in two places at once, both copies are kept and the second is listed here.'
          : 'These changed in two places at once, so both copies were kept. Delete the one that you don’t need.'}
      </Text>
      {conflicts.map(({ address, name, updatedAt, revision }) => (
        <Row key={address}>
          <Stack fill>
            <Text variant="strong">{name}</Text>
            <Text variant="small" color="muted">
              {formatMoment(updatedAt)} · Revision {revision}
            </Text>
          </Stack>
          <Button label="Open" onPress={() => onOpen(address)} />
        </Row>
      ))}
    </Card>
  );
}
