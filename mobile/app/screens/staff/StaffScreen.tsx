import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { goTo } from '@app/navigation/routes';
import { Heading } from '@components/Details';
import { Page } from '@components/Page';
import { LinkRow, Panel } from '@components/Panel';

const AREAS = [
  ['Queue', 'file-tray-full-outline'],
  ['StaffEvents', 'people-outline'],
  ['StaffStays', 'bed-outline'],
  ['StaffNews', 'newspaper-outline'],
  ['StaffTickets', 'chatbubbles-outline'],
] as const;

export function StaffScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page>
      <Heading title={t('staff.title')} />
      <Panel>
        {AREAS.map(([screen, icon]) => (
          <LinkRow
            key={screen}
            icon={icon}
            label={t(`screens.${screen}`)}
            hint={t(`staff.areas.${screen}`)}
            onPress={() => goTo(screen)}
          />
        ))}
      </Panel>
    </Page>
  );
}
