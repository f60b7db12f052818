import { inGroups } from '#core/share/typed-code.js';
import { syncer } from '../../services/sync/syncer.js';
import { Button } from '../ui/index.js';

export const WithdrawButton = ({ share }) => (
  <Button
    variant="text"
    label="Withdraw"
    accessibilityHint={`The code ${inGroups(share.code)} stops working`}
    onPress={() => syncer.withdraw(share).then(syncer.cycle)}
  />
);
