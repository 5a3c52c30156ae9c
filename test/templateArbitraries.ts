import fc from 'fast-check';
import { LANGUAGES } from '../src/domain/language';
import {
  INSERT_SOURCES,
  ITEM_TYPES,
  SCORE_INPUTS,
  type Template,
  TEMPLATE_KINDS,
} from '../src/domain/template/template';

/** Any text but U+FFFD, with a bias towards JSON syntax and placeholders. */
export const textArbitrary = fc.string({
  maxLength: 6,
  unit: fc.oneof(
    fc.string({ unit: 'binary', maxLength: 1 }).filter((character) => character !== '\uFFFD'),
    fc.constantFrom(
      '"',
      '\\',
      '{',
      '}',
      '":',
      ' ',
      '\n',
      '\r\n',
      '\uFEFF',
      'Ü',
      'a',
      '$&',
      '{{item_0_0}}',
      '{{x}}',
    ),
  ),
});

// JSON has no negative zero.
const limitArbitrary = fc
  .double({ noNaN: true, noDefaultInfinity: true })
  .filter((value) => !Object.is(value, -0));

const itemArbitrary = fc.record(
  {
    type: fc.constantFrom(...ITEM_TYPES),
    label: textArbitrary,
    normalText: textArbitrary,
    options: fc.array(textArbitrary, { maxLength: 3 }),
    multi: fc.boolean(),
    unit: textArbitrary,
    min: limitArbitrary,
    max: limitArbitrary,
    required: fc.boolean(),
    scoreInput: fc.constantFrom(...SCORE_INPUTS),
  },
  { requiredKeys: ['type', 'label'] },
);

const sectionArbitrary = fc.record(
  {
    title: textArbitrary,
    shortTitle: textArbitrary,
    optional: fc.boolean(),
    insertSources: fc.subarray([...INSERT_SOURCES]),
    items: fc.array(itemArbitrary, { maxLength: 4 }),
  },
  { requiredKeys: ['title', 'optional', 'items'] },
);

/** Templates with unique ids. Most are unfinished: blank labels, no options, unknown placeholders. */
export const templateArbitrary: fc.Arbitrary<Template> = fc
  .record(
    {
      id: fc.uuid(),
      kind: fc.constantFrom(...TEMPLATE_KINDS),
      name: textArbitrary,
      version: fc.nat(),
      language: fc.constantFrom(...LANGUAGES),
      sections: fc.array(sectionArbitrary, { maxLength: 3 }),
      outputPattern: textArbitrary,
      updatedAt: fc.nat().map((seconds) => new Date(seconds * 1000).toISOString()),
    },
    { requiredKeys: ['id', 'kind', 'name', 'version', 'sections', 'outputPattern', 'updatedAt'] },
  )
  .map((template) => ({
    ...template,
    sections: template.sections.map((section, sectionIndex) => ({
      ...section,
      id: `section_${sectionIndex}`,
      items: section.items.map((item, itemIndex) => ({ ...item, id: `item_${sectionIndex}_${itemIndex}` })),
    })),
  }));
