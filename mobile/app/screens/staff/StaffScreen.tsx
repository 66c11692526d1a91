import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRemote } from '@app/hooks/useRemote';
import { goTo } from '@app/navigation/routes';
import { serviceHealth, staffSummary } from '@app/services/queue';
import { Callout } from '@components/Callout';
import { Heading } from '@components/Details';
import { Page } from '@components/Page';
import { LinkRow, Panel } from '@components/Panel';
import { Tag } from '@components/Tag';
import { countOf } from '@localization/phrases';

const AREAS = [
  ['Queue', 'file-tray-full-outline'],
  ['StaffEvents', 'people-outline'],
  ['StaffStays', 'bed-outline'],
  ['StaffNews', 'newspaper-outline'],
  ['StaffTickets', 'chatbubbles-outline'],
] as const;

export function StaffScreen(): ReactElement {
  const { t } = useTranslation();
  const mail = useRemote(serviceHealth).data?.mail;
  const summary = useRemote(staffSummary).data;
  const waiting: Record<string, number | undefined> = {
    Queue: summary?.waitingRequests,
    StaffTickets: summary?.openTickets,
  };
  return (
    <Page>
      <Heading title={t('staff.title')} />
      {mail?.paused && (
        <Callout
          tone='warning'
          title={t('staff.mail.title')}
          text={t('staff.mail.waiting', countOf(mail.size))}
        />
      )}
      <Panel>
        {AREAS.map(([screen, icon]) => (
          <LinkRow
            key={screen}
            icon={icon}
            label={t(`screens.${screen}`)}
            hint={t(`staff.areas.${screen}`)}
            aside={
              waiting[screen] ? (
                <Tag
                  tone='warning'
                  label={t('staff.waiting', countOf(waiting[screen]))}
                />
              ) : null
            }
            onPress={() => goTo(screen)}
          />
        ))}
      </Panel>
    </Page>
  );
}
