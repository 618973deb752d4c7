import { useState, type ReactElement } from 'react';
import { ActionRow } from '../../component/controls/ActionRow';
import { RowCard } from '../../component/layout/RowList';
import { ErrorText } from '../../component/text/ErrorText';
import { Notice } from '../../component/text/Notice';
import { formatLinkMessage } from '../../utils/sharing/sharedRecords';
import { useSendText } from '../shared/sharing/useSendText';

/** One row for each of the numbered `links`, which is marked once it has been sent. */
export function PartList({ links }: { links: string[] }): ReactElement {
  const { sendText, error } = useSendText();
  const [sentLinks, setSentLinks] = useState<string[]>([]);

  async function sendPart(link: string, partName: string): Promise<void> {
    if (await sendText(formatLinkMessage(`My data, ${partName},`, link))) {
      setSentLinks(previousLinks => [...previousLinks, link]);
    }
  }

  return (
    <>
      <Notice
        tone="info"
        message={`This is too much for one message, so it is in ${links.length} parts. Send each to your new phone, for example by email, and open them one at a time.`}
      />
      {error !== undefined && <ErrorText message={error} />}
      <RowCard>
        {links.map((link, index) => {
          const partName = `part ${index + 1} of ${links.length}`;
          const isSent = sentLinks.includes(link);
          return (
            <ActionRow
              key={partName}
              icon={isSent ? 'check-circle' : 'export-variant'}
              label={`Send ${partName}${isSent ? ' again' : ''}`}
              onPress={() => sendPart(link, partName)}
            />
          );
        })}
      </RowCard>
    </>
  );
}
