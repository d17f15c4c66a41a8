import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Drawing } from '../../../components/Drawing.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { Stack } from '../../../components/Stack.js';
import { card, useLayout } from '../../../components/theme.js';
import { sampleLot } from '../../../core/design/sampleLot.js';
import { thumbnailShapes } from '../../../core/drawing/thumbnail.js';
import { addSampleLot } from '../libraryActions.js';

const PICTURE = { width: 280, height: 170 };

export function EmptyList({ onNew, onOpen, children }) {
  const dispatch = useDispatch();
  const { isShort } = useLayout();
  const [isBusy, setBusy] = useState(false);
  const [shapes] = useState(() => thumbnailShapes(sampleLot(), PICTURE));

  async function trySample() {
    setBusy(true);
    const address = await dispatch(addSampleLot());
    setBusy(false);
    if (address) onOpen(address);
  }

  return (
    <EmptyState
      picture={
        !isShort && (
          <Stack aria-hidden style={[card, { marginBottom: 16 }]}>
            <Drawing shapes={shapes} {...PICTURE} />
          </Stack>
        )
      }
      title="No designs yet"
      message="Import a site plan, place and wire the poles, and export a voltage drop report."
      actions={[
        { label: 'New', kind: 'primary', icon: 'plus', onPress: onNew },
        { label: 'Try a sample lot', kind: 'accent', isBusy, disabled: isBusy, onPress: trySample },
      ]}
    >
      {children}
    </EmptyState>
  );
}
