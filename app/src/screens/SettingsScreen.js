import { BriefingSection } from '../components/Settings/BriefingSection';
import { DeleteAllSection } from '../components/Settings/DeleteAllSection';
import { MoneySection } from '../components/Settings/MoneySection';
import { SubscriptionSection } from '../components/Settings/SubscriptionSection';
import { SyncSection } from '../components/Settings/SyncSection';
import { WidgetSection } from '../components/Settings/WidgetSection';
import { Screen } from '../components/ui';
import { HomeScreenSection } from '../components/WebApp/HomeScreenSection';

export default function SettingsScreen() {
  return (
    <Screen title="Settings">
      <BriefingSection />
      <MoneySection />
      <SubscriptionSection />
      <SyncSection />
      <WidgetSection />
      <HomeScreenSection />
      <DeleteAllSection />
    </Screen>
  );
}
