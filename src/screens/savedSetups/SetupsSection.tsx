import { useCallback, useState, type ReactElement } from 'react';
import type { ListRenderItem } from '@shopify/flash-list';
import { useAppSelector } from '../../store/hooks';
import { selectSetups } from '../../store/records/setupsSlice';
import type { Setup } from '../../types/records';
import { NoSetups } from '../shared/setupList/NoSetups';
import { SetupList } from '../shared/setupList/SetupList';
import { SetupRow } from './SetupRow';
import { SetupSheets, type SetupSheetName } from './SetupSheets';
import { useLoadSetup } from './useLoadSetup';

export function SetupsSection(): ReactElement {
  const hasSetups = useAppSelector(state => selectSetups(state).length > 0);
  const loadSetup = useLoadSetup();
  // The selection outlasts its sheet, which shows the set-up's name while it closes.
  const [selectedSetup, setSelectedSetup] = useState<Setup | null>(null);
  const [openSheet, setOpenSheet] = useState<SetupSheetName | null>(null);

  const openMenu = useCallback((setup: Setup) => {
    setSelectedSetup(setup);
    setOpenSheet('menu');
  }, []);
  const renderRow = useCallback<ListRenderItem<Setup>>(
    ({ item }) => <SetupRow setup={item} onLoad={loadSetup} onOpenMenu={openMenu} />,
    [loadSetup, openMenu],
  );

  return (
    <>
      {hasSetups ? <SetupList renderRow={renderRow} /> : <NoSetups />}
      {selectedSetup !== null && (
        <SetupSheets
          key={selectedSetup.id}
          setup={selectedSetup}
          openSheet={openSheet}
          onChangeSheet={setOpenSheet}
        />
      )}
    </>
  );
}
