import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAction } from '@app/hooks/useAction';
import { usePhoto } from '@app/hooks/usePhoto';
import { type PhotoOrigin, pickAndUpload } from '@app/services/photos';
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
  const upload = useAction();
  const choose = (origin: PhotoOrigin): Promise<void> =>
    upload.run({
      perform: () => pickAndUpload(origin),
      onDone: (file) => file && onChange(file.id),
    });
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
            onPress={() => choose(origin)}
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
