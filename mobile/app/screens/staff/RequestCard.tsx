import type { QueueItem, QueueRequest } from '@agenda/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@components/Card';
import { Copy } from '@components/Copy';
import { positionText } from '@localization/phrases';
import { themed } from '@styles/theme';
import { space } from '@styles/tokens';

import { Decisions } from './Decisions';

function Request({ item }: { item: QueueRequest }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={useStyles().request}>
      <Copy kind='strong'>{`${t(`staff.queue.kinds.${item.kind}`)}: ${item.title}`}</Copy>
      <Copy kind='meta' ink='secondary'>
        {item.details.join('\n')}
      </Copy>
      <Decisions item={item} />
    </View>
  );
}

export function RequestCard({ item }: { item: QueueItem }): ReactElement {
  const { t } = useTranslation();
  const { member, serviceRequests = [] } = item;
  return (
    <Card>
      <Copy kind='section'>{member?.name ?? t('staff.deletedAccount')}</Copy>
      {member && (
        <Copy kind='meta' ink='secondary'>
          {positionText(member)}
        </Copy>
      )}
      {[item, ...serviceRequests].map((request) => (
        <Request key={request.id} item={request} />
      ))}
    </Card>
  );
}

const useStyles = themed((palette) => ({
  request: {
    gap: space.sm,
    marginTop: space.xs,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderColor: palette.rule,
  },
}));
