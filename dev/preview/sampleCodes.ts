import type { CodeFormat } from '../../src/services/camera';

interface SampleCode {
  label: string;
  format: CodeFormat;
  payload: string;
}

function createPlanPayload(rootAttributes: string, sections: readonly string[]): string {
  const people = '<P g="Erika" f="Mustermann" b="19480812"/><A n="Musterpraxis"/>';
  return `<MP v="028" ${rootAttributes} l="de-DE">${people}${sections.join('')}</MP>`;
}

/** The people, plans and PZNs are made up. */
export const SAMPLE_CODES = {
  planPage1: {
    label: 'Plan, page 1 of 2',
    format: 'datamatrix',
    payload: createPlanPayload('U="A1" a="1" z="2"', [
      '<S c="412">',
      '<M m="1" du="1" r="Blutdruck"><W w="Ramipril" s="5 mg"/></M>',
      '<M m="1" v="1" du="1" i="seit Montag abgesetzt"><W w="Apixaban" s="5 mg"/></M>',
      '<M p="1234562" v="1/2" du="1"/>',
      '</S>',
      '<S c="425"><M wo="1" m="1" du="1"><W w="Methotrexat" s="10 mg"/></M></S>',
    ]),
  },
  planPage2: {
    label: 'Plan, page 2 of 2',
    format: 'datamatrix',
    payload: createPlanPayload('U="A1" a="2" z="2"', [
      '<S c="411"><M a="Salbutamol Dosieraerosol" t="max. 4" du="5"/></S>',
      '<S c="419"><X t="Kein Penicillin"/></S>',
    ]),
  },
  unreadablePlan: {
    label: 'Plan with unreadable characters',
    format: 'datamatrix',
    payload: createPlanPayload('U="B2"', [
      '<S><M m="\uFFFD" du="1"><W w="Levothyroxin" s="50 \uFFFDg"/></M><M p="1234567" h="1" du="1"/></S>',
      '<S t="Hautarzt"><R t="Basiscreme mit Harnstoff 5 %"/></S>',
    ]),
  },
  emptyPlan: {
    label: 'Plan without medication',
    format: 'datamatrix',
    payload: createPlanPayload('U="C3"', []),
  },
  code39Package: { label: 'Package, Code 39', format: 'code39', payload: '-01234562' },
  gs1Package: {
    label: 'Package, Data Matrix',
    format: 'datamatrix',
    payload: '01041500765432561729013110CH42',
  },
  ean13Package: { label: 'Package, EAN-13', format: 'ean13', payload: '4150112233417' },
  foreignProduct: { label: 'Product without a PZN', format: 'ean13', payload: '7612345000015' },
  bridgeLabel: {
    label: 'Bridge label',
    format: 'qr',
    payload: 'WIFI:T:WPA;S:Bridge RTW 1;P:preview-password;;',
  },
  foreignQrCode: { label: 'Unrelated QR code', format: 'qr', payload: 'Lunch menu' },
} satisfies Record<string, SampleCode>;
