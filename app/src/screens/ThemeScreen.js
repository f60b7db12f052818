import { Screen } from '../components/ui';

export default function ThemeScreen({ navigation }) {
  return <Screen title="Theme music" onBack={navigation.goBack} />;
}
