import { useSelector } from 'react-redux';
import { FailedView } from '../components/Player/FailedView';
import { GeneratingView } from '../components/Player/GeneratingView';
import { Interlude } from '../components/Player/Interlude';
import { ListeningView } from '../components/Player/ListeningView';
import { NightScreen } from '../components/Player/NightScreen';
import { StatusLine } from '../components/Player/StatusLine';
import { Button, Icon } from '../components/ui/index.js';
import { useNow } from '../hooks/useNow';
import { cancelBriefing } from '../services/playback/commands';
import { selectCurrentBriefing } from '../store/briefingsSlice';
import { selectTitle } from '../store/nowPlaying';
import { describeMoment } from '../utils/words';

export default function PlayerScreen({ navigation }) {
  const briefing = useSelector(selectCurrentBriefing);
  const title = useSelector(selectTitle);
  const now = useNow();
  const leave = () => navigation.goBack();

  function cancel() {
    leave();
    cancelBriefing();
  }

  if (!briefing) {
    return (
      <NightScreen title="Player" onClose={leave}>
        <Interlude
          art={<Icon name="headset-outline" size={64} color="brandSoft" />}
          title="Nothing is playing"
          message="Open a portfolio and generate its briefing."
        >
          <Button block variant="light" label="Done" onPress={leave} />
        </Interlude>
      </NightScreen>
    );
  }

  const { id, status, createdAt } = briefing;
  return (
    <NightScreen
      title={title}
      subtitle={<StatusLine detail={describeMoment(createdAt, now)} />}
      onClose={leave}
    >
      {status === 'generating' && <GeneratingView briefing={briefing} onCancel={cancel} />}
      {status === 'ready' && <ListeningView key={id} briefing={briefing} />}
      {status === 'failed' && <FailedView briefing={briefing} />}
    </NightScreen>
  );
}
