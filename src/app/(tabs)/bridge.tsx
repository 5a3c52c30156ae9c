export { BridgeScreen as default } from '../../features/bridge/BridgeScreen';
