import { isSectionEnabled, type RunStructure } from '../run/run';
import type { CalculatorId, ScoreInput, Section, Template } from '../template/template';
import { type InputId, REQUIRED_INPUT_IDS } from './calculateScore';
import type { ItemLinks } from './calculatorInputs';

/** The report fields that feed a calculator and were measured together, such as one set of vital signs. */
export interface MeasurementSet {
  sections: Section[];
  links: ItemLinks;
}

/**
 * A repeated input belongs to a further set. Sets follow each other (pulse, SpO2, pulse, SpO2) or alternate
 * (pulse, pulse, SpO2, SpO2); only in the first layout does a repetition end the earlier set.
 */
function splitSectionLinks(section: Section, inputIds: readonly InputId[]): ItemLinks[] {
  const linkSets: ItemLinks[] = [];
  let firstOpenSetIndex = 0;
  let previousInput: ScoreInput | undefined;
  for (const { id, type, scoreInput } of section.items) {
    if (type !== 'number' || !scoreInput || !inputIds.includes(scoreInput)) {
      continue;
    }
    const setIndex = Math.max(firstOpenSetIndex, linkSets.findLastIndex((links) => scoreInput in links) + 1);
    linkSets[setIndex] = { ...linkSets[setIndex], [scoreInput]: id };
    if (scoreInput !== previousInput) {
      firstOpenSetIndex = setIndex;
    }
    previousInput = scoreInput;
  }
  return linkSets;
}

function hasCommonInput(first: ItemLinks, second: ItemLinks): boolean {
  return Object.keys(first).some((scoreInput) => scoreInput in second);
}

/** A set continues across sections until an input repeats, because ABCDE spreads it over B, C and E. */
function findTemplateSets(template: Template, tool: CalculatorId): MeasurementSet[] {
  const sets: MeasurementSet[] = [];
  for (const section of template.sections) {
    for (const links of splitSectionLinks(section, REQUIRED_INPUT_IDS[tool])) {
      const previousSet = sets.at(-1);
      if (previousSet && !hasCommonInput(previousSet.links, links)) {
        previousSet.sections.push(section);
        Object.assign(previousSet.links, links);
      } else {
        sets.push({ sections: [section], links });
      }
    }
  }
  return sets;
}

/** Returns the sets that have an enabled section, in report order. An added block never continues a set. */
export function findMeasurementSets(run: RunStructure, tool: CalculatorId): MeasurementSet[] {
  return [run.template, ...run.addedBlocks]
    .flatMap((template) => findTemplateSets(template, tool))
    .map((set) => ({ ...set, sections: set.sections.filter((section) => isSectionEnabled(run, section)) }))
    .filter((set) => set.sections.length > 0);
}
