import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDraftValues } from '../../component/hooks/useDraft';
import { AppText } from '../../component/text/AppText';
import { Icon } from '../../component/text/Icon';
import { SPACING } from '../../component/theme/tokens';
import { useAppSelector } from '../../store/hooks';
import { selectLessonTask } from '../../store/inputs/lessonTaskSlice';
import type { SimulationDefinition } from '../../types/simulationDefinition';
import { getHiddenAnswersHint } from '../../utils/simulations/definition/answers';
import type { SimulationDraftProps } from '../shared/simulation/useSimulationDraft';

const LINE_HEIGHT = 16;
/** The number of characters that fit one line on any phone. */
const LINE_LENGTH = 44;

const NOTE_STYLES = {
  suggestion: { icon: 'lightbulb-on-outline', iconColor: 'accentText', textColor: 'textMuted' },
  info: { icon: 'information-outline', iconColor: 'textMuted', textColor: 'text' },
  warning: { icon: 'alert-outline', iconColor: 'accentText', textColor: 'text' },
} as const;

/** Returns the height of two lines, which may be two notes, or of one for a short suggestion. */
export function computeNotesHeight({ suggestion }: SimulationDefinition): number {
  const lineCount = suggestion !== undefined && suggestion.length <= LINE_LENGTH ? 1 : 2;
  return lineCount * (LINE_HEIGHT + SPACING.xs) + SPACING.xs;
}

interface NoteProps {
  tone: keyof typeof NOTE_STYLES;
  message: string;
}

const Note = memo(function Note({ tone, message }: NoteProps): ReactElement {
  const { icon, iconColor, textColor } = NOTE_STYLES[tone];
  return (
    <View accessible role="note" style={styles.note}>
      <View style={styles.icon}>
        <Icon name={icon} color={iconColor} size={LINE_HEIGHT} />
      </View>
      <AppText variant="caption" color={textColor} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
});

function Notes({ draft }: SimulationDraftProps): ReactNode {
  const { notes, inputs } = useDraftValues(draft);
  const hasTask = useAppSelector(state => selectLessonTask(state, draft.definition.id) !== null);
  const suggestion = getHiddenAnswersHint(inputs.values) ?? draft.definition.suggestion;
  if (notes.length === 0 && suggestion !== undefined && !hasTask) {
    return <Note tone="suggestion" message={suggestion} />;
  }
  return notes.map(({ tone, message }, index) => (
    <Note key={index} tone={tone} message={message} />
  ));
}

/**
 * The notes of a simulation, or else its suggestion, above `children`. The column keeps the greatest
 * height that it has had: in a page scrolled to its end, shrinking would move the controls.
 */
export function SimulationNotes({
  draft,
  children,
}: SimulationDraftProps & { children: ReactNode }): ReactElement {
  const [minHeight, setMinHeight] = useState(0);
  return (
    <View
      onLayout={event => setMinHeight(Math.round(event.nativeEvent.layout.height))}
      style={[styles.column, { minHeight }]}
    >
      <Notes draft={draft} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.xs, paddingVertical: SPACING.xs },
  note: { flexDirection: 'row', gap: 6, paddingHorizontal: SPACING.xs },
  icon: { height: LINE_HEIGHT },
  message: { flex: 1 },
});
