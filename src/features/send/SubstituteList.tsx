import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { findOccurrences } from '../../domain/send/excerpts';
import type { OutgoingReport } from '../../domain/send/outgoingReport';
import { findBaseLetter } from '../../domain/send/plainEquivalents';
import type { Substitutes } from '../../domain/send/typeableText';
import { useAppContext } from '../../state/appContext';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { OptionChip } from '../../ui/Chip';
import { Hint } from '../../ui/Hint';
import { Row } from '../../ui/Layout';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { MarkedText } from './TypedText';
import { useCharacterLabel } from './useCharacterLabel';

const MAX_SHOWN_OCCURRENCES = 3;
/** This many undecided characters, as in a pasted foreign word, get one button for all of them. */
const MIN_BULK_COUNT = 4;

interface CharacterProps {
  report: OutgoingReport;
  character: string;
}

function Occurrences({ report, character }: CharacterProps): ReactNode {
  const { t } = useTranslation('send');
  const label = useCharacterLabel(character);
  const occurrences = findOccurrences(report.originalText.normalize('NFC'), character);
  const hiddenCount = occurrences.length - MAX_SHOWN_OCCURRENCES;
  return (
    <View>
      {occurrences.slice(0, MAX_SHOWN_OCCURRENCES).map(({ before, after }, index) => (
        <Text key={index} variant="report">
          {before}
          <MarkedText tone="caution">{label}</MarkedText>
          {after}
        </Text>
      ))}
      {hiddenCount > 0 && <Hint>{t('untypeable.moreOccurrences', { count: hiddenCount })}</Hint>}
    </View>
  );
}

interface SubstituteCardProps extends CharacterProps {
  substitute: string | undefined;
  onChange: (substitute: string | undefined) => void;
}

function SubstituteCard({ report, character, substitute, onChange }: SubstituteCardProps): ReactNode {
  const { t } = useTranslation('send');
  const label = useCharacterLabel(character);
  const baseLetter = findBaseLetter(character);
  const isInvalid = substitute !== undefined && report.undecidedCharacters.includes(character);
  const toggleSubstitute = (text: string): void => onChange(substitute === text ? undefined : text);
  return (
    <Card>
      <Occurrences report={report} character={character} />
      <TextField
        label={t('untypeable.substitute', { character: label })}
        value={substitute ?? ''}
        // An emptied field is no decision; leaving a character out takes the chip.
        onChangeText={(text) => onChange(text === '' ? undefined : text)}
        error={isInvalid ? t('untypeable.substituteError') : undefined}
        autoCapitalize="none"
        enterKeyHint="done"
      />
      <Row wraps>
        {baseLetter !== undefined && (
          <OptionChip
            label={t('untypeable.useBaseLetter', { letter: baseLetter })}
            isSelected={substitute === baseLetter}
            onPress={() => toggleSubstitute(baseLetter)}
          />
        )}
        <OptionChip
          label={t('untypeable.leaveOut')}
          accessibilityLabel={t('untypeable.leaveOutLabel', { character: label })}
          isSelected={substitute === ''}
          onPress={() => toggleSubstitute('')}
        />
      </Row>
    </Card>
  );
}

/** Lets the user decide about each character that has no plain equivalent. */
export function SubstituteList({ report }: { report: OutgoingReport }): ReactNode {
  const { t } = useTranslation('send');
  const { data: substitutes, editData } = useStore(useAppContext().bridgeStores.substituteStore);
  const { untypeableCharacters, undecidedCharacters } = report;
  const saveSubstitutes = (changes: Substitutes): void => editData((current) => ({ ...current, ...changes }));
  if (untypeableCharacters.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t('untypeable.title')}</SectionLabel>
      {untypeableCharacters.map((character) => (
        <SubstituteCard
          key={character}
          report={report}
          character={character}
          substitute={substitutes[character]}
          onChange={(substitute) => saveSubstitutes({ [character]: substitute })}
        />
      ))}
      {undecidedCharacters.length >= MIN_BULK_COUNT && (
        <Button
          label={t('untypeable.leaveOutRemaining', { count: undecidedCharacters.length })}
          variant="secondary"
          isCompact
          onPress={() =>
            saveSubstitutes(Object.fromEntries(undecidedCharacters.map((character) => [character, ''])))
          }
        />
      )}
    </>
  );
}
