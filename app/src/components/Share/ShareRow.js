import dayjs from 'dayjs';
import { useSelector } from 'react-redux';
import { inGroups } from '#core/share/typed-code.js';
import { selectPortfolio } from '../../store/librarySlice.js';
import { describeDate } from '../../utils/words.js';
import { Row } from '../ui/index.js';
import { WithdrawButton } from './WithdrawButton.js';

export const lastDayOf = ({ expiresAt }) => describeDate(dayjs(expiresAt).format('YYYY-MM-DD'));

export function ShareRow({ share }) {
  const portfolio = useSelector((state) => selectPortfolio(state, share.portfolioId));
  const detail = [portfolio?.name, `Until ${lastDayOf(share)}`].filter(Boolean).join('\n');
  const withdraw = <WithdrawButton share={share} />;
  return <Row label={inGroups(share.code)} detail={detail} trailing={withdraw} />;
}
