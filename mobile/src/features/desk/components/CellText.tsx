import type { ReactElement, ReactNode } from 'react';
import { AppText } from '../../../shared/components';

interface CellTextProps {
  /** For the cell that names its row. */
  strong?: boolean;
  children: ReactNode;
}

export function CellText({ strong, children }: CellTextProps): ReactElement {
  return <AppText variant={strong ? 'label' : 'caption'}>{children}</AppText>;
}
