export { HomeScreen as default } from '../../features/capture/HomeScreen';
