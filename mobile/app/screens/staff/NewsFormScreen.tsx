import { newsContent } from '@agenda/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordForm } from '@app/hooks/useRecordForm';
import type { ScreenProps } from '@app/navigation/routes';
import { deleteNews, saveNews } from '@app/services/news';

import { DeleteButton } from '../common/DeleteButton';
import { FormCheck, FormPage, FormText } from '../common/Form';
import { PhotoField } from '../common/PhotoField';

import { ArticleField } from './ArticleField';

export function NewsFormScreen({
  route,
}: ScreenProps<'NewsForm'>): ReactElement {
  const { t } = useTranslation();
  const { item } = route.params;
  const form = useRecordForm({
    schema: newsContent,
    record: item,
    valuesOf: (saved) => ({
      title: saved?.title ?? '',
      category: saved?.category ?? '',
      body: saved?.body ?? '',
      coverFileId: saved?.coverFileId ?? null,
      published: saved?.published ?? false,
    }),
    save: ({ record, fields, key }) => saveNews(record?.id, fields, key),
    done: t('staff.news.saved'),
  });
  return (
    <FormPage form={form}>
      <FormText name='title' label={t('form.title')} />
      <FormText name='category' label={t('staff.news.category')} />
      <PhotoField name='coverFileId' label={t('staff.news.cover')} />
      <ArticleField />
      <FormCheck name='published' label={t('staff.news.published')} />
      {item ? (
        <DeleteButton
          label={t('staff.news.delete')}
          remove={() => deleteNews(item.id)}
          close={form.close}
        />
      ) : null}
    </FormPage>
  );
}
