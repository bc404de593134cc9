import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { usePhotoSource } from '../../components/photo/usePhotoSource';
import { createThemedStyles } from '../../theme/createThemedStyles';
import type { StoredPhoto } from '../../types/photo';

const SIZE = 64;

export function PlanThumbnail({ photo }: { photo: StoredPhoto }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const source = usePhotoSource(photo);
  const [missingPath, setMissingPath] = useState<string | null>(null);
  return (
    <View style={styles.thumbnail}>
      {missingPath === photo.path ? (
        <View role="img" aria-label={t('plans.photo.missing')}>
          <Icon name="image" size={22} color="textSecondary" />
        </View>
      ) : (
        <Image
          source={source}
          resizeMethod="resize"
          accessibilityIgnoresInvertColors
          onError={() => setMissingPath(photo.path)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  thumbnail: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 10,
    backgroundColor: colors.border,
  },
}));
