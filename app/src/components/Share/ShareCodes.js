import { useState } from 'react';
import { useShares } from '../../hooks/useShares.js';
import { LeftOnServer } from '../Sync/LeftOnServer.js';
import { AppText, Dialog, Row } from '../ui/index.js';
import { ShareRow } from './ShareRow.js';

/** Every code that still works, a linked device's and a deleted portfolio's too. */
export function ShareCodes() {
  const [open, setOpen] = useState(false);
  const shares = useShares();
  const close = () => setOpen(false);
  return (
    <>
      <Row
        icon="share-outline"
        label="Share codes"
        value={shares.length || 'None'}
        onPress={() => setOpen(true)}
      />
      <Dialog
        visible={open}
        title="Share codes"
        actions={[{ label: 'Close', variant: 'secondary', onPress: close }]}
        onClose={close}
      >
        {shares.map((share) => (
          <ShareRow key={share.code} share={share} />
        ))}
        <LeftOnServer>
          {shares.length === 0 && (
            <AppText color="muted">
              Nothing is shared. Tap Share on a portfolio to get a code.
            </AppText>
          )}
        </LeftOnServer>
      </Dialog>
    </>
  );
}
