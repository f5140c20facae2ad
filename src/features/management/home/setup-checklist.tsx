import { useRouter, type Href } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import type { QueueState, ServicePoint, Unit } from '@/domain/documents';
import { useLocale } from '@/i18n';
import { colors, radii, spacing } from '@/theme';

const MARKER_SIZE = 28;

interface SetupChecklistProps {
  units: Unit[];
  servicePoints: ServicePoint[];
  queueStates: QueueState[];
  displayCount: number;
}

interface SetupStep {
  name: 'unit' | 'rooms' | 'tv' | 'call';
  isDone: boolean;
  href: Href;
}

function listSetupSteps({ units, servicePoints, queueStates, displayCount }: SetupChecklistProps): SetupStep[] {
  return [
    { name: 'unit', isDone: units.length > 0, href: '/manage/units/new' },
    { name: 'rooms', isDone: servicePoints.some(({ active }) => active), href: `/manage/units/${units[0]?.id}/rooms` },
    { name: 'tv', isDone: displayCount > 0, href: '/pair' },
    { name: 'call', isDone: queueStates.some((state) => state.call_sequence > 0), href: '/queue' },
  ];
}

function StepRow({ step, stepNumber, isNext }: { step: SetupStep; stepNumber: number; isNext: boolean }) {
  const { t } = useLocale();
  const title = t(`management.setup.${step.name}.title`);
  return (
    <View style={styles.step}>
      <View style={[styles.marker, isNext && styles.nextMarker, step.isDone && styles.doneMarker]}>
        {step.isDone ? (
          <Icon name="checkmark" size={18} color="accentForeground" />
        ) : (
          <AppText
            variant="caption"
            weight="extrabold"
            color={isNext ? 'accent' : 'textSecondary'}
            maxFontSizeMultiplier={1.2}
          >
            {stepNumber}
          </AppText>
        )}
      </View>
      <View style={styles.stepTexts}>
        <AppText
          aria-label={step.isDone ? t('management.setup.doneStep', { step: title }) : undefined}
          weight={isNext ? 'semibold' : 'regular'}
          color={isNext ? 'textPrimary' : 'textSecondary'}
        >
          {title}
        </AppText>
        {isNext && <AppText variant="caption">{t(`management.setup.${step.name}.description`)}</AppText>}
      </View>
    </View>
  );
}

/** Leads to the first step that is not done, and renders nothing once all are. */
export function SetupChecklist(props: SetupChecklistProps) {
  const { t } = useLocale();
  const router = useRouter();
  const steps = listSetupSteps(props);
  const nextStep = steps.find((step) => !step.isDone);
  if (!nextStep) return null;

  const doneCount = steps.filter((step) => step.isDone).length;
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="label" color="accent">
          {t('management.setup.title')}
        </AppText>
        <AppText variant="caption">{t('management.setup.progress', { done: doneCount, total: steps.length })}</AppText>
      </View>
      {steps.map((step, index) => (
        <StepRow key={step.name} step={step} stepNumber={index + 1} isNext={step === nextStep} />
      ))}
      <Button label={t(`management.setup.${nextStep.name}.action`)} onPress={() => router.navigate(nextStep.href)} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.surfaceRaised },
  header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
  step: { flexDirection: 'row', gap: spacing.md },
  stepTexts: { flex: 1, gap: spacing.xs, paddingTop: 2 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  nextMarker: { borderColor: colors.accent },
  doneMarker: { borderColor: colors.success, backgroundColor: colors.success },
});
