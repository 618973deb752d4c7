import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { version } from '../../../package.json';
import { Thumbnail } from '../../component/canvas/Thumbnail';
import { RowContent } from '../../component/controls/RowContent';
import { RowCard } from '../../component/layout/RowList';
import { AppText } from '../../component/text/AppText';
import { SPACING } from '../../component/theme/tokens';
import { boundarySimulation } from '../../utils/simulations/boundary/boundarySimulation';

const LOGO_SIZE = 56;

const ABOUT_ROWS: ComponentProps<typeof RowContent>[] = [
  {
    icon: 'shield-check-outline',
    label: 'Privacy',
    description:
      'Snellscope collects no data. It has no account and never uses the network. What you save leaves this device only when you send it, and anyone with the link or QR code can read it.',
  },
  {
    icon: 'database-outline',
    label: 'Material data',
    description:
      'Most figures derive from the refractiveindex.info database (CC0). Each material’s page cites its source.',
  },
  {
    icon: 'format-font',
    label: 'Fonts',
    description:
      'Inter, by the Inter Project Authors, and STIX Two Text, by the STIX Fonts Project Authors (SIL Open Font License 1.1).',
  },
  {
    icon: 'shape-outline',
    label: 'Icons',
    description: 'Material Design Icons, by Pictogrammers (Apache License 2.0).',
  },
];

export function AboutCard(): ReactElement {
  const simulation = boundarySimulation.createSimulation({ values: { incidenceDeg: 55 } });
  return (
    <RowCard>
      <View accessible style={styles.identity}>
        <Thumbnail width={LOGO_SIZE} height={LOGO_SIZE} simulation={simulation} />
        <View style={styles.name}>
          <AppText variant="title">Snellscope</AppText>
          <AppText variant="footnote" color="textMuted">
            Version {version}
          </AppText>
        </View>
      </View>
      {ABOUT_ROWS.map(row => (
        <View key={row.label} accessible style={styles.row}>
          <RowContent {...row} />
        </View>
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  name: { flex: 1 },
  row: { paddingVertical: SPACING.xs },
});
