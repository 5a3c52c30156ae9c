import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { ScoreInsert } from '../../../domain/scores/scoreInsert';
import { saveScoreInsert, type ScoreTarget } from '../../../domain/scores/scoreTargets';
import { useAppContext } from '../../../state/appContext';
import { type CalculatorProps, useCalculatorSelector } from '../../../state/calculators/calculator';
import { useRunActions } from '../../../state/run/useRun';
import { Button } from '../../../ui/Button';
import { useIsShort } from '../../../ui/useIsShort';

interface InsertButtonProps extends CalculatorProps {
  laterTargets: readonly ScoreTarget[];
}

export function InsertButton({ calculator, laterTargets }: InsertButtonProps): ReactNode {
  const { t } = useTranslation('tools');
  const { calculatorStore, services } = useAppContext();
  const { editRun } = useRunActions();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isShort = useIsShort();
  const hasResult = useCalculatorSelector(calculator, ({ result }) => result !== undefined);
  const { target } = calculator;

  function insertScore(): void {
    const insert: ScoreInsert = {
      id: target.insert?.id ?? services.crypto.createUuid(),
      kind: 'score',
      tool: calculator.tool,
      sectionId: target.sectionId,
      inputs: calculator.getState().inputs,
      links: target.links,
    };
    editRun((run) => saveScoreInsert(run, insert, laterTargets));
    calculatorStore.getState().editData((pending) => ({ ...pending, [target.key]: undefined }));
    services.haptics.playEffect('success');
    Keyboard.dismiss();
    router.dismissTo({ pathname: '/run', params: { focusId: insert.id } });
  }

  // Above the keypad the fields need the room. On a small phone the button returns when the keypad closes.
  if (isKeyboardVisible && (isShort || !hasResult)) {
    return null;
  }
  return (
    <Button
      label={t(target.insert ? 'update' : 'insert')}
      icon={target.insert ? Check : Plus}
      isDisabled={!hasResult}
      onPress={insertScore}
    />
  );
}
