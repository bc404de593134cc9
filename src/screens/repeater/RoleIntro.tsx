import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';

interface RoleIntroProps {
  icon: IconName;
  title: string;
  description: string;
}

export function RoleIntro({
  icon,
  title,
  description,
}: RoleIntroProps): ReactElement {
  return (
    <View style={styles.intro}>
      <IconCircle icon={icon} />
      <View style={styles.texts}>
        <AppText role="heading" variant="subheader">
          {title}
        </AppText>
        <AppText color="textSecondary">{description}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { flexDirection: 'row', gap: 12, padding: 8 },
  texts: { flex: 1, gap: 2 },
});
