import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SimBadge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { describeReason } from '../../core/proofTests/proofTexts';
import { VERDICTS } from '../../core/proofTests/verdict';
import { useSetting } from '../../hooks/useSetting';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import type { FinishedProofTest } from '../../types/proofTest';
import { VERDICT_APPEARANCES } from './verdictAppearance';

export function VerdictCard({
  test,
}: {
  test: FinishedProofTest;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const unit = useSetting('unit');
  const verdict = VERDICTS[test.reason];
  const { icon, color, tint } = VERDICT_APPEARANCES[verdict];
  return (
    <View style={[styles.card, { backgroundColor: colors[tint] }]}>
      <View style={styles.titleLine}>
        <Icon name={icon} size={28} color={color} />
        <AppText role="heading" variant="title" color={color}>
          {t(`proofTests.verdict.${verdict}`)}
        </AppText>
        {test.device.transport === 'sim' && <SimBadge />}
      </View>
      <AppText>{describeReason(test, unit)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: SPACING.gutter, borderRadius: RADIUS.card },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
  },
});
