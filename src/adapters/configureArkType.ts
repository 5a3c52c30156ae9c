import { configure } from 'arktype/config';

// ArkType compiles validators with `new Function`. That code would reach Hermes without the Babel transforms
// that it relies on, such as block scoping.
configure({ jitless: true });
