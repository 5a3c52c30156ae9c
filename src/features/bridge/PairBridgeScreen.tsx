import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { JoinFailureNotice } from '../../components/bridge/JoinFailureNotice';
import { navigateBack } from '../../components/navigation';
import { StackHeader } from '../../components/StackHeader';
import { SaveErrorNotice } from '../../components/StorageStates';
import { createPairing, credentialsSchema } from '../../domain/bridge/pairing';
import type { WifiCredentials } from '../../services/wifi';
import type { JoinOutcome } from '../../state/bridge/connectionStore';
import { useConnection, useSavePairing } from '../../state/bridge/useBridge';
import { Button } from '../../ui/Button';
import { Screen, ScreenContent } from '../../ui/Screen';
import { useToast } from '../../ui/Toast';
import { CredentialsForm } from './CredentialsForm';
import { LabelScanner } from './LabelScanner';

/** Stores the credentials only after a bridge has answered, so a mistyped password replaces no working pairing. */
function usePairBridge(): UseMutationResult<JoinOutcome, Error, WifiCredentials> {
  const { joinBridge } = useConnection().actions;
  const savePairing = useSavePairing();
  return useMutation({
    async mutationFn(credentials) {
      const outcome = await joinBridge(credentials);
      if (outcome.kind === 'joined') {
        await savePairing.mutateAsync(createPairing(credentials, outcome.status));
      }
      return outcome;
    },
  });
}

export function PairBridgeScreen(): ReactNode {
  const { t } = useTranslation('bridge');
  const showToast = useToast();
  const pairBridge = usePairBridge();
  const [isScanning, setIsScanning] = useState(true);
  const [credentials, setCredentials] = useState<WifiCredentials>({ ssid: '', password: '' });
  const [wasSubmitted, setWasSubmitted] = useState(false);

  function submitCredentials(submittedCredentials: WifiCredentials): void {
    setCredentials(submittedCredentials);
    setIsScanning(false);
    setWasSubmitted(true);
    if (pairBridge.isPending || !credentialsSchema.allows(submittedCredentials)) {
      return;
    }
    Keyboard.dismiss();
    pairBridge.mutate(submittedCredentials, {
      onSuccess({ kind }) {
        if (kind === 'joined') {
          showToast(t('pairing.paired'));
          navigateBack();
        }
      },
    });
  }

  const submitForm = (): void => submitCredentials({ ...credentials, ssid: credentials.ssid.trim() });
  const footer = !isScanning && (
    <Button
      label={pairBridge.isPending ? t('pairing.joining') : t('pairing.submit')}
      isLoading={pairBridge.isPending}
      onPress={submitForm}
    />
  );
  return (
    <Screen header={<StackHeader title={t('pairing.title')} />} footer={footer}>
      <ScreenContent>
        {isScanning ? (
          <LabelScanner onScan={submitCredentials} onEnterManually={() => setIsScanning(false)} />
        ) : (
          <>
            {pairBridge.data?.kind === 'failed' && <JoinFailureNotice failure={pairBridge.data.failure} />}
            {pairBridge.isError && <SaveErrorNotice />}
            <CredentialsForm
              credentials={credentials}
              showsErrors={wasSubmitted}
              onChange={setCredentials}
              onSubmit={submitForm}
            />
            <Button
              label={t('pairing.scanInstead')}
              variant="plain"
              isDisabled={pairBridge.isPending}
              onPress={() => setIsScanning(true)}
            />
          </>
        )}
      </ScreenContent>
    </Screen>
  );
}
