import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePhoto } from '@app/hooks/usePhoto';
import { usePhotoUpload } from '@app/hooks/useUploads';
import { Button } from '@components/Button';
import { FieldFrame } from '@components/fields/FieldFrame';
import { Picture } from '@components/PhotoCard';
import { layout } from '@styles/theme';

import { useBinding } from './Form';

interface PhotoFieldProps {
  name: string;
  label: string;
  preview?(uri: string | undefined): ReactNode;
}

export function PhotoField({
  name,
  label,
  preview = (uri) => uri && <Picture uri={uri} />,
}: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const [{ value, onChange, error }] = useBinding<string | null>(name);
  const upload = usePhotoUpload(onChange);
  return (
    <FieldFrame label={label} error={upload.refusal ?? error}>
      {preview(usePhoto(value))}
      <View style={layout.wrap}>
        {(['camera', 'gallery'] as const).map((origin) => (
          <Button
            key={origin}
            kind='plain'
            icon={origin === 'camera' ? 'camera-outline' : 'images-outline'}
            label={t(`photo.${origin}`)}
            busy={upload.busy}
            onPress={() => upload.choose(origin)}
          />
        ))}
        {value ? (
          <Button
            kind='plain'
            icon='trash-outline'
            label={t('photo.remove')}
            onPress={() => onChange(null)}
          />
        ) : null}
      </View>
    </FieldFrame>
  );
}
