import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { JoinFailure } from '../../state/bridge/connectionStore';
import { Notice } from '../../ui/Notice';
import { OpenSettingsButton } from '../OpenSettingsButton';

export function JoinFailureNotice({ failure }: { failure: JoinFailure }): ReactNode {
  const { t } = useTranslation('bridge');
  // iOS does not report denied local network access; the bridge just never answers.
  const mayLackPermission = failure === 'permissionDenied' || failure === 'noAnswer';
  return (
    <Notice
      tone="danger"
      icon={CircleAlert}
      title={t(`joinFailures.${failure}.title`)}
      message={t(`joinFailures.${failure}.message`)}
    >
      {mayLackPermission && <OpenSettingsButton variant="surface" isCompact />}
    </Notice>
  );
}
