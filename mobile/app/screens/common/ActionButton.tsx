import type { ReactElement } from 'react';

import { confirmOrDecline, toastDone, useAction } from '@app/hooks/useAction';
import { Button, type ButtonProps } from '@components/Button';
import { Callout } from '@components/Callout';
import type { Question } from '@components/Dialog';

interface ActionButtonProps<Result> extends Omit<
  ButtonProps,
  'onPress' | 'busy'
> {
  perform(key: string): Promise<Result>;
  /** Asked first. */
  question?: Question;
  /** The toast on success. */
  done?: string | ((result: Result) => string);
  onDone?(): void;
}

/** A button that writes, with a refusal shown just above it. */
export function ActionButton<Result>(
  props: ActionButtonProps<Result>
): ReactElement {
  const { perform, question, done, onDone, ...button } = props;
  const action = useAction();
  const press = (): Promise<boolean> =>
    action.run({
      async perform(key) {
        if (question) {
          await confirmOrDecline(question);
        }
        return perform(key);
      },
      onDone(result) {
        if (done) {
          toastDone(typeof done === 'string' ? done : done(result));
        }
        onDone?.();
      },
    });
  return (
    <>
      {action.refusal && !props.obstacle ? (
        <Callout tone='brand' text={action.refusal} />
      ) : null}
      <Button {...button} busy={action.busy} onPress={press} />
    </>
  );
}
