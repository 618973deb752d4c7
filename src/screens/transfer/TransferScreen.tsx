import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { ActionRow } from '../../component/controls/ActionRow';
import { RowCard } from '../../component/layout/RowList';
import { Screen } from '../../component/layout/Screen';
import { ScrollPage } from '../../component/layout/ScrollPage';
import { SectionHeading } from '../../component/text/SectionHeading';
import { useAppSelector } from '../../store/hooks';
import { listCollectionNames, pickAllRecords } from '../../utils/sharing/sharedRecords';
import { EmptyList } from '../shared/EmptyList';
import { RecordCounts } from '../shared/sharing/RecordCounts';
import { StorageStatusCard } from '../shared/storage/StorageStatusCard';
import type { RootScreenProps } from '../shared/useAppNavigation';
import { TransferLinks } from './TransferLinks';

export function TransferScreen({ navigation }: RootScreenProps<'Transfer'>): ReactElement {
  const records = useAppSelector(pickAllRecords, shallowEqual);
  const hasRecords = listCollectionNames(records).length > 0;
  function openLinkScreen(): void {
    navigation.replace('OpenLink');
  }

  return (
    <Screen title="Move to a new phone" hasReadableWidth onBack={navigation.goBack}>
      <ScrollPage>
        <StorageStatusCard />
        {hasRecords ? (
          <>
            <SectionHeading title="From this phone" detail="Settings are not sent" />
            <RecordCounts records={records} />
            <TransferLinks records={records} />
            <SectionHeading title="To this phone" />
            <RowCard>
              <ActionRow
                icon="link-variant"
                label="Open a link or code"
                description="Adds to what is here already"
                onPress={openLinkScreen}
              />
            </RowCard>
          </>
        ) : (
          <EmptyList
            illustrationId="lightPulses"
            message="Nothing to send yet. If this is your new phone, send the link from your old one and open it here."
            actionLabel="Open a link or code"
            onAction={openLinkScreen}
          />
        )}
      </ScrollPage>
    </Screen>
  );
}
