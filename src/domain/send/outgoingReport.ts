import type { KeyboardTarget } from '../../../protocol/keyboardLayouts';
import { createSendContent, type SendContent } from './sendJob';
import { isTextTypeable, prepareTypeableText, type Substitutes, type TypeableText } from './typeableText';

export interface OutgoingReport extends TypeableText {
  content: SendContent;
  /** The report before any replacement. */
  originalText: string;
  /** The untypeable characters that lack a typeable substitute. The report can be sent once there are none. */
  undecidedCharacters: string[];
}

export function prepareOutgoingReport(
  reportText: string,
  target: KeyboardTarget,
  substitutes: Substitutes,
): OutgoingReport {
  const typeableText = prepareTypeableText(reportText, target, substitutes);
  return {
    ...typeableText,
    content: createSendContent(typeableText.text, target),
    originalText: reportText,
    undecidedCharacters: typeableText.untypeableCharacters.filter(
      (character) => !isTextTypeable(substitutes[character] ?? character, target),
    ),
  };
}
