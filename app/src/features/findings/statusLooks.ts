import type {VerdictStatus} from '@audit/core';
import type {IconName} from '@/components/Icon';
import type {Tone} from '@/components/tones';

export const STATUS_LOOKS: Record<VerdictStatus, {tone: Tone; icon: IconName}> = {
  blocked: {tone: 'red', icon: 'warning'},
  poor: {tone: 'red', icon: 'warning'},
  unchecked: {tone: 'grey', icon: 'minus'},
  limited: {tone: 'amber', icon: 'info'},
  good: {tone: 'green', icon: 'done'},
};
