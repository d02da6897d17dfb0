import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { createStyles } from './ProgressSteps.styles';

const STEPS = ['queued', 'generating', 'sending'];
const STEP_TONES = {
  done: 'low',
  active: 'brand',
  failed: 'high',
  waiting: 'neutral',
};
const STEP_STATES = {
  queued: ['active', 'waiting', 'waiting'],
  generating: ['done', 'active', 'waiting'],
  failed: ['done', 'failed', 'waiting'],
  ready: ['done', 'done', 'active'],
  emailed: ['done', 'done', 'done'],
};

function StepMarker({ state, number }) {
  const styles = useStyles(createStyles);
  const { fill, text } = useTheme().tones[STEP_TONES[state]];
  return (
    <View style={[styles.marker, { backgroundColor: fill }]}>
      {state === 'done' && <Check size={17} strokeWidth={2.5} color={text} />}
      {state === 'failed' && <X size={17} strokeWidth={2.5} color={text} />}
      {state === 'active' && <ActivityIndicator size="small" color={text} />}
      {state === 'waiting' && (
        <AppText variant="label" color="textSecondary">
          {number}
        </AppText>
      )}
    </View>
  );
}

export function ProgressSteps({ report }) {
  const { t } = useTranslation('reports');
  const styles = useStyles(createStyles);
  return (
    <View aria-live="polite">
      {STEPS.map((step, index) => {
        const state = STEP_STATES[report.state][index];
        const title = t(`progress.steps.${step}.title`);
        const isLast = index === STEPS.length - 1;
        return (
          <View
            key={step}
            accessible
            accessibilityLabel={`${title}, ${t(`progress.stepStates.${state}`)}`}
            style={styles.step}
          >
            <View style={styles.rail}>
              <StepMarker state={state} number={index + 1} />
              {!isLast && (
                <View
                  style={[
                    styles.connector,
                    state === 'done' && styles.doneConnector,
                  ]}
                />
              )}
            </View>
            <View style={[styles.texts, !isLast && styles.spacedTexts]}>
              <AppText
                variant="bodyStrong"
                color={state === 'waiting' ? 'textSecondary' : 'textPrimary'}
              >
                {title}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {t(`progress.steps.${step}.description`, {
                  email: report.emailTo,
                })}
              </AppText>
            </View>
          </View>
        );
      })}
    </View>
  );
}
