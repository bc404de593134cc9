import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { usePhotoSource } from '../../components/photo/usePhotoSource';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS } from '../../theme/metrics';
import type { StoredPhoto } from '../../types/photo';

export function ItemPhoto({ photo }: { photo: StoredPhoto }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Image
      accessible
      role="img"
      aria-label={t('proofTests.setup.photo')}
      source={usePhotoSource(photo)}
      resizeMode="contain"
      resizeMethod="resize"
      style={styles.photo}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  photo: {
    height: 200,
    borderRadius: RADIUS.row,
    backgroundColor: colors.elevated,
  },
}));
