import { useIsFocused } from '@react-navigation/native';
import type { StackHeaderProps } from '@react-navigation/stack';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePhoto } from '@app/hooks/usePhoto';
import { useCached } from '@app/hooks/useRemote';
import { myProfile } from '@app/services/account';
import { inbox } from '@app/services/notices';
import { Avatar } from '@components/Avatar';
import { IconButton } from '@components/Button';
import { Copy } from '@components/Copy';
import { HeaderBar } from '@components/HeaderBar';
import { Icon } from '@components/Icon';
import { Touch } from '@components/Touch';
import { layout } from '@styles/theme';
import { fixed, radius, space } from '@styles/tokens';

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
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Copy kind='tag' ink='white' allowFontScaling={false}>
            {count > 99 ? '99+' : count}
          </Copy>
        </View>
      )}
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

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: fixed.crimson,
  },
});
