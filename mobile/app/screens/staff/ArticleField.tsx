// An article's text, with its pictures and a preview.
import { cleanText } from '@agenda/contract';
import { type ReactElement, useRef, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePhotoUpload } from '@app/hooks/useUploads';
import { Button } from '@components/Button';
import { FieldError } from '@components/fields/FieldFrame';
import { Sheet } from '@components/Sheet';
import { layout } from '@styles/theme';

import { FormText } from '../common/Form';
import { ArticleBody } from '../news/ArticleBody';

export function ArticleField(): ReactElement {
  const { t } = useTranslation();
  const { getValues, setValue } = useFormContext<{ body: string }>();
  const [preview, setPreview] = useState<string>();
  const cursor = useRef(Infinity);
  const upload = usePhotoUpload((id) => {
    // After the line that the cursor is in, as a paragraph of its own.
    const body = `${getValues('body')}\n`;
    const at = body.indexOf('\n', Math.min(cursor.current, body.length - 1));
    const parts = [
      body.slice(0, at).trimEnd(),
      `![${t('staff.news.imageAlt')}](/files/${id})`,
      body.slice(at).trim(),
    ];
    setValue('body', parts.filter(Boolean).join('\n\n'), { shouldDirty: true });
  });
  const closePreview = (): void => setPreview(undefined);
  return (
    <View style={layout.tight}>
      <FormText
        name='body'
        label={t('staff.news.body')}
        hint={t('staff.news.bodyHint')}
        multiline
        numberOfLines={14}
        onSelectionChange={({ nativeEvent }) =>
          (cursor.current = nativeEvent.selection.end)
        }
      />
      <FieldError error={upload.refusal} />
      <View style={layout.wrap}>
        <Button
          kind='plain'
          icon='image-outline'
          label={t('staff.news.insertImage')}
          busy={upload.busy}
          onPress={() => upload.choose('gallery')}
        />
        <Button
          kind='plain'
          icon='eye-outline'
          label={t('staff.news.preview')}
          onPress={() => setPreview(cleanText(getValues('body')))}
        />
      </View>
      {preview !== undefined && (
        <Sheet
          title={t('staff.news.preview')}
          onDismiss={closePreview}
          actions={
            <Button
              kind='plain'
              label={t('common.back')}
              onPress={closePreview}
            />
          }
        >
          <ArticleBody markdown={preview} />
        </Sheet>
      )}
    </View>
  );
}
