import type { Notice } from '@agenda/contract';
import type { ReactElement } from 'react';

import { Copy } from '@components/Copy';

/** A notice's words, the same for members and in the staff's preview. */
export function NoticeText({
  title,
  body,
  readAt,
}: Pick<Notice, 'title' | 'body' | 'readAt'>): ReactElement {
  return (
    <>
      <Copy kind={readAt ? 'body' : 'strong'}>{title}</Copy>
      <Copy kind='meta' ink='secondary'>
        {body}
      </Copy>
    </>
  );
}
