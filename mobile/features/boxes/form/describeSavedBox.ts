import type { BoxFields } from '@boxturtle/domain';
import type { IconName } from '../../../shared/ui';

export function describeSavedBox({ number, items }: BoxFields): {
  message: string;
  icon: IconName;
} {
  return items.length === 0
    ? { message: `Box ${number} saved with no items listed`, icon: 'alert-circle' }
    : { message: `Box ${number} saved`, icon: 'check' };
}
