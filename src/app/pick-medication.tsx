export { PickMedicationScreen as default } from '../features/library/PickMedicationScreen';
