import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAction } from '@app/hooks/useAction';
import { appOpener } from '@app/services/device/links';
import type { SignInPage } from '@app/services/signIn';
import { signIn, useSession } from '@app/stores/session';
import { Button } from '@components/Button';
import { Callout } from '@components/Callout';
import { Copy } from '@components/Copy';
import { PlenaryMark } from '@components/PlenaryMark';
import { layout, themed } from '@styles/theme';
import { fixed, radius, RAISED_SHADOW, space } from '@styles/tokens';

import { AssociationName } from '../common/AssociationName';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { ending } = useSession();
  const action = useAction();
  const enter = (page: SignInPage): Promise<boolean> =>
    action.run({ perform: () => signIn(page) });
  const openApp = appOpener();
  const problem = action.refusal ?? (ending && t(`welcome.${ending}`));
  return (
    <LinearGradient
      colors={[fixed.night, fixed.wine, fixed.crimsonDark]}
      end={{ x: 0.8, y: 1 }}
      style={styles.backdrop}
    >
      <StatusBar style='light' />
      <View style={styles.artwork}>
        <PlenaryMark width={760} opacity={0.06} />
      </View>
      <ScrollView
        contentContainerStyle={[
          styles.content,
          { paddingTop: top + space.xl, paddingBottom: bottom + space.xl },
        ]}
      >
        <View style={[layout.centred, layout.loose, styles.brand]}>
          <PlenaryMark width={150} />
          <Copy
            kind='wordmark'
            ink='white'
            role='heading'
            maxFontSizeMultiplier={1.3}
            style={layout.centredText}
          >
            {t('common.appName')}
          </Copy>
          <AssociationName
            kind='strong'
            ink='white'
            style={layout.centredText}
          />
          <Copy ink='white' style={layout.centredText}>
            {t('welcome.tagline')}
          </Copy>
        </View>
        <View style={styles.card}>
          {problem ? <Callout tone='brand' text={problem} /> : null}
          <Copy ink='secondary' style={layout.centredText}>
            {t('welcome.invitation')}
          </Copy>
          <Button
            label={t('welcome.signIn')}
            busy={action.busy}
            onPress={() => enter('sign-in')}
          />
          {openApp && (
            <Button
              kind='plain'
              label={t('welcome.openApp')}
              onPress={openApp}
            />
          )}
        </View>
        <Button
          kind='onArtwork'
          label={t('welcome.signUp')}
          onPress={() => enter('sign-up')}
        />
      </ScrollView>
    </LinearGradient>
  );
}

const useStyles = themed((palette) => ({
  backdrop: { flex: 1, overflow: 'hidden' },
  artwork: { position: 'absolute', alignSelf: 'center', bottom: 0 },
  content: { flexGrow: 1, gap: space.lg, paddingHorizontal: space.lg },
  brand: { flexGrow: 1 },
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.pill,
    backgroundColor: palette.card,
    boxShadow: RAISED_SHADOW,
  },
}));
