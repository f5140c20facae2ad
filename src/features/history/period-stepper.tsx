import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/button';
import { colors, radii } from '@/theme';

interface PeriodStepperProps {
  previousLabel: string;
  nextLabel: string;
  hasNext: boolean;
  onStep: (offset: -1 | 1) => void;
  children: ReactNode;
}

/** A day or a month between its previous and next buttons. */
export function PeriodStepper({ previousLabel, nextLabel, hasNext, onStep, children }: PeriodStepperProps) {
  return (
    <View style={styles.track}>
      <IconButton icon="chevron-back" label={previousLabel} onPress={() => onStep(-1)} />
      <View style={styles.content}>{children}</View>
      <IconButton icon="chevron-forward" label={nextLabel} disabled={!hasNext} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  content: { flex: 1 },
});
