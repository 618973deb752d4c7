import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../component/text/Icon';
import { SPACING } from '../../component/theme/tokens';
import type { PracticeRound } from '../../types/practiceRound';
import { OUTCOME_STYLES } from './outcomeStyles';

interface OutcomeIconsProps {
  round: PracticeRound;
  iconSize: number;
}

/** One icon for each problem of `round`. */
export function OutcomeIcons({ round, iconSize }: OutcomeIconsProps): ReactElement {
  return (
    <View style={styles.row}>
      {round.responses.map(({ outcome }, index) => {
        const pendingState = index === round.currentIndex ? 'current' : 'open';
        const { icon, color } = OUTCOME_STYLES[outcome ?? pendingState];
        return <Icon key={index} name={icon} color={color} size={iconSize} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
});
