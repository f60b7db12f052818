import { useSelector } from 'react-redux';
import { promptToInstall } from '../../services/webApp/webApp';
import { selectWebApp } from '../../store/webAppSlice';
import { Row, Section } from '../ui';

const INSTALL_ROWS = {
  prompt: { onPress: promptToInstall },
  manual: {
    detail:
      "It is in your browser's menu, or under Share. On an iPhone the added app starts empty, so link it with a sync code.",
  },
};

const OFFLINE_ROWS = {
  ready: { value: 'Yes' },
  pending: { value: 'Not yet' },
  unavailable: { value: 'No', detail: 'It needs an https address, outside private browsing.' },
};

/** Only in a browser. */
export function HomeScreenSection() {
  const { install, offlineStart } = useSelector(selectWebApp);
  if (!install) return null;
  return (
    <Section title="Home screen">
      {install !== 'installed' && (
        <Row icon="add-circle-outline" label="Add to home screen" {...INSTALL_ROWS[install]} />
      )}
      <Row icon="airplane-outline" label="Opens without signal" {...OFFLINE_ROWS[offlineStart]} />
    </Section>
  );
}
