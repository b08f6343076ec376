import type { ReactNode } from 'react';

import HeaderBar from './HeaderBar';
import Wordmark from './Wordmark';

export default function BrandHeader({ actions }: { actions?: ReactNode }) {
  return (
    <HeaderBar actions={actions}>
      <Wordmark />
    </HeaderBar>
  );
}
