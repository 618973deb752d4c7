import { useState, type ReactElement, type ReactNode } from 'react';
import { Sheet, type VisibilityProps } from '../../../component/overlays/Sheet';
import { Notice } from '../../../component/text/Notice';
import { useAppSelector } from '../../../store/hooks';
import { selectCustomMaterials } from '../../../store/records/customMaterialsSlice';
import type { SharedRecords } from '../../../types/sharing';
import { createLink } from '../../../utils/sharing/createLinks';
import { addUsedMaterials, formatLinkMessage } from '../../../utils/sharing/sharedRecords';
import { isolateText } from '../../../utils/text/text';
import { SharedLink } from './SharedLink';

export interface ShareContentProps {
  /** The name of the shared record. */
  name: string;
  /** The custom materials that they use are added. */
  records: SharedRecords;
  /** A button beside "Send link". */
  children?: ReactNode;
}

type ShareSheetProps = ShareContentProps & VisibilityProps;

function ShareContent({ name, records, children }: ShareContentProps): ReactElement {
  const customMaterials = useAppSelector(selectCustomMaterials);
  const [link] = useState(() => createLink(addUsedMaterials(records, customMaterials)));
  if (link === null) {
    return (
      <Notice
        tone="warning"
        title="Too large to share"
        message="Remove some of it, or share its parts one by one."
      />
    );
  }
  return (
    <SharedLink link={link} message={formatLinkMessage(`“${isolateText(name)}”`, link)}>
      {children}
    </SharedLink>
  );
}

export function ShareSheet({ isVisible, onClose, ...contentProps }: ShareSheetProps): ReactElement {
  return (
    <Sheet
      isVisible={isVisible}
      title={`Share “${isolateText(contentProps.name)}”`}
      onClose={onClose}
    >
      <ShareContent {...contentProps} />
    </Sheet>
  );
}
