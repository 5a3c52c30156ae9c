export { RunScreen as default } from '../features/capture/RunScreen';
