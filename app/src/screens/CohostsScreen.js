import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { PREVIEWS } from '../../assets/previews';
import { CohostPicker } from '../components/Cohosts/CohostPicker';
import { Screen } from '../components/ui/index.js';
import { keepSounds } from '../services/platform/keepSounds';
import { setPreferences } from '../services/library/edits';
import { selectPreferences } from '../store/librarySlice';

export default function CohostsScreen({ navigation }) {
  const dispatch = useDispatch();
  const { cohostIds } = useSelector(selectPreferences);
  useEffect(() => keepSounds(Object.values(PREVIEWS)), []);
  return (
    <Screen title="Cohosts" onBack={navigation.goBack}>
      <CohostPicker
        value={cohostIds}
        onChange={(chosen) => dispatch(setPreferences({ cohostIds: chosen }))}
      />
    </Screen>
  );
}
