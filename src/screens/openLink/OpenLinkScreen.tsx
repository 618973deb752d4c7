import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Screen } from '../../component/layout/Screen';
import { decodePastedText } from '../../utils/sharing/decodePastedText';
import type { RootScreenProps } from '../shared/useAppNavigation';
import { ClassCodePreview } from './ClassCodePreview';
import { LinkForm } from './LinkForm';
import { LinkPreview } from './LinkPreview';

export function OpenLinkScreen({ navigation, route }: RootScreenProps<'OpenLink'>): ReactElement {
  const link = route.params?.link;
  const [text, setText] = useState(link ?? '');
  const [result, setResult] = useState(() => (link === undefined ? null : decodePastedText(link)));

  function changeText(nextText: string): void {
    setText(nextText);
    setResult(null);
  }

  function submitText(): void {
    Keyboard.dismiss();
    setResult(decodePastedText(text));
  }

  return (
    <Screen title="Open a link or code" hasReadableWidth onBack={navigation.goBack}>
      {result?.kind === 'link' ? (
        <LinkPreview content={result.content} onNextPart={() => changeText('')} />
      ) : (
        <LinkForm
          text={text}
          error={result?.kind === 'invalid' ? result.message : undefined}
          preview={
            result?.kind === 'classCode' ? <ClassCodePreview content={result.content} /> : null
          }
          onChangeText={changeText}
          onSubmit={submitText}
        />
      )}
    </Screen>
  );
}
