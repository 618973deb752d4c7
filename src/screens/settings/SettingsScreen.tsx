import type { ReactElement } from 'react';
import { Screen } from '../../component/layout/Screen';
import { ScrollPage } from '../../component/layout/ScrollPage';
import { SectionHeading } from '../../component/text/SectionHeading';
import type { RootScreenProps } from '../shared/useAppNavigation';
import { StorageStatusCard } from '../shared/storage/StorageStatusCard';
import { AboutCard } from './AboutCard';
import { DataCard } from './DataCard';
import { PreferencesCard } from './PreferencesCard';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  return (
    <Screen title="Settings" hasReadableWidth onBack={navigation.goBack}>
      <ScrollPage>
        <StorageStatusCard />
        <PreferencesCard />
        <SectionHeading title="Your data" />
        <DataCard />
        <SectionHeading title="About" />
        <AboutCard />
      </ScrollPage>
    </Screen>
  );
}
