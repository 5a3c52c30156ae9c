export { TestTypeScreen as default } from '../features/bridge/TestTypeScreen';
