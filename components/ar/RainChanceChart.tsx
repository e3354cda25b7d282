import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors } from '@/constants/theme';
import type { RainChance } from '@/lib/nowcast/rainChances';
import { STEP_MIN } from '@/lib/nowcast/trajectory';

const BAR_HEIGHT = 22;

/** A taller fill would run behind the question mark. */
const MAX_MARKED_PROBABILITY = 0.25;

function ChanceBar({ probability, isUnknown }: RainChance): ReactNode {
  return (
    <View testID="rain-chance" style={[styles.track, isUnknown ? styles.unknownTrack : styles.knownTrack]}>
      <View style={[styles.fill, { height: probability * BAR_HEIGHT }]} />
      {isUnknown && probability <= MAX_MARKED_PROBABILITY && <AppText variant="footnote">?</AppText>}
    </View>
  );
}

/** Hidden from screen readers, because the card's sentence covers it. */
export const RainChanceChart = memo(function RainChanceChart({
  chances,
}: {
  chances: RainChance[];
}): ReactNode {
  return (
    <View aria-hidden style={styles.chart}>
      <View style={styles.bars}>
        {chances.map((chance, index) => (
          <ChanceBar key={index} {...chance} />
        ))}
      </View>
      <View style={styles.axis}>
        {['Now', 'Chance of rain', `${chances.length * STEP_MIN} min`].map((label) => (
          <AppText key={label} variant="footnote" color="muted">
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  chart: { gap: 1, marginTop: 3 },
  bars: { flexDirection: 'row', gap: 2 },
  track: {
    flex: 1,
    height: BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 3,
  },
  knownTrack: { backgroundColor: colors.separator },
  unknownTrack: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.muted },
  fill: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.mapBlue },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
