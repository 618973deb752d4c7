import type { ReactElement } from 'react';
import { RowContent } from '../../component/controls/RowContent';
import { useAnnouncement } from '../../component/hooks/useAnnouncement';
import { Card } from '../../component/layout/Card';
import type { ClassCodeContent } from '../../types/classCode';
import { describeClassCode } from '../../utils/practice/classCodes/classCode';
import { ReadingsWarning } from '../shared/classCodes/ReadingsWarning';
import { useOpenClassCode } from '../shared/classCodes/useOpenClassCode';
import { useAppNavigation } from '../shared/useAppNavigation';
import { PreviewLayout } from './PreviewLayout';

export function ClassCodePreview({ content }: { content: ClassCodeContent }): ReactElement {
  const navigation = useAppNavigation();
  const openClassCode = useOpenClassCode();
  const title = describeClassCode(content);
  useAnnouncement(title);

  function startRound(): void {
    navigation.goBack();
    openClassCode(content);
  }

  return (
    <PreviewLayout confirmLabel="Start" onConfirm={startRound}>
      <Card padding="rows">
        <RowContent
          icon="account-multiple-outline"
          label={title}
          description="Everyone with this code gets the same one."
        />
      </Card>
      <ReadingsWarning content={content} />
    </PreviewLayout>
  );
}
