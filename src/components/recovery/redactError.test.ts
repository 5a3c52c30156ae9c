import { inspect } from 'node:util';
import { redactError } from './redactError';

test.each([
  ['the message', new TypeError('Cannot print Erika')],
  ['a message line that resembles a stack frame', new Error('Found\n    at home: Erika')],
  ['the cause', new Error('Failed', { cause: new Error('Erika') })],
  ['another property', Object.assign(new Error('Failed'), { excerpt: 'Erika' })],
])('removes patient data from %s', (_description, error) => {
  redactError(error);

  expect(inspect(error, { showHidden: true })).not.toContain('Erika');
});

test('keeps the class and the stack frames', () => {
  const error = new RangeError('Erika');

  redactError(error);

  expect(error.stack).toMatch(/^RangeError: .*\n\s+at .*redactError\.test\.ts/);
});

test.each([[Object.freeze(new Error('Failed'))], ['text'], [null]])(
  'does not throw for %p',
  (thrownValue) => {
    expect(() => redactError(thrownValue)).not.toThrow();
  },
);
