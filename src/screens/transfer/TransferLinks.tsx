import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '../../component/layout/ProgressBar';
import { AppText } from '../../component/text/AppText';
import { Notice } from '../../component/text/Notice';
import type { SharedRecords } from '../../types/sharing';
import { formatLinkMessage } from '../../utils/sharing/sharedRecords';
import { SharedLink } from '../shared/sharing/SharedLink';
import { PartList } from './PartList';
import { useTransferLinks } from './useTransferLinks';

const PROGRESS_LABEL = 'Preparing your data';

function PreparationProgress({ fraction }: { fraction: number }): ReactElement {
  const percentage = Math.round(100 * fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={PROGRESS_LABEL}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
    >
      <AppText color="textMuted">
        {PROGRESS_LABEL}… {percentage}%
      </AppText>
      <ProgressBar fraction={fraction} color="accent" />
    </View>
  );
}

export function TransferLinks({ records }: { records: SharedRecords }): ReactElement {
  const state = useTransferLinks(records);
  if (state.kind === 'preparing') {
    return <PreparationProgress fraction={state.fraction} />;
  }
  if (state.kind === 'tooLarge') {
    return (
      <Notice
        tone="warning"
        message="A sequence or practical is too large for a link. Shorten your longest, then come back."
      />
    );
  }
  const [link, ...otherLinks] = state.links;
  if (link !== undefined && otherLinks.length === 0) {
    return <SharedLink link={link} message={formatLinkMessage('My data', link)} />;
  }
  return <PartList links={state.links} />;
}
