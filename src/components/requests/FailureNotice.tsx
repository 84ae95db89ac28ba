import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { ActionFailure } from '@/state/outcome';

import { Notice } from '../ui/Notice';

const RETRYABLE_CODES: ActionFailure['code'][] = ['offline', 'timeout', 'unavailable', 'internal'];

type FailureNoticeProps = { failure: ActionFailure; onRetry: () => void };

export function FailureNotice({ failure, onRetry }: FailureNoticeProps) {
  return (
    <Notice
      tone="danger"
      icon={failure.code === 'offline' ? WifiOff : undefined}
      message={failure.message}
      action={
        RETRYABLE_CODES.includes(failure.code) ? { label: 'Retry', onPress: onRetry } : undefined
      }
    />
  );
}
