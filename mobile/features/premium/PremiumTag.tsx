import type { ReactElement } from 'react';
import { Tag } from '../../shared/ui';

export function PremiumTag(): ReactElement {
  return <Tag label="Premium" icon="lock" tint="orange" />;
}
