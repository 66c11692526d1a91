import { useIsFocused } from '@react-navigation/native';
import type { StackHeaderProps } from '@react-navigation/stack';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePhoto } from '@app/hooks/usePhoto';
import { useCached } from '@app/hooks/useRemote';
import { myProfile } from '@app/services/account';
import { inbox } from '@app/services/notices';
import { Avatar } from '@components/Avatar';
import { IconButton } from '@components/Button';
import { CountBadge } from '@components/CountBadge';
import { HeaderBar } from '@components/HeaderBar';
import { Icon } from '@components/Icon';
import { Touch } from '@components/Touch';
import { layout } from '@styles/theme';

import { goTo } from './routes';

function Bell(): ReactElement {
  const { t } = useTranslation();
  const count = useCached(inbox)?.unreadCount ?? 0;
  return (
    <Touch
      aria-label={t('inbox.bell', { count })}
      onPress={() => goTo('Inbox')}
      style={layout.centred}
    >
      <Icon
        name={count ? 'notifications' : 'notifications-outline'}
        size={26}
        ink='secondary'
      />
      <CountBadge count={count} />
    </Touch>
  );
}

export function WordmarkHeader(): ReactElement {
  const { t } = useTranslation();
  const photo = usePhoto(useCached(myProfile)?.photoFileId);
  return (
    <HeaderBar
      look='wordmark'
      title={t('common.appName')}
      left={
        <Touch
          aria-label={t('screens.Profile')}
          onPress={() => goTo('Profile')}
          style={layout.centred}
        >
          <Avatar uri={photo} size={32} />
        </Touch>
      }
      right={<Bell />}
    />
  );
}

export function StackHeader(
  props: StackHeaderProps & { gradient?: boolean }
): ReactElement {
  const { t } = useTranslation();
  const { gradient, back, navigation, options } = props;
  const focused = useIsFocused();
  return (
    <>
      {gradient && focused && <StatusBar style='light' />}
      <HeaderBar
        look={gradient ? 'gradient' : 'plain'}
        title={options.title ?? ''}
        left={
          back && (
            <IconButton
              icon='arrow-back'
              ink={gradient ? 'white' : 'accent'}
              label={t('common.back')}
              onPress={navigation.goBack}
            />
          )
        }
      />
    </>
  );
}
