import {
  CONSENT_REQUIRED,
  formatPhone,
  profileInput,
  ROLES,
} from '@agenda/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { useCached } from '@app/hooks/useRemote';
import { backWith, useSavingForm } from '@app/hooks/useSavingForm';
import { goTo } from '@app/navigation/routes';
import {
  myProfile,
  openPrivacyNotice,
  saveProfile,
} from '@app/services/account';
import { remember } from '@app/stores/cache';
import { signOut } from '@app/stores/session';
import { Avatar } from '@components/Avatar';
import { Button } from '@components/Button';
import { Copy } from '@components/Copy';
import { Panel } from '@components/Panel';

import { FormCheck, FormPage, FormSelect, FormText } from '../common/Form';
import { PhotoField } from '../common/PhotoField';
import { StateField } from '../common/PlaceFields';

const schema = profileInput.extend({
  role: z.string().pipe(profileInput.shape.role),
  consent: z.boolean().pipe(z.literal(true, CONSENT_REQUIRED)),
});

/** Completes a new profile, with consent, or edits a complete one. */
export function ProfileFormScreen(): ReactElement {
  const { t } = useTranslation();

  const profile = useCached(myProfile);
  const consented = Boolean(profile?.consentAt);
  const form = useSavingForm({
    schema,
    initial: {
      name: profile?.name ?? '',
      role: profile?.role ?? '',
      state: profile?.state ?? '',
      office: profile?.office ?? '',
      phone: formatPhone(profile?.phone ?? ''),
      photoFileId: profile?.photoFileId ?? null,
      consent: consented,
    },
    save: saveProfile,
    onSaved(saved) {
      remember(myProfile, saved);
      if (consented) {
        backWith(t('profile.saved'));
      }
    },
  });
  return (
    <FormPage
      form={form}
      submitLabel={consented ? undefined : t('profile.saveAndContinue')}
    >
      {!consented && <Copy ink='secondary'>{t('profile.intro')}</Copy>}
      <PhotoField
        name='photoFileId'
        label={t('profile.photo')}
        preview={(uri) => <Avatar uri={uri} size={88} />}
      />
      <FormText
        name='name'
        label={t('profile.name')}
        autoComplete='name'
        autoCapitalize='words'
      />
      <FormSelect
        name='role'
        label={t('profile.role')}
        options={ROLES.map((value) => ({
          value,
          label: t(`profile.roles.${value}`),
        }))}
      />
      <StateField />
      <FormText name='office' label={t('profile.office')} />
      <FormText
        name='phone'
        label={t('profile.phone')}
        hint={t('profile.phoneHint')}
        inputMode='tel'
        autoComplete='tel'
      />
      {!consented && (
        <>
          <Panel>
            <FormCheck name='consent' label={t('profile.consent')} />
            <Button
              kind='plain'
              label={t('profile.readNotice')}
              onPress={openPrivacyNotice}
            />
          </Panel>
          <Button kind='plain' label={t('profile.signOut')} onPress={signOut} />
          <Button
            kind='plain'
            label={t('screens.DeleteAccount')}
            onPress={() => goTo('DeleteAccount')}
          />
        </>
      )}
    </FormPage>
  );
}
