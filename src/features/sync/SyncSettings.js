import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Field } from '../../components/Field.js';
import { Notice } from '../../components/Notice.js';
import { ScrollPage } from '../../components/Screen.js';
import { Row } from '../../components/Stack.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { Text } from '../../components/Text.js';
import { TextField } from '../../components/TextField.js';
import { useTypedValue } from '../../components/useTypedValue.js';
import { readPairingCode } from '../../core/versions/pairingCode.js';
import { useServices } from '../designs/index.js';
import { ReconnectBanner } from './ReconnectBanner.js';
import { chooseFolder, setPairingCode, setSyncEnabled } from './syncActions.js';
import { selectSync } from './syncSlice.js';
import { ConflictList, SyncStatus } from './SyncStatus.js';

function Pairing() {
  const dispatch = useDispatch();
  const { pairingCode, folder } = useSelector(selectSync);
  const code = useTypedValue({
    text: pairingCode,
    read: readPairingCode,
    apply: (value) => void dispatch(setPairingCode(value)),
  });
  return (
    <Card title="Pairing">
      <Row>
        <Field fill label="Folder" help="Choose the same cloud folder on each device.">
          <Text variant="strong">{folder ? folder.name || 'Chosen' : 'None chosen yet'}</Text>
        </Field>
        <Button
          label={folder ? 'Change folder' : 'Choose folder'}
          kind={folder ? 'plain' : 'primary'}
          onPress={() => dispatch(chooseFolder())}
        />
      </Row>
      <ReconnectBanner />
      <TextField
        label="Pairing code"
        help="Type the same code on each device. It names a subfolder, and is not a password."
        autoCapitalize="characters"
        {...code}
      />
    </Card>
  );
}

export function SyncSettings({ onOpen }) {
  const dispatch = useDispatch();
  const { isSupported } = useServices().syncFolder;
  const { enabled } = useSelector(selectSync);
  return (
    <ScrollPage width={680}>
      <Card>
        <SwitchRow
          label="Keep a cloud copy"
          value={enabled}
          disabled={!isSupported}
          onChange={(value) => dispatch(setSyncEnabled(value))}
        />
        <Text color="muted">
          Lotwire copies your designs to a folder in your own iCloud Drive, OneDrive, Dropbox or the like, and your
          other devices pick them up from there. Nothing is sent to us.
        </Text>
        {!isSupported && (
          <Notice
            tone="warning"
            message="This browser can’t choose a folder; Chrome and Edge can. To move a design from here, use Save as file, then Open file on the other device."
          />
        )}
      </Card>
      {enabled && <Pairing />}
      {enabled && <SyncStatus />}
      <ConflictList onOpen={onOpen} />
    </ScrollPage>
  );
}
