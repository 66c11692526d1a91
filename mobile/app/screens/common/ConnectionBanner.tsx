import { formatInstant } from '@agenda/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Remote } from '@app/hooks/useRemote';
import { useCache } from '@app/stores/cache';
import { useConnection } from '@app/stores/connection';
import { refreshVisible } from '@app/stores/freshness';
import { IconButton } from '@components/Button';
import { Copy } from '@components/Copy';
import { Icon } from '@components/Icon';
import { withZone } from '@localization/phrases';
import { layout, themed } from '@styles/theme';
import { space } from '@styles/tokens';

/** Warns that the screen may be out of date, and says since when. */
export function ConnectionBanner({
  remote,
}: {
  remote: Remote<unknown>;
}): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { connected } = useConnection();
  const checkedAt = useCache((state) => state.checkedAt[remote.path]);
  const problem = connected ? remote.failure?.message : t('common.offline');
  if (!problem || remote.data === undefined) {
    return null;
  }
  return (
    <View role='status' style={styles.banner}>
      <Icon name='cloud-offline-outline' ink='warning' />
      <View style={layout.fill}>
        <Copy kind='label' ink='warning'>
          {problem}
        </Copy>
        {checkedAt ? (
          <Copy kind='meta'>
            {withZone(
              t('common.updatedAt', { time: formatInstant(checkedAt) })
            )}
          </Copy>
        ) : null}
      </View>
      <IconButton
        icon='refresh'
        ink='warning'
        label={t('common.retry')}
        onPress={refreshVisible}
      />
    </View>
  );
}

const useStyles = themed((palette) => ({
  banner: {
    ...layout.row,
    paddingVertical: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    backgroundColor: palette.tints.warning,
  },
}));
