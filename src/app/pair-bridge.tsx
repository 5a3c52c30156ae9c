export { PairBridgeScreen as default } from '../features/bridge/PairBridgeScreen';
