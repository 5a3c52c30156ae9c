import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileX from 'lucide-react-native/icons/file-x';
import Gauge from 'lucide-react-native/icons/gauge';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Unlink from 'lucide-react-native/icons/unlink';
import Weight from 'lucide-react-native/icons/weight';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_SHARE_BYTES } from '../../../protocol/shareApi';
import { EmptyState } from '../../ui/EmptyState';

const FAILURES = {
  offline: { icon: WifiOff, tone: 'caution', isTemporary: true },
  timeout: { icon: Hourglass, tone: 'caution', isTemporary: true },
  rateLimited: { icon: Gauge, tone: 'caution', isTemporary: true },
  unavailable: { icon: CloudOff, tone: 'caution', isTemporary: true },
  notFound: { icon: TimerOff, tone: 'caution', isTemporary: false },
  tooLarge: { icon: Weight, tone: 'caution', isTemporary: false },
  linkIncomplete: { icon: Unlink, tone: 'caution', isTemporary: false },
  newerFormat: { icon: CircleArrowUp, tone: 'caution', isTemporary: false },
  templateMissing: { icon: FileX, tone: 'caution', isTemporary: false },
  damaged: { icon: ShieldAlert, tone: 'danger', isTemporary: false },
  invalidTemplate: { icon: FileX, tone: 'danger', isTemporary: false },
  noRelay: { icon: CloudOff, tone: 'accent', isTemporary: false },
} as const;

export type SharingFailure = keyof typeof FAILURES;

export function isTemporaryFailure(failure: SharingFailure): boolean {
  return FAILURES[failure].isTemporary;
}

/** `children` are the buttons that say what to do next. */
export function FailureState({
  failure,
  children,
}: PropsWithChildren<{ failure: SharingFailure }>): ReactNode {
  const { t } = useTranslation('sharing');
  const { icon, tone } = FAILURES[failure];
  return (
    <EmptyState
      icon={icon}
      tone={tone}
      title={t(`failures.${failure}.title`)}
      message={t(`failures.${failure}.message`, { maxKilobytes: MAX_SHARE_BYTES / 1024 })}
    >
      {children}
    </EmptyState>
  );
}
