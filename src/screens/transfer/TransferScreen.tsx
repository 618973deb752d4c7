import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { ActionRow } from '../../component/controls/ActionRow';
import { RowContent } from '../../component/controls/RowContent';
import { Card } from '../../component/layout/Card';
import { Screen } from '../../component/layout/Screen';
import { ScrollPage } from '../../component/layout/ScrollPage';
import { SectionHeading } from '../../component/text/SectionHeading';
import { useAppSelector } from '../../store/hooks';
import {
  describeRecords,
  listCollectionNames,
  pickAllRecords,
} from '../../utils/sharing/sharedRecords';
import { StorageStatusCard } from '../shared/storage/StorageStatusCard';
import type { RootScreenProps } from '../shared/useAppNavigation';
import { TransferLinks } from './TransferLinks';

export function TransferScreen({ navigation }: RootScreenProps<'Transfer'>): ReactElement {
  const records = useAppSelector(pickAllRecords, shallowEqual);
  const hasRecords = listCollectionNames(records).length > 0;
  return (
    <Screen title="Move to a new phone" hasReadableWidth onBack={navigation.goBack}>
      <ScrollPage>
        <StorageStatusCard />
        <SectionHeading title="On your old phone" />
        <Card padding="rows">
          <RowContent
            icon="cellphone-arrow-down"
            label={
              hasRecords ? 'Send your records and progress' : 'Nothing to send from this phone'
            }
            description={
              hasRecords
                ? describeRecords(records)
                : 'Open this page on the phone that has your set-ups, materials and progress.'
            }
          />
        </Card>
        {hasRecords && <TransferLinks records={records} />}
        <SectionHeading title="On your new phone" />
        <Card padding="rows">
          <ActionRow
            icon="link-variant"
            label="Open a link or code"
            description="What it holds is added to what is there already."
            onPress={() => navigation.replace('OpenLink')}
          />
        </Card>
      </ScrollPage>
    </Screen>
  );
}
