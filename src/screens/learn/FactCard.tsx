import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../component/layout/Card';
import { AppText } from '../../component/text/AppText';
import { Icon, type IconName } from '../../component/text/Icon';
import { FONTS, SPACING } from '../../component/theme/tokens';
import type { Fact, FactTopic } from '../../types/fact';

const TOPIC_ICONS: Record<FactTopic, IconName> = {
  Sky: 'weather-sunset',
  Materials: 'diamond-stone',
  Life: 'eye-outline',
  History: 'feather',
  Technology: 'lightbulb-on-outline',
};

interface FactCardProps {
  fact: Fact;
  positionText: string;
}

export const FactCard = memo(function FactCard({
  fact,
  positionText,
}: FactCardProps): ReactElement {
  return (
    <View accessible>
      <Card style={styles.card}>
        <View style={styles.header}>
          <Icon name={TOPIC_ICONS[fact.topic]} color="accentText" size={18} />
          <AppText variant="footnoteStrong" color="accentText" style={styles.topic}>
            {fact.topic}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {positionText}
          </AppText>
        </View>
        <AppText variant="symbol" style={styles.text}>
          {fact.text}
        </AppText>
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, marginBottom: SPACING.sm },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  topic: { flexGrow: 1 },
  text: { fontFamily: FONTS.serif },
});
