import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { passwordSchema, ssidSchema } from '../../domain/bridge/pairing';
import type { WifiCredentials } from '../../services/wifi';
import { Card } from '../../ui/Card';
import { Hint } from '../../ui/Hint';
import { TextField } from '../../ui/TextField';

interface CredentialsFormProps {
  credentials: WifiCredentials;
  showsErrors: boolean;
  onChange: (credentials: WifiCredentials) => void;
  onSubmit: () => void;
}

export function CredentialsForm({
  credentials,
  showsErrors,
  onChange,
  onSubmit,
}: CredentialsFormProps): ReactNode {
  const { t } = useTranslation('bridge');
  const passwordRef = useRef<TextInput>(null);
  const { ssid, password } = credentials;
  return (
    <Card>
      <TextField
        label={t('pairing.ssid')}
        value={ssid}
        onChangeText={(text) => onChange({ ssid: text, password })}
        error={showsErrors && !ssidSchema.allows(ssid) ? t('pairing.ssidError') : undefined}
        autoCapitalize="none"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <TextField
        ref={passwordRef}
        label={t('pairing.password')}
        value={password}
        onChangeText={(text) => onChange({ ssid, password: text })}
        error={showsErrors && !passwordSchema.allows(password) ? t('pairing.passwordError') : undefined}
        autoCapitalize="none"
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
      />
      <Hint icon={Lock}>{t('pairing.formHint')}</Hint>
    </Card>
  );
}
