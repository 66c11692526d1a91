import type { ComponentProps, ReactElement } from 'react';

import { useAssociation } from '@app/stores/association';
import { Copy } from '@components/Copy';

export function AssociationName(
  look: ComponentProps<typeof Copy>
): ReactElement | null {
  const { name } = useAssociation();
  return name ? <Copy {...look}>{name}</Copy> : null;
}
