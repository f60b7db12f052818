import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAmounts } from '../../hooks/useAmounts';
import { settleNotice } from '../../services/library/edits';
import { selectEveryHolding, selectNotices, selectOwnCohosts } from '../../store/librarySlice';
import { AppText, ChoiceDialog, Notice } from '../ui';
import { describeSide } from './conflictSides';

function Sides({ notice, ...dialog }) {
  const context = {
    amounts: useAmounts({ reveal: true }),
    ownCohosts: useSelector(selectOwnCohosts),
    currency: useSelector(selectEveryHolding).find(({ id }) => id === notice.holdingId)
      ?.quoteCurrency,
  };
  const side = (id, detail) => ({ id, detail, label: describeSide(notice, id, context) });
  return (
    <ChoiceDialog
      visible
      title="Which is right?"
      message={`${notice.message} Your choice goes to every linked device.`}
      options={[side('kept', 'In use now'), side('other')]}
      {...dialog}
    />
  );
}

/**
 * The first of the edits that two devices made apart and that only the listener can settle.
 * `place` narrows them to a `portfolioId` or a `holdingId`.
 */
export function ConflictNotice(place) {
  const dispatch = useDispatch();
  const [openId, setOpenId] = useState(null);
  const [notice, ...more] = useSelector(selectNotices).filter((each) =>
    Object.entries(place).every(([key, id]) => each[key] === id),
  );
  if (!notice) return null;

  const settle = (side) => dispatch(settleNotice(notice.id, side));
  const action =
    notice.kind === 'returned'
      ? { label: 'Keep', onPress: () => settle('kept') }
      : { label: 'Choose one', onPress: () => setOpenId(notice.id) };
  return (
    <Notice
      key={notice.id}
      tone="warning"
      icon="git-compare-outline"
      message={notice.message}
      action={action}
    >
      {more.length > 0 && <AppText variant="caption">{more.length} more after this.</AppText>}
      {openId === notice.id && (
        <Sides notice={notice} onChoose={settle} onClose={() => setOpenId(null)} />
      )}
    </Notice>
  );
}
