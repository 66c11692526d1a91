// A dialog's field for staff's reason. What was typed outlasts a failed send.
import { staffMessage } from '@agenda/contract';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@components/fields/TextField';

export interface Reason {
  field(): ReactElement;
  text(): string;
}

function ReasonField(props: {
  initial: string;
  onChange(text: string): void;
}): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(props.initial);
  return (
    <TextField
      multiline
      label={t('staff.events.reason')}
      error={staffMessage.safeParse(text).error?.issues[0]?.message}
      value={text}
      onChange={(typed) => {
        setText(typed);
        props.onChange(typed);
      }}
    />
  );
}

export function useReason(): Reason {
  const typed = useRef('');
  return {
    field: () => (
      <ReasonField
        initial={typed.current}
        onChange={(text) => (typed.current = text)}
      />
    ),
    text: () => typed.current,
  };
}
