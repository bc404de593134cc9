import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { PillButton } from '../components/PillButton';
import type { ColorRole } from '../theme/colors';
import { Page } from './Page';

interface MessagePageProps {
  title: string;
  message: string;
  icon?: IconName;
  color?: ColorRole;
  onDismiss?(): void;
}

export function MessagePage({
  title,
  message,
  icon,
  color = 'accent',
  onDismiss,
}: MessagePageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Page style={styles.page}>
      {icon && <Icon name={icon} size={22} color={color} />}
      <AppText
        role="heading"
        variant="label"
        color={icon ? 'text' : color}
        isCentered
      >
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary" isCentered>
        {message}
      </AppText>
      {onDismiss && (
        <PillButton
          label={t('watch.ok')}
          size="small"
          variant="secondary"
          onPress={onDismiss}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { gap: 4, paddingHorizontal: 18, paddingTop: 22, paddingBottom: 14 },
});
