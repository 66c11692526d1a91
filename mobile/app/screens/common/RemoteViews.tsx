// How any screen shows server data: loading, failed, empty, stale or current.
import { deviceIsOnBrasiliaTime } from '@agenda/contract';
import { FlashList } from '@shopify/flash-list';
import {
  type ComponentType,
  memo,
  type ReactElement,
  type ReactNode,
  useMemo,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  RefreshControl,
  type RefreshControlProps,
  StyleSheet,
  View,
} from 'react-native';

import type { Remote, RemoteList } from '@app/hooks/useRemote';
import { refreshVisible } from '@app/stores/freshness';
import { Button } from '@components/Button';
import { Copy } from '@components/Copy';
import { AboveKeyboard, Footer, Page, useBottomInset } from '@components/Page';
import { EmptyState, type EmptyStateProps, Spinner } from '@components/States';
import { layout } from '@styles/theme';
import { fixed, space } from '@styles/tokens';

import { ConnectionBanner } from './ConnectionBanner';

/** Stands in for data that has not come. */
export function Awaiting({
  remote,
  small,
}: {
  remote: Remote<unknown>;
  small?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { failure } = remote;
  return failure ? (
    <EmptyState
      small={small}
      icon={
        failure.isTemporary ? 'cloud-offline-outline' : 'alert-circle-outline'
      }
      title={failure.message}
    >
      <Button kind='plain' label={t('common.retry')} onPress={remote.reload} />
    </EmptyState>
  ) : (
    <Spinner />
  );
}

function usePullToRefresh(): ReactElement<RefreshControlProps> {
  const [pulling, setPulling] = useState(false);
  const pull = (): void => {
    setPulling(true);
    void refreshVisible().finally(() => setPulling(false));
  };
  return (
    <RefreshControl
      refreshing={pulling}
      onRefresh={pull}
      tintColor={fixed.crimson}
      colors={[fixed.crimson]}
    />
  );
}

/** Names the zone once for a screen, where the phone's own clock would mislead. */
function ZoneNote(): ReactElement | null {
  const { t } = useTranslation();
  return deviceIsOnBrasiliaTime() ? null : (
    <Copy kind='meta' ink='hint' style={styles.zone}>
      {t('common.brasiliaTime')}
    </Copy>
  );
}

export function RemotePage<Data>(props: {
  showsTimes?: boolean;
  remote: Remote<Data>;
  footer?(data: Data): ReactNode;
  children(data: Data): ReactNode;
}): ReactElement {
  const { remote } = props;
  const { data } = remote;
  return (
    <View style={layout.fill}>
      <ConnectionBanner remote={remote} />
      {props.showsTimes && <ZoneNote />}
      <Page
        refreshControl={usePullToRefresh()}
        footer={data !== undefined && props.footer?.(data)}
      >
        {data === undefined ? (
          <Awaiting remote={remote} />
        ) : (
          props.children(data)
        )}
      </Page>
    </View>
  );
}

const Gap = (): ReactElement => <View style={styles.gap} />;

export function RemoteRows<Item extends { id: string }>(props: {
  remote: RemoteList<Item>;
  showsTimes?: boolean;
  Row: ComponentType<{ item: Item }>;
  empty: EmptyStateProps;
  /** The rows draw their own rules, and need no gap. */
  compact?: boolean;
  /** Scrolls with the rows. */
  header?: ReactNode;
  footer?: ReactNode;
}): ReactElement {
  const { remote, Row, header, footer } = props;
  const inset = useBottomInset();
  const renderItem = useMemo(() => {
    const StableRow = memo(Row);
    return function drawRow({ item }: { item: Item }) {
      return <StableRow item={item} />;
    };
  }, [Row]);
  return (
    <AboveKeyboard>
      <ConnectionBanner remote={remote} />
      {props.showsTimes && <ZoneNote />}
      <FlashList
        data={remote.data}
        renderItem={renderItem}
        keyExtractor={({ id }) => id}
        onEndReached={remote.loadMore}
        refreshControl={usePullToRefresh()}
        // A new first row should come into view, not slip in above it.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps='handled'
        tabIndex={0}
        contentContainerStyle={{
          padding: space.lg,
          paddingBottom: space.lg + (footer ? 0 : inset),
        }}
        ItemSeparatorComponent={props.compact ? undefined : Gap}
        ListHeaderComponent={
          header ? <View style={styles.header}>{header}</View> : null
        }
        ListEmptyComponent={
          remote.data ? (
            <EmptyState {...props.empty} />
          ) : (
            <Awaiting remote={remote} />
          )
        }
      />
      {footer ? <Footer>{footer}</Footer> : null}
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  zone: { paddingTop: space.xs, textAlign: 'center' },
  gap: { height: space.md },
  header: { gap: space.md, paddingBottom: space.md },
});
