import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDraftValues } from '../../../component/hooks/useDraft';
import { useWindowLayout } from '../../../component/hooks/useWindowLayout';
import { AppText, TEXT_VARIANTS, type TextVariant } from '../../../component/text/AppText';
import { Icon } from '../../../component/text/Icon';
import { SPACING } from '../../../component/theme/tokens';
import type { SimulationDefinition } from '../../../types/simulationDefinition';
import type { SimulationDraftProps } from './useSimulationDraft';

/** The number of characters that fit one line on any phone. */
const LINE_LENGTH = 44;

const NOTE_STYLES = {
  suggestion: { icon: 'lightbulb-on-outline', iconColor: 'accentText', textColor: 'textMuted' },
  info: { icon: 'information-outline', iconColor: 'textMuted', textColor: 'text' },
  warning: { icon: 'alert-outline', iconColor: 'accentText', textColor: 'text' },
} as const;

function useNoteVariant(): TextVariant {
  return useWindowLayout().isTablet ? 'bodyMedium' : 'caption';
}

/** Returns the height of two lines, which may be two notes, or of one for a short suggestion. */
export function useNotesHeight({ suggestion }: SimulationDefinition): number {
  const lineCount = suggestion !== undefined && suggestion.length <= LINE_LENGTH ? 1 : 2;
  return lineCount * (TEXT_VARIANTS[useNoteVariant()].lineHeight + SPACING.xs) + SPACING.xs;
}

interface NoteProps {
  tone: keyof typeof NOTE_STYLES;
  message: string;
}

function Note({ tone, message }: NoteProps): ReactElement {
  const { icon, iconColor, textColor } = NOTE_STYLES[tone];
  const variant = useNoteVariant();
  return (
    <View accessible role="note" style={styles.note}>
      <Icon name={icon} color={iconColor} size={TEXT_VARIANTS[variant].lineHeight} />
      <AppText variant={variant} color={textColor} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

interface NotesProps extends SimulationDraftProps {
  /** Shown while there is no note. */
  suggestion?: string;
}

function Notes({ draft, suggestion }: NotesProps): ReactNode {
  const { notes } = useDraftValues(draft, result => JSON.stringify(result.notes));
  if (notes.length === 0 && suggestion !== undefined) {
    return <Note tone="suggestion" message={suggestion} />;
  }
  return notes.map(({ tone, message }, index) => (
    <Note key={index} tone={tone} message={message} />
  ));
}

/**
 * The notes of a simulation, above `children`. The column keeps the greatest height that it has had,
 * because shrinking would move the controls.
 */
export function SimulationNotes({
  children,
  ...notesProps
}: NotesProps & { children?: ReactNode }): ReactElement {
  const [minHeight, setMinHeight] = useState(useNotesHeight(notesProps.draft.definition));
  return (
    <View
      onLayout={event =>
        setMinHeight(Math.max(minHeight, Math.round(event.nativeEvent.layout.height)))
      }
      style={[styles.column, { minHeight }]}
    >
      <Notes {...notesProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.xs, paddingVertical: SPACING.xs },
  note: { flexDirection: 'row', gap: 6, paddingHorizontal: SPACING.xs },
  message: { flex: 1 },
});
