import { formatPhone } from '@agenda/contract';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePhoto } from '@app/hooks/usePhoto';
import { useRemote } from '@app/hooks/useRemote';
import { goTo } from '@app/navigation/routes';
import { myProfile } from '@app/services/account';
import { signOut } from '@app/stores/session';
import { Avatar } from '@components/Avatar';
import { Button } from '@components/Button';
import { Copy } from '@components/Copy';
import { confirm } from '@components/Dialog';
import { LinkRow, Panel, ValueRow } from '@components/Panel';
import { layout } from '@styles/theme';

import { RemotePage } from '../common/RemoteViews';

const LINKS = [
  ['EditProfile', 'create-outline'],
  ['Reservations', 'receipt-outline'],
  ['NotificationSettings', 'notifications-outline'],
  ['Privacy', 'shield-checkmark-outline'],
  ['Support', 'help-buoy-outline'],
] as const;

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const remote = useRemote(myProfile);
  const photo = usePhoto(remote.data?.photoFileId);
  async function askToSignOut(): Promise<void> {
    const question = {
      title: t('profile.signOutTitle'),
      text: t('profile.signOutText'),
      confirmLabel: t('profile.signOutNow'),
    };
    if (await confirm(question)) {
      await signOut();
    }
  }
  return (
    <RemotePage remote={remote}>
      {(profile) => (
        <>
          <View style={[layout.centred, layout.tight]}>
            <Avatar uri={photo} size={96} />
            <Copy kind='title' style={layout.centredText}>
              {profile.name}
            </Copy>
            <Copy ink='secondary'>{`${t(`profile.roles.${profile.role ?? 'other'}`)} · ${profile.state}`}</Copy>
          </View>
          <Panel>
            <ValueRow label={t('profile.office')} value={profile.office} />
            <ValueRow label={t('profile.email')} value={profile.email} />
            <ValueRow
              label={t('profile.phone')}
              value={formatPhone(profile.phone)}
            />
          </Panel>
          <Panel>
            {LINKS.map(([screen, icon]) => (
              <LinkRow
                key={screen}
                icon={icon}
                label={t(`screens.${screen}`)}
                onPress={() => goTo(screen)}
              />
            ))}
          </Panel>
          <Button
            kind='outline'
            icon='log-out-outline'
            label={t('profile.signOut')}
            onPress={askToSignOut}
          />
          <Copy kind='meta' ink='hint' style={layout.centredText}>
            {t('profile.version', {
              version: Constants.expoConfig?.version ?? '',
            })}
          </Copy>
        </>
      )}
    </RemotePage>
  );
}
