import { useDispatch, useSelector } from 'react-redux';
import { CohostPicker } from '../components/Cohosts/CohostPicker';
import { Screen } from '../components/ui/index.js';
import { selectPreferences, setPreferences } from '../store/librarySlice';

export default function CohostsScreen({ navigation }) {
  const dispatch = useDispatch();
  const { cohostIds } = useSelector(selectPreferences);
  return (
    <Screen title="Cohosts" onBack={navigation.goBack}>
      <CohostPicker
        value={cohostIds}
        onChange={(chosen) => dispatch(setPreferences({ cohostIds: chosen }))}
      />
    </Screen>
  );
}
