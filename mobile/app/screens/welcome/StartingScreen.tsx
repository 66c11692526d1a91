import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRemote } from '@app/hooks/useRemote';
import { myProfile } from '@app/services/account';
import { restoreSession, useSession } from '@app/stores/session';
import { Button } from '@components/Button';
import { EmptyState, Spinner } from '@components/States';

import { Awaiting } from '../common/RemoteViews';

const AwaitingProfile = (): ReactElement => (
  <Awaiting remote={useRemote(myProfile)} />
);

/** Shows until the app knows who is signed in. */
export function StartingScreen(): ReactElement {
  const { t } = useTranslation();
  const { status } = useSession();
  return (
    <View style={styles.middle}>
      {status === 'starting' && <Spinner />}
      {status === 'signedIn' && <AwaitingProfile />}
      {status === 'unreadable' && (
        <EmptyState icon='lock-closed-outline' title={t('welcome.unreadable')}>
          <Button label={t('common.retry')} onPress={restoreSession} />
        </EmptyState>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { flex: 1, justifyContent: 'center' },
});
