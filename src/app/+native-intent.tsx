export { redirectSystemPath } from '../features/sharing/redirectSystemPath';
