export { EcgReferenceScreen as default } from '../features/tools/ecgReference/EcgReferenceScreen';
