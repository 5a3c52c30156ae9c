export { ReceiveScreen as default } from '../features/sharing/ReceiveScreen';
