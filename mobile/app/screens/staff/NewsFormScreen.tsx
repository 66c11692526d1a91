import { newsContent } from '@agenda/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordForm } from '@app/hooks/useSavingForm';
import type { ScreenProps } from '@app/navigation/routes';
import { deleteNews, saveNews } from '@app/services/news';

import { DeleteButton } from '../common/DeleteButton';
import { FormCheck, FormPage, FormText } from '../common/Form';
import { PhotoField } from '../common/PhotoField';

export function NewsFormScreen({
  route,
}: ScreenProps<'NewsForm'>): ReactElement {
  const { t } = useTranslation();
  const {
    id,
    title = '',
    category = '',
    body = '',
    coverFileId = null,
    published = false,
  } = route.params.item ?? {};
  const form = useRecordForm({
    id,
    schema: newsContent,
    initial: { title, category, body, coverFileId, published },
    save: saveNews,
    done: t('staff.news.saved'),
  });
  return (
    <FormPage form={form}>
      <FormText name='title' label={t('form.title')} />
      <FormText name='category' label={t('staff.news.category')} />
      <PhotoField name='coverFileId' label={t('staff.news.cover')} />
      <FormText
        name='body'
        label={t('staff.news.body')}
        hint={t('staff.news.bodyHint')}
        multiline
        numberOfLines={14}
      />
      <FormCheck name='published' label={t('staff.news.published')} />
      {id ? (
        <DeleteButton
          label={t('staff.news.delete')}
          remove={() => deleteNews(id)}
          leave={form.leave}
        />
      ) : null}
    </FormPage>
  );
}
