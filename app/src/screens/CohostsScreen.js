import { CohostPicker } from '../components/Cohosts/CohostPicker';
import { Screen } from '../components/ui';

export default function CohostsScreen({ navigation }) {
  return (
    <Screen title="Cohosts" onBack={navigation.goBack}>
      <CohostPicker />
    </Screen>
  );
}
