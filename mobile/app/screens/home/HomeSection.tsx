import type { ComponentType, ReactElement } from 'react';

import type { Remote } from '@app/hooks/useRemote';
import { Button, type ButtonProps } from '@components/Button';
import { Section } from '@components/Details';
import type { IconName } from '@components/Icon';
import { Panel } from '@components/Panel';
import { EmptyState } from '@components/States';

import { Awaiting } from '../common/RemoteViews';

interface HomeSectionProps<Item> {
  icon: IconName;
  title: string;
  remote: Remote<Item[]>;
  pick(items: Item[]): Item[];
  Row: ComponentType<{ item: Item }>;
  empty: string;
  link: Pick<ButtonProps, 'label' | 'onPress'>;
}

export function HomeSection<Item extends { id: string }>(
  props: HomeSectionProps<Item>
): ReactElement {
  const { icon, remote, Row } = props;
  const items = remote.data && props.pick(remote.data);
  const link = <Button kind='plain' {...props.link} />;
  return (
    <Section icon={icon} title={props.title}>
      {items?.map((item) => (
        <Row key={item.id} item={item} />
      ))}
      {items?.length ? (
        link
      ) : (
        <Panel>
          {items ? (
            <EmptyState small icon={icon} title={props.empty}>
              {link}
            </EmptyState>
          ) : (
            <Awaiting small remote={remote} />
          )}
        </Panel>
      )}
    </Section>
  );
}
