// The words that members get for one save, before it and after.
import type { CombinedNotices, NoticePreview } from '@agenda/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@components/Callout';
import { Card } from '@components/Card';
import { Copy } from '@components/Copy';
import { Icon } from '@components/Icon';
import { countOf } from '@localization/phrases';

import { NoticeText } from '../inbox/NoticeText';

type Wording = NonNullable<NoticePreview['notice']>;

/** Those whose combined text is too rare to be listed. */
const othersIn = ({ recipients, texts }: CombinedNotices): number =>
  texts.reduce((rest, text) => rest - text.recipients, recipients);

function PreviewCard(props: {
  lead: string;
  notice: Wording;
  sound: 'sounds' | 'silent' | 'soundsIfNew' | 'soundsForTravellers';
}): ReactElement {
  const { t } = useTranslation();
  const { lead, notice, sound } = props;
  const icon =
    sound === 'silent' ? 'notifications-off-outline' : 'notifications';
  return (
    <>
      <Copy>{lead}</Copy>
      <Card lead={<Icon name={icon} />}>
        <NoticeText {...notice} />
      </Card>
      <Copy kind='meta' ink='hint'>
        {t(`staff.preview.${sound}`)}
      </Copy>
    </>
  );
}

export function PreviewTexts({
  notice,
  recipients,
  travellers,
  combined = { recipients: 0, texts: [] },
}: NoticePreview): ReactElement {
  const { t } = useTranslation();
  const reach = travellers && (
    <Callout
      tone={travellers.untold ? 'warning' : 'info'}
      title={t('staff.preview.told', countOf(travellers.told))}
      text={
        travellers.untold
          ? t('staff.preview.untold', countOf(travellers.untold))
          : undefined
      }
    />
  );
  if (!notice || !recipients) {
    return reach ?? <Copy ink='secondary'>{t('staff.preview.none')}</Copy>;
  }
  const sounds = travellers ? 'soundsForTravellers' : 'sounds';
  const plain = recipients - combined.recipients;
  const others = othersIn(combined);
  // A device that rang for the earlier edit does not ring for it again.
  const ifImportant = notice.important ? sounds : 'soundsIfNew';
  return (
    <>
      {reach}
      {plain > 0 && (
        <PreviewCard
          lead={t('staff.preview.reach', countOf(plain))}
          notice={notice}
          sound={notice.important ? sounds : 'silent'}
        />
      )}
      {combined.texts.map((text, index) => (
        <PreviewCard
          key={index}
          lead={t('staff.preview.combined', countOf(text.recipients))}
          notice={{ ...notice, ...text }}
          sound={text.important ? ifImportant : 'silent'}
        />
      ))}
      {others > 0 && <Copy>{t('staff.preview.others', countOf(others))}</Copy>}
    </>
  );
}

export function CombinedTexts({
  combined,
}: {
  combined: CombinedNotices;
}): ReactElement {
  const { t } = useTranslation();
  const others = othersIn(combined);
  return (
    <>
      {combined.texts.map(({ body, recipients }, index) => (
        <Callout
          key={index}
          tone='info'
          icon='git-merge-outline'
          title={t('staff.report.combined', countOf(recipients))}
          text={body}
        />
      ))}
      {others > 0 && (
        <Copy kind='meta' ink='secondary'>
          {t('staff.report.others', countOf(others))}
        </Copy>
      )}
    </>
  );
}
