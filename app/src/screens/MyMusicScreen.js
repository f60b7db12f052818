import { EditMusic } from '../components/Theme/EditMusic';
import { PickMusic } from '../components/Theme/PickMusic';
import { useThemeFile } from '../hooks/useThemeFile';

export default function MyMusicScreen({ navigation, route }) {
  const file = useThemeFile();
  if (!file.track) return <PickMusic file={file} onBack={navigation.goBack} />;
  return (
    <EditMusic
      key={file.track.id}
      track={file.track}
      portfolioId={route.params?.portfolioId}
      onPickAnother={file.pick}
    />
  );
}
