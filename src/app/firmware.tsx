export { FirmwareScreen as default } from '../features/bridge/FirmwareScreen';
