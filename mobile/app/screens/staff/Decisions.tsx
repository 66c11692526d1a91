// What staff can do about one request, or what became of it.
import { type Decision, type QueueRequest } from '@agenda/contract';
import { createContext, type ReactElement, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  confirmOrDecline,
  toastRefusal,
  useAction,
} from '@app/hooks/useAction';
import { canBeWithdrawn, decide } from '@app/services/queue';
import { Button } from '@components/Button';
import { Copy } from '@components/Copy';
import { layout, usePalette } from '@styles/theme';
import { CONTROL_HEIGHT, radius } from '@styles/tokens';

import { StatusTag } from '../common/StatusTag';

import type { Placed } from './keepPlaces';
import { useReason } from './useReason';

const TONES = {
  approve: 'success',
  decline: 'brand',
  cancel: 'neutral',
  ended: 'neutral',
  gone: 'neutral',
} as const;

/** What has been decided on this screen, by request id. */
export const Decided = createContext<{
  taken: Record<string, Decision | undefined>;
  note(id: string, decision: Decision): void;
}>({ taken: {}, note: () => undefined });

/** As tall as the buttons that it replaces, so nothing slides under a finger. */
function Outcome({ name }: { name: keyof typeof TONES }): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = usePalette().tints[TONES[name]];
  return (
    <View role='status' style={[styles.outcome, { backgroundColor }]}>
      <Copy kind='strong' ink={TONES[name]}>
        {t(`staff.queue.outcomes.${name}`)}
      </Copy>
    </View>
  );
}

export function Decisions({
  item,
}: {
  item: Placed<QueueRequest>;
}): ReactElement | null {
  const { t } = useTranslation();
  const { taken, note } = useContext(Decided);
  const action = useAction();
  const reason = useReason();

  async function perform(decision: Decision): Promise<void> {
    if (decision !== 'approve' || item.caution) {
      await confirmOrDecline({
        title: t(`staff.queue.${decision}.title`),
        text:
          decision === 'approve'
            ? item.caution
            : t(`staff.queue.${decision}.text`),
        content: decision !== 'approve' && reason.field(),
        confirmLabel: t(`staff.queue.${decision}.yes`),
      });
    }
    await decide(
      item,
      decision,
      decision === 'approve' ? undefined : reason.text()
    );
    note(item.id, decision);
  }
  const button = (decision: Decision): ReactElement => (
    <Button
      grow
      kind={decision === 'approve' ? 'primary' : 'outline'}
      label={t(`staff.queue.${decision}.label`)}
      busy={action.busy}
      onPress={() =>
        action.run({
          perform: () => perform(decision),
          onRefused: toastRefusal,
        })
      }
    />
  );

  const bookingEnded =
    (taken[item.reservationId ?? ''] ?? 'approve') !== 'approve';
  const outcome = bookingEnded
    ? 'ended'
    : (taken[item.id] ?? (item.gone && 'gone'));
  if (outcome) {
    return <Outcome name={outcome} />;
  }
  if (item.status === 'pending' && !item.ended) {
    return (
      <View style={layout.row}>
        {button('decline')}
        {button('approve')}
      </View>
    );
  }
  if (item.reservationId) {
    const status = item.status === 'confirmed' ? 'approved' : item.status;
    return (
      <View style={layout.wrap}>
        <StatusTag status={item.ended ? 'ended' : status} />
      </View>
    );
  }
  return canBeWithdrawn(item) ? (
    <View style={layout.row}>{button('cancel')}</View>
  ) : null;
}

const styles = StyleSheet.create({
  outcome: {
    ...layout.centred,
    minHeight: CONTROL_HEIGHT,
    borderRadius: radius.panel,
  },
});
