export { CalculatorScreen as default } from '../../features/tools/calculator/CalculatorScreen';
