import {
  CONSENT_REQUIRED,
  formatPhone,
  type Profile,
  profileInput,
  ROLES,
} from '@agenda/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { useRecordForm } from '@app/hooks/useRecordForm';
import { useCached } from '@app/hooks/useRemote';
import { goTo } from '@app/navigation/routes';
import {
  editProfile,
  myProfile,
  openPrivacyNotice,
  saveProfile,
} from '@app/services/account';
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

const valuesOf = (profile?: Profile): z.input<typeof schema> => ({
  name: profile?.name ?? '',
  role: profile?.role ?? '',
  state: profile?.state ?? '',
  office: profile?.office ?? '',
  phone: formatPhone(profile?.phone ?? ''),
  photoFileId: profile?.photoFileId ?? null,
  consent: Boolean(profile?.consentAt),
});

/** Completes a new profile, with consent, or edits a complete one. */
export function ProfileFormScreen(): ReactElement {
  const { t } = useTranslation();

  const profile = useCached(myProfile);
  const consented = Boolean(profile?.consentAt);
  const form = useRecordForm({
    schema,
    record: profile,
    valuesOf,
    save: ({ fields, input }) =>
      consented ? editProfile(fields) : saveProfile(input),
    // A completed profile changes the screens by itself.
    ...(consented
      ? { done: t('profile.saved') }
      : { onSaved: () => undefined }),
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
